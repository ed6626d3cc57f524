"""Probes for a load balancer or an orchestrator."""

import os

from flask import Response
from sqlalchemy import select

from flipstack.api import create_empty_response, create_public_blueprint
from flipstack.config import get_settings
from flipstack.database import db
from flipstack.errors import ApiError

blueprint = create_public_blueprint("health")


@blueprint.get("/health", responses={204: None})
def check_health() -> Response:
    """Succeed while the process serves requests."""
    return create_empty_response()


@blueprint.get("/ready", responses={204: None})
def check_readiness() -> Response:
    """Succeed while the database answers and the image directory is writable."""
    db.session.execute(select(1))
    if not os.access(get_settings().image_directory, os.W_OK):
        raise ApiError(503, "service_unavailable", "IMAGE_DIRECTORY is not writable.")
    return create_empty_response()
