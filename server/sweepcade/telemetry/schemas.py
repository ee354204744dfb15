"""Bodies of the telemetry routes. No field accepts free text."""

from typing import Literal

from pydantic import Field

from sweepcade.schemas import RequestBody

MAX_COUNTER_COUNT = 50
MAX_COUNTER_VALUE = 1_000_000
MAX_FRAME_COUNT = 30
MAX_FRAME_POSITION = 999_999_999
MAX_BREADCRUMB_COUNT = 20

EventName = Literal[
    "account_connected",
    "account_removed",
    "account_selected",
    "action_done",
    "action_failed",
    "action_undone",
    "app_opened",
    "archive_submitted",
    "delete_submitted",
    "game_data_reset",
    "inbox_zero_reached",
    "keep_submitted",
    "unsubscribe_submitted",
]

CounterName = Literal[EventName, "emails_cleaned"]

ErrorClass = Literal[
    "AggregateError",
    "AppError",
    "AxiosError",
    "Error",
    "RangeError",
    "ReferenceError",
    "SyntaxError",
    "TypeError",
    "URIError",
    "ZodError",
    "OtherError",
    "NonError",
]


class UsageCounter(RequestBody):
    name: CounterName
    value: int = Field(ge=1, le=MAX_COUNTER_VALUE)


class UsageRequest(RequestBody):
    counters: list[UsageCounter] = Field(min_length=1, max_length=MAX_COUNTER_COUNT)


class StackFrame(RequestBody):
    """A position in the release bundle. Its source map gives the file and the function."""

    line: int = Field(ge=0, le=MAX_FRAME_POSITION)
    column: int = Field(ge=0, le=MAX_FRAME_POSITION)


class CrashRequest(RequestBody):
    error_class: ErrorClass
    frames: list[StackFrame] = Field(max_length=MAX_FRAME_COUNT, description="Innermost first")
    app_version: str = Field(pattern=r"^[0-9]{1,4}(\.[0-9]{1,4}){2}$")
    platform: Literal["android", "ios"]
    breadcrumbs: list[EventName] = Field(
        max_length=MAX_BREADCRUMB_COUNT, description="Oldest first"
    )
