"""A listing's lifecycle through the Inventory API, keyed by SKU."""

from dataclasses import replace

from flipstack.ebay.client import EbayClient
from flipstack.ebay.errors import USER_ERROR, EbayApiError, OutcomeUnknownError
from flipstack.ebay.payloads import (
    build_inventory_item,
    build_offer,
    check_envelope_eligibility,
    get_offer_format,
)
from flipstack.ebay.wire import MARKETPLACE_ID, JsonObject, WireModel, parse_response
from flipstack.marketplace import (
    ListingContent,
    ListingStatus,
    RemoteListing,
    SellerCredentials,
)

OFFER_NOT_FOUND = 25713

_INACTIVE_STATUSES = {
    "ENDED": ListingStatus.ENDED,
    "INACTIVE": ListingStatus.ENDED,
    "OUT_OF_STOCK": ListingStatus.ENDED,
    "EBAY_ENDED": ListingStatus.REMOVED,
}


class _Listing(WireModel):
    listing_id: str | None = None
    listing_status: str = "ACTIVE"
    sold_quantity: int = 0
    listing_on_hold: bool = False

    def get_status(self) -> ListingStatus:
        if self.sold_quantity > 0:
            return ListingStatus.SOLD
        # A held listing can return, and an unknown status may be live: neither may be relisted.
        if self.listing_on_hold and self.listing_status == "INACTIVE":
            return ListingStatus.ACTIVE
        return _INACTIVE_STATUSES.get(self.listing_status, ListingStatus.ACTIVE)


class _Offer(WireModel):
    offer_id: str
    format: str = ""
    status: str = ""
    listing: _Listing = _Listing()


class _Offers(WireModel):
    offers: tuple[_Offer, ...] = ()


class _Published(WireModel):
    listing_id: str


class InventoryApi:
    def __init__(self, client: EbayClient) -> None:
        self._client = client
        self._base_url = f"{client.hosts.api}/sell/inventory/v1"

    def find_listing(self, seller: SellerCredentials, sku: str) -> RemoteListing | None:
        return self._select_listing(self._list_offers(seller, sku))

    def publish_listing(self, seller: SellerCredentials, content: ListingContent) -> RemoteListing:
        retrying = self._client.create_retrying(OutcomeUnknownError)
        return retrying(self._adopt_or_publish, seller, content)

    def revise_listing(
        self, seller: SellerCredentials, current: ListingContent, revised: ListingContent
    ) -> RemoteListing | None:
        check_envelope_eligibility(revised)
        listing = self._read_and_withdraw_if_restocked(seller, current.sku)
        if listing is None or listing.status is not ListingStatus.ACTIVE:
            return listing
        self._put_offer(seller, listing.offer_id, build_offer(revised))
        item = build_inventory_item(revised)
        if item != build_inventory_item(current):
            try:
                self._put_item(seller, current.sku, item)
            except EbayApiError:
                # The price and the title are separate writes, and a refusal must change neither.
                self._put_offer(seller, listing.offer_id, build_offer(current))
                raise
        return self._read_and_withdraw_if_restocked(seller, current.sku)

    def end_listing(self, seller: SellerCredentials, sku: str) -> RemoteListing | None:
        listing = self.find_listing(seller, sku)
        if listing is None or listing.status is not ListingStatus.ACTIVE:
            return listing
        try:
            self._withdraw_offer(seller, listing.offer_id)
        except EbayApiError:
            # It may have sold, or a retried request may have ended it already.
            current = self.find_listing(seller, sku)
            if current is not None and current.status is ListingStatus.ACTIVE:
                raise
            return current or replace(listing, status=ListingStatus.ENDED)
        return replace(listing, status=ListingStatus.ENDED)

    def _adopt_or_publish(
        self, seller: SellerCredentials, content: ListingContent
    ) -> RemoteListing:
        offers = self._list_offers(seller, content.sku)
        if listing := self._select_listing(offers):
            return listing

        check_envelope_eligibility(content)
        try:
            self._put_item(seller, content.sku, build_inventory_item(content))
            offer_id = self._save_offer(seller, content, offers)
            response = self._client.send(
                "POST", f"{self._base_url}/offer/{offer_id}/publish", seller, is_repeatable=False
            )
        except EbayApiError:
            # A concurrent caller, or an attempt that timed out, may have published it meanwhile.
            if listing := self.find_listing(seller, content.sku):
                return listing
            raise
        listing_id = parse_response(_Published, response).listing_id
        return self._build_listing(offer_id, listing_id, _Listing())

    def _save_offer(
        self, seller: SellerCredentials, content: ListingContent, offers: tuple[_Offer, ...]
    ) -> str:
        payload, offer_format = build_offer(content), get_offer_format(content)
        for offer in offers:
            if offer.format == offer_format:
                self._put_offer(seller, offer.offer_id, payload)
                return offer.offer_id

        keys = {"sku": content.sku, "marketplaceId": MARKETPLACE_ID, "format": offer_format}
        try:
            response = self._client.send(
                "POST", f"{self._base_url}/offer", seller, json=keys | payload
            )
        except EbayApiError as error:
            existing_offer_id = _find_existing_offer_id(error)
            if existing_offer_id is None:
                raise
            self._put_offer(seller, existing_offer_id, payload)
            return existing_offer_id
        return parse_response(_Offer, response).offer_id

    def _read_and_withdraw_if_restocked(
        self, seller: SellerCredentials, sku: str
    ) -> RemoteListing | None:
        """An item write sets the quantity to 1, which puts a card that just sold back on sale."""
        offers = self._list_offers(seller, sku)
        for offer in offers:
            if offer.listing.sold_quantity > 0 and offer.listing.listing_status == "ACTIVE":
                self._withdraw_offer(seller, offer.offer_id)
        return self._select_listing(offers)

    def _withdraw_offer(self, seller: SellerCredentials, offer_id: str) -> None:
        self._client.send("POST", f"{self._base_url}/offer/{offer_id}/withdraw", seller)

    def _put_item(self, seller: SellerCredentials, sku: str, payload: JsonObject) -> None:
        self._client.send("PUT", f"{self._base_url}/inventory_item/{sku}", seller, json=payload)

    def _put_offer(self, seller: SellerCredentials, offer_id: str, payload: JsonObject) -> None:
        self._client.send("PUT", f"{self._base_url}/offer/{offer_id}", seller, json=payload)

    def _list_offers(self, seller: SellerCredentials, sku: str) -> tuple[_Offer, ...]:
        params = {"sku": sku, "marketplace_id": MARKETPLACE_ID}
        try:
            response = self._client.send("GET", f"{self._base_url}/offer", seller, params=params)
        except EbayApiError as error:
            if error.is_not_found(OFFER_NOT_FOUND):
                return ()
            raise
        return parse_response(_Offers, response).offers

    def _select_listing(self, offers: tuple[_Offer, ...]) -> RemoteListing | None:
        """Return the listing of a SKU's offers (one a format), preferring one that is active."""
        listings = [
            self._build_listing(offer.offer_id, offer.listing.listing_id, offer.listing)
            for offer in offers
            if offer.listing.listing_id
            and offer.listing.listing_status != "NOT_LISTED"
            and (offer.status != "UNPUBLISHED" or offer.listing.sold_quantity > 0)
        ]
        return min(listings, key=lambda item: item.status is not ListingStatus.ACTIVE, default=None)

    def _build_listing(self, offer_id: str, listing_id: str, state: _Listing) -> RemoteListing:
        return RemoteListing(
            offer_id=offer_id,
            listing_id=listing_id,
            url=f"{self._client.hosts.web}/itm/{listing_id}",
            status=state.get_status(),
            is_on_hold=state.listing_on_hold,
        )


def _find_existing_offer_id(error: EbayApiError) -> str | None:
    """Error 25002 covers every user error, so only its message identifies a duplicate offer."""
    is_duplicate = any(
        detail.error_id == USER_ERROR and detail.mentions("already exists")
        for detail in error.details
    )
    return error.find_parameter("offerId") if is_duplicate else None
