from sqlalchemy import literal, select

from halka.api import Blueprint
from halka.database import begin_transaction
from halka.schemas.responses import HealthSchema

blueprint = Blueprint("health", __name__)


@blueprint.route("/health")
@blueprint.doc(operationId="get_health", responses={503: "DEFAULT_ERROR"})
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Check that the server reaches its database."""
    with begin_transaction() as connection:
        connection.execute(select(literal(1)))
    return {"status": "ok"}
