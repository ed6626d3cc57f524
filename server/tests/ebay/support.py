from dataclasses import replace
from uuid import uuid4

from dev.fake_ebay.api.oauth import DEFAULT_USERNAME
from flipstack.listing_options import ShippingMethod
from flipstack.marketplace import (
    CardDetails,
    FixedPrice,
    ListingContent,
    ListingTerms,
    ShippingCharges,
)
from tests.factories import encode_image

CARD = CardDetails(
    sport="baseball",
    player="Mateo Vargas",
    set_name="Apex Chrome",
    year=2023,
    card_number="27",
    condition="near_mint",
)


class MemoryCredentials:
    """The credentials of a fake eBay seller who has just consented."""

    def __init__(self, marketplace, fake_ebay, username=DEFAULT_USERNAME):
        callback = fake_ebay.submit_consent(marketplace.build_authorization_url("state"), username)
        grant = marketplace.exchange_code(callback["code"])
        self._marketplace = marketplace
        self._access_token = grant.access_token.value
        self.refresh_token = grant.refresh_token
        self.account_id = marketplace.get_seller_identity(self._access_token).account_id

    def get_access_token(self):
        return self._access_token

    def replace_access_token(self, rejected_token):
        self._access_token = self._marketplace.refresh_access_token(self.refresh_token).value
        return self._access_token


def create_terms(marketplace, seller, service):
    return ListingTerms(
        shipping_service=service,
        charges=ShippingCharges(150, 25),
        fulfillment_policy_id=marketplace.ensure_fulfillment_policy(seller, service, 2).policy_id,
        payment_policy_id=marketplace.ensure_payment_policy(seller).policy_id,
        return_policy_id=marketplace.ensure_return_policy(seller).policy_id,
        location_key=marketplace.ensure_location(seller, "45402"),
    )


def create_content(marketplace, seller, service=ShippingMethod.GROUND, terms=None, **changes):
    content = ListingContent(
        sku=uuid4().hex,
        title="2023 Apex Chrome Mateo Vargas #27 NM",
        card=CARD,
        image_urls=(marketplace.upload_image(seller, encode_image()),),
        pricing=FixedPrice(1200),
        terms=terms or create_terms(marketplace, seller, service),
    )
    return replace(content, **changes)
