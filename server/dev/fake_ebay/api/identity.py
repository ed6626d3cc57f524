"""The Identity API."""

from flask import Blueprint

from dev.fake_ebay.context import MARKETPLACE_ID, authenticate_seller
from dev.fake_ebay.wire import Json

blueprint = Blueprint("identity", __name__, url_prefix="/commerce/identity/v1")


@blueprint.get("/user/", strict_slashes=False)
def get_user() -> Json:
    seller = authenticate_seller("commerce.identity.readonly")
    return {
        "userId": seller.user_id,
        "username": seller.username,
        "accountType": "INDIVIDUAL",
        "registrationMarketplaceId": MARKETPLACE_ID,
    }
