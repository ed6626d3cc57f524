"""eBay's error responses, and what each means to a seller."""

import httpx
from pydantic import ValidationError

from flipstack.ebay.wire import WireModel
from flipstack.marketplace import RefusalReason, RefusedError, UnavailableError

PERMISSION_DENIED = 1100
INVALID_POLICY_FIELD = 20403
USER_ERROR = 25002

_REFUSALS: list[tuple[set[int], RefusalReason, str]] = [
    (
        {PERMISSION_DENIED},
        RefusalReason.OTHER,
        "Flipstack doesn’t have permission for this. Reconnect your eBay account in Settings.",
    ),
    (
        {25026},
        RefusalReason.SELLING_LIMIT,
        "This would go over your monthly eBay selling limit. "
        "Ask eBay for a higher limit in Seller Hub, or try again next month.",
    ),
    (
        {25018},
        RefusalReason.ACCOUNT_INCOMPLETE,
        "Your eBay seller account isn’t fully set up. Finish it on eBay, then try again.",
    ),
    (
        {25007, 25008, 25009, 25035, 25036},
        RefusalReason.POLICY,
        "eBay didn’t accept a shipping, payment or return policy. Check your policies in Settings.",
    ),
    (
        {25012},
        RefusalReason.POLICY,
        "eBay didn’t accept your ship-from location. Check your ZIP code in Settings.",
    ),
    (
        {25014, 25015, 190201, 190202, 190203},
        RefusalReason.IMAGE,
        "eBay didn’t accept a photo of this card. Retake it, then try again.",
    ),
    (
        {25021},
        RefusalReason.OTHER,
        "eBay didn’t accept this card’s condition or grade. Check it, then try again.",
    ),
    (
        {25038, 25039, 25040},
        RefusalReason.REVISION_BLOCKED,
        "This listing can’t be changed while it has a bid or an offer, or in its last 12 hours.",
    ),
    (
        {35067},
        RefusalReason.PROMOTION,
        "Accept the Promoted Listings terms in eBay’s Seller Hub to promote your cards.",
    ),
    (
        {35077, 35078},
        RefusalReason.PROMOTION,
        "eBay only promotes listings for sellers in good standing with recent sales.",
    ),
    ({35058}, RefusalReason.PROMOTION, "eBay doesn’t promote auctions."),
]


class ErrorParameter(WireModel):
    name: str = ""
    value: str = ""


class ErrorDetail(WireModel):
    error_id: int = 0
    message: str = ""
    long_message: str = ""
    parameters: tuple[ErrorParameter, ...] = ()

    def mentions(self, phrase: str) -> bool:
        return phrase in f"{self.message} {self.long_message}".lower()


class ErrorBody(WireModel):
    errors: tuple[ErrorDetail, ...] = ()
    # The token endpoint reports an OAuth error code instead.
    error: str | None = None


class OutcomeUnknownError(UnavailableError):
    """A write that is unsafe to repeat failed after it was sent. Read its result first."""


class EbayApiError(RefusedError):
    """A 4xx response that a retry would not change."""

    def __init__(self, status_code: int, body: ErrorBody) -> None:
        reason, message = describe_refusal(body.errors)
        super().__init__(message, reason)
        self.status_code = status_code
        self.details = body.errors
        self.oauth_error = body.error

    def has_error_id(self, *error_ids: int) -> bool:
        return any(detail.error_id in error_ids for detail in self.details)

    def is_not_found(self, *error_ids: int) -> bool:
        """Whether the status is 404, or the body has one of the API's not-found `error_ids`."""
        return self.status_code == httpx.codes.NOT_FOUND or self.has_error_id(*error_ids)

    def find_parameter(self, *names: str) -> str | None:
        parameters = (parameter for detail in self.details for parameter in detail.parameters)
        return next((parameter.value for parameter in parameters if parameter.name in names), None)


def parse_error_body(response: httpx.Response) -> ErrorBody:
    try:
        return ErrorBody.model_validate_json(response.content)
    except ValidationError:
        # eBay's gateways answer some failures with HTML.
        return ErrorBody()


def describe_refusal(details: tuple[ErrorDetail, ...]) -> tuple[RefusalReason, str]:
    """Return the reason and a seller's message, which quotes eBay's own explanation."""
    if not details:
        return RefusalReason.OTHER, "eBay turned this down without saying why. Try again later."
    detail = details[0]
    if detail.error_id == INVALID_POLICY_FIELD and detail.mentions("not eligible for business"):
        return (
            RefusalReason.OPT_IN_PENDING,
            "eBay is still turning on business policies for your account. This can take a day.",
        )

    explanation = (detail.long_message or detail.message).removeprefix("A user error has occurred.")
    quotation = f"eBay says: {explanation.strip() or f'error {detail.error_id}'}"
    is_selling_limit = detail.error_id == USER_ERROR and (
        detail.mentions("selling limit") or detail.mentions("you can list")
    )
    error_id = 25026 if is_selling_limit else detail.error_id
    for error_ids, reason, advice in _REFUSALS:
        if error_id in error_ids:
            return reason, f"{advice} {quotation}"
    return RefusalReason.OTHER, quotation
