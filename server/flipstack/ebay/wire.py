"""Values and encodings that eBay's APIs share."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Any, TypeVar

import httpx
import structlog
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from flipstack.listing_options import ShippingMethod
from flipstack.marketplace import UnavailableError
from flipstack.money import format_decimal_amount, round_to_cents

MARKETPLACE_ID = "EBAY_US"
MARKETPLACE_HEADERS = {"X-EBAY-C-MARKETPLACE-ID": MARKETPLACE_ID}
SPORTS_CARD_CATEGORY_ID = "261328"
SERVICE_CODES = {
    ShippingMethod.ENVELOPE: "US_eBayStandardEnvelope",
    # Ground Advantage kept this code; eBay rejects "USPSGroundAdvantage".
    ShippingMethod.GROUND: "USPSParcel",
}
SERVICES_BY_CODE = {code: service for service, code in SERVICE_CODES.items()}

JsonObject = dict[str, Any]

logger = structlog.get_logger()


class WireModel(BaseModel):
    """The part of a response that the adapter reads. Other fields are dropped."""

    model_config = ConfigDict(alias_generator=to_camel, coerce_numbers_to_str=True)


class Amount(WireModel):
    value: Decimal

    @property
    def cents(self) -> int:
        return round_to_cents(self.value * 100)


ModelT = TypeVar("ModelT", bound=BaseModel)


def parse_response(model: type[ModelT], response: httpx.Response) -> ModelT:
    """Parse a successful response. An empty body, as in a 204, reads as an empty object."""
    try:
        return model.model_validate_json(response.content or b"{}")
    except ValidationError as error:
        # The input is omitted because it can hold tokens or buyer data.
        logger.error(
            "ebay_response_malformed",
            path=response.request.url.path,
            errors=error.errors(include_input=False, include_url=False),
        )
        raise UnavailableError from None


def get_cents(amount: Amount | None) -> int:
    return amount.cents if amount else 0


def format_amount(cents: int) -> JsonObject:
    return {"value": format_decimal_amount(cents), "currency": "USD"}


def format_timestamp(moment: datetime) -> str:
    return moment.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
