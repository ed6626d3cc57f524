"""The endpoint to which eBay reports closed accounts. The app never calls it."""

from flask import Response, request
from pydantic import BaseModel, Field

from flipstack.api import ApiModel, create_empty_response, create_public_blueprint, to_response
from flipstack.connections.credentials import get_marketplace
from flipstack.ebay.account_deletion import handle_deletion_notification

DELETION_PATH = "/ebay/account-deletion"

public_blueprint = create_public_blueprint("ebay")


class ChallengeQuery(BaseModel):
    challenge_code: str = Field(min_length=1, max_length=256)


class ChallengeResponse(ApiModel):
    challenge_response: str


@public_blueprint.get(DELETION_PATH, doc_ui=False)
def answer_deletion_challenge(query: ChallengeQuery) -> Response:
    answer = get_marketplace().answer_deletion_challenge(query.challenge_code)
    return to_response(ChallengeResponse(challenge_response=answer))


@public_blueprint.post(DELETION_PATH, doc_ui=False)
def receive_deletion_notification() -> Response:
    handle_deletion_notification(request.get_data(), request.headers.get("X-EBAY-SIGNATURE", ""))
    return create_empty_response()
