"""The health check for load balancers."""

from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from sweepcade.dependencies import get_dependencies
from sweepcade.errors import DATABASE_ERRORS
from sweepcade.schemas import ResponseBody

blueprint = APIBlueprint("health", __name__)


class HealthResponse(ResponseBody):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(HealthResponse)
@blueprint.doc(operation_id="getHealth", responses=DATABASE_ERRORS)
def get_health() -> HealthResponse:
    """Check that the database answers."""
    with get_dependencies().engine.connect() as connection:
        connection.execute(select(1))
    return HealthResponse(status="ok")
