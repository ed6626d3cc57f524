from flask import Response

from flipstack.accounts.sessions import get_current_user
from flipstack.api import create_blueprint, create_empty_response, to_response
from flipstack.profile import service
from flipstack.profile.schemas import UserResponse, UserUpdate

blueprint = create_blueprint("profile")


@blueprint.get("/me", responses={200: UserResponse})
def get_me() -> Response:
    return to_response(service.describe_user(get_current_user()))


@blueprint.patch("/me", responses={200: UserResponse})
def update_me(body: UserUpdate) -> Response:
    return to_response(service.update_user(get_current_user(), body))


@blueprint.delete("/me", responses={204: None})
def delete_me() -> Response:
    """Delete the account with all of its rows, photos and tokens."""
    service.delete_account(get_current_user())
    return create_empty_response()
