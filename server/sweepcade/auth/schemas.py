"""Query strings and bodies of the sign-in routes."""

from typing import Literal

from pydantic import BaseModel, Field

from sweepcade.schemas import RequestBody, ResponseBody

APP_STATE_PATTERN = r"[A-Za-z0-9._-]{1,256}"
MAX_CODE_LENGTH = 2048


class StartQuery(BaseModel):
    """An OAuth authorization request. The server sets the client and the scopes itself."""

    state: str = Field(pattern=rf"^{APP_STATE_PATTERN}$")
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"]
    redirect_uri: str = Field("", description="One of the configured app URLs")
    login_hint: str = Field("", max_length=320, description="The account to reconnect")


class CallbackQuery(BaseModel):
    """Google's authorization response."""

    state: str = Field(pattern=rf"^{APP_STATE_PATTERN}(~[0-9]{{1,2}})?$")
    code: str = Field("", max_length=MAX_CODE_LENGTH)
    error: str = Field("invalid_request", pattern=r"^[A-Za-z0-9_]{1,64}$")


class ExchangeRequest(RequestBody):
    code: str = Field(min_length=1, max_length=MAX_CODE_LENGTH)
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")


class GrantRequest(RequestBody):
    refresh_handle: str = Field(min_length=1, max_length=128)


class RefreshResponse(ResponseBody):
    access_token: str
    expires_in_seconds: int


class ExchangeResponse(RefreshResponse):
    refresh_handle: str
