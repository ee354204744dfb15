"""The telemetry routes."""

from apiflask import APIBlueprint

from sweepcade.dependencies import get_dependencies
from sweepcade.errors import POST_ERRORS
from sweepcade.telemetry.schemas import CrashRequest, UsageRequest

blueprint = APIBlueprint("telemetry", __name__)


@blueprint.post("/usage")
@blueprint.input(UsageRequest, arg_name="body")
@blueprint.output({}, status_code=204, description="The counters were added")
@blueprint.doc(operation_id="recordUsage", responses=POST_ERRORS)
def record_usage(body: UsageRequest) -> str:
    """Add a batch of counters to the totals of the current UTC day."""
    get_dependencies().telemetry.add_usage(body.counters)
    return ""


@blueprint.post("/crash")
@blueprint.input(CrashRequest, arg_name="body")
@blueprint.output({}, status_code=204, description="The report was stored")
@blueprint.doc(operation_id="recordCrash", responses=POST_ERRORS)
def record_crash(body: CrashRequest) -> str:
    """Store a crash report."""
    get_dependencies().telemetry.add_crash_report(body)
    return ""
