"""A seller's identity, privileges, policy opt-in and ship-from location."""

from flipstack.ebay.client import EbayClient
from flipstack.ebay.errors import EbayApiError
from flipstack.ebay.wire import Amount, WireModel, parse_response
from flipstack.marketplace import (
    RefusalReason,
    RefusedError,
    SellerCredentials,
    SellerIdentity,
    SellerStatus,
    SellingLimit,
)

POLICY_PROGRAM = "SELLING_POLICY_MANAGEMENT"
ALREADY_EXISTS = 25803
LOCATION_NOT_FOUND = 25805
US_MARKETPLACE_IDS = {"EBAY_US", "EBAY_MOTORS_US"}


class _User(WireModel):
    user_id: str
    username: str | None = None
    registration_marketplace_id: str = "EBAY_US"


class _SellingLimit(WireModel):
    quantity: int | None = None
    amount: Amount | None = None


class _Privileges(WireModel):
    seller_registration_completed: bool = False
    selling_limit: _SellingLimit | None = None


class _Program(WireModel):
    program_type: str


class _Programs(WireModel):
    programs: tuple[_Program, ...] = ()


def get_seller_identity(client: EbayClient, access_token: str) -> SellerIdentity:
    response = client.send(
        "GET",
        f"{client.hosts.apiz}/commerce/identity/v1/user/",
        None,
        headers={"Authorization": f"Bearer {access_token}"},
    )
    user = parse_response(_User, response)
    # Other accounts are paid in another currency, and some must sign their Finances calls.
    if user.registration_marketplace_id not in US_MARKETPLACE_IDS:
        raise RefusedError(
            "Flipstack works with eBay accounts registered in the United States. "
            "Connect a US account."
        )
    return SellerIdentity(user.user_id, user.username or user.user_id)


def get_seller_status(client: EbayClient, seller: SellerCredentials) -> SellerStatus:
    response = client.send("GET", f"{client.hosts.api}/sell/account/v1/privilege", seller)
    privileges = parse_response(_Privileges, response)
    limit = privileges.selling_limit
    return SellerStatus(
        privileges.seller_registration_completed,
        SellingLimit(limit.quantity, limit.amount.cents if limit.amount else None)
        if limit
        else None,
    )


def ensure_policy_opt_in(client: EbayClient, seller: SellerCredentials) -> bool:
    if _is_opted_in(client, seller):
        return True
    try:
        client.send(
            "POST",
            f"{client.hosts.api}/sell/account/v1/program/opt_in",
            seller,
            json={"programType": POLICY_PROGRAM},
        )
    except EbayApiError as error:
        if not error.has_error_id(ALREADY_EXISTS):
            raise
    return _is_opted_in(client, seller)


def ensure_location(client: EbayClient, seller: SellerCredentials, postal_code: str) -> str:
    # Each ZIP code has its own location, so that a move leaves live listings unchanged.
    location_key = f"flipstack-{postal_code}"
    url = f"{client.hosts.api}/sell/inventory/v1/location/{location_key}"
    if _has_location(client, seller, url):
        return location_key
    payload = {
        "name": f"Flipstack {postal_code}",
        "location": {"address": {"postalCode": postal_code, "country": "US"}},
        "locationTypes": ["WAREHOUSE"],
    }
    try:
        client.send("POST", url, seller, json=payload)
    except EbayApiError as error:
        if not error.has_error_id(ALREADY_EXISTS):
            raise RefusedError(
                f"eBay didn’t accept the ZIP code {postal_code}. {error.message}",
                RefusalReason.POLICY,
            ) from error
    return location_key


def _is_opted_in(client: EbayClient, seller: SellerCredentials) -> bool:
    url = f"{client.hosts.api}/sell/account/v1/program/get_opted_in_programs"
    programs = parse_response(_Programs, client.send("GET", url, seller)).programs
    return any(program.program_type == POLICY_PROGRAM for program in programs)


def _has_location(client: EbayClient, seller: SellerCredentials, url: str) -> bool:
    try:
        client.send("GET", url, seller)
    except EbayApiError as error:
        if error.is_not_found(LOCATION_NOT_FOUND):
            return False
        raise
    return True
