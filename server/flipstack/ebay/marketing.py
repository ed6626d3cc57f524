"""Promoted listings: one cost-per-sale campaign for each seller, with a rate on each ad."""

from datetime import UTC, datetime, timedelta

from flipstack.ebay.client import EbayClient
from flipstack.ebay.errors import EbayApiError
from flipstack.ebay.wire import MARKETPLACE_ID, WireModel, format_timestamp, parse_response
from flipstack.marketplace import RefusalReason, RefusedError, SellerCredentials, UnavailableError

# An ended campaign keeps its name, so its successor takes the next one.
CAMPAIGN_NAMES = ("Flipstack", *(f"Flipstack {index}" for index in range(2, 51)))
CAMPAIGN_BID_PERCENTAGE = "2.0"
# eBay rejects a start date in the past, and its clock may be ahead of this server's.
START_DELAY = timedelta(minutes=2)

CAMPAIGN_NAME_TAKEN = 35021
CAMPAIGN_ENDED = 35035
AD_EXISTS = 35036
CAMPAIGN_ID_NOT_FOUND = 35045
CAMPAIGN_NAME_NOT_FOUND = 35046


class _Campaign(WireModel):
    campaign_id: str
    campaign_status: str = ""


class MarketingApi:
    def __init__(self, client: EbayClient) -> None:
        self._client = client
        self._base_url = f"{client.hosts.api}/sell/marketing/v1/ad_campaign"
        self._campaign_ids: dict[str, str] = {}

    def promote_listing(
        self, seller: SellerCredentials, listing_id: str, rate_percent: float
    ) -> None:
        try:
            self._create_ad(seller, listing_id, rate_percent)
        except EbayApiError as error:
            if not error.has_error_id(CAMPAIGN_ENDED, CAMPAIGN_ID_NOT_FOUND):
                raise
            self._campaign_ids.pop(seller.account_id, None)
            self._create_ad(seller, listing_id, rate_percent)

    def _create_ad(self, seller: SellerCredentials, listing_id: str, rate_percent: float) -> None:
        campaign_id = self._campaign_ids.get(seller.account_id) or self._ensure_campaign(seller)
        self._campaign_ids[seller.account_id] = campaign_id
        payload = {"listingId": listing_id, "bidPercentage": f"{rate_percent:.1f}"}
        try:
            self._client.send("POST", f"{self._base_url}/{campaign_id}/ad", seller, json=payload)
        except EbayApiError as error:
            if not error.has_error_id(AD_EXISTS):
                raise

    def _ensure_campaign(self, seller: SellerCredentials) -> str:
        for name in CAMPAIGN_NAMES:
            campaign = self._find_campaign(seller, name)
            if campaign is None:
                return self._create_campaign(seller, name)
            if campaign.campaign_status not in {"ENDED", "ENDING_SOON", "DELETED"}:
                return campaign.campaign_id
        raise RefusedError(
            "Delete your ended Flipstack campaigns in eBay’s Seller Hub to promote more cards.",
            RefusalReason.PROMOTION,
        )

    def _find_campaign(self, seller: SellerCredentials, name: str) -> _Campaign | None:
        url = f"{self._base_url}/get_campaign_by_name"
        try:
            response = self._client.send("GET", url, seller, params={"campaign_name": name})
        except EbayApiError as error:
            if error.is_not_found(CAMPAIGN_NAME_NOT_FOUND):
                return None
            raise
        return parse_response(_Campaign, response)

    def _create_campaign(self, seller: SellerCredentials, name: str) -> str:
        payload = {
            "campaignName": name,
            "marketplaceId": MARKETPLACE_ID,
            "startDate": format_timestamp(datetime.now(UTC) + START_DELAY),
            "fundingStrategy": {
                "fundingModel": "COST_PER_SALE",
                "bidPercentage": CAMPAIGN_BID_PERCENTAGE,
            },
        }
        try:
            response = self._client.send("POST", self._base_url, seller, json=payload)
        except EbayApiError as error:
            if not error.has_error_id(CAMPAIGN_NAME_TAKEN):
                raise
            # A concurrent or retried request created it.
            if campaign := self._find_campaign(seller, name):
                return campaign.campaign_id
            raise UnavailableError from error
        return response.headers["Location"].rpartition("/")[2]
