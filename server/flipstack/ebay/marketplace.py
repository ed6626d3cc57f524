"""`Marketplace` implemented on eBay's REST APIs."""

from datetime import datetime

from flipstack.ebay import account, finances, orders, policies
from flipstack.ebay.client import EbayClient
from flipstack.ebay.inventory import InventoryApi
from flipstack.ebay.marketing import MarketingApi
from flipstack.ebay.media import MediaApi
from flipstack.ebay.notifications import NotificationApi
from flipstack.ebay.oauth import ApplicationToken, OAuthApi
from flipstack.ebay.settings import EbayHosts, EbaySettings
from flipstack.listing_options import ShippingMethod
from flipstack.marketplace import (
    AccessToken,
    AccountDeletion,
    Grant,
    ListingContent,
    Marketplace,
    Order,
    Policy,
    PolicyKind,
    RemoteListing,
    SellerCredentials,
    SellerIdentity,
    SellerStatus,
    Transaction,
)


class EbayMarketplace(Marketplace):
    """Delegates each call to the module for its API. `client` defaults to eBay's own hosts."""

    def __init__(self, settings: EbaySettings, client: EbayClient | None = None) -> None:
        self.client = client or EbayClient(EbayHosts.from_environment(settings.environment))
        self.oauth = OAuthApi(self.client, settings)
        self._inventory = InventoryApi(self.client)
        self._marketing = MarketingApi(self.client)
        self._media = MediaApi(self.client)
        self._notifications = NotificationApi(self.client, settings, ApplicationToken(self.oauth))

    def build_authorization_url(self, state: str) -> str:
        return self.oauth.build_authorization_url(state)

    def exchange_code(self, code: str) -> Grant:
        return self.oauth.exchange_code(code)

    def refresh_access_token(self, refresh_token: str) -> AccessToken:
        return self.oauth.refresh_access_token(refresh_token)

    def get_seller_identity(self, access_token: str) -> SellerIdentity:
        return account.get_seller_identity(self.client, access_token)

    def get_seller_status(self, seller: SellerCredentials) -> SellerStatus:
        return account.get_seller_status(self.client, seller)

    def ensure_policy_opt_in(self, seller: SellerCredentials) -> bool:
        return account.ensure_policy_opt_in(self.client, seller)

    def ensure_location(self, seller: SellerCredentials, postal_code: str) -> str:
        return account.ensure_location(self.client, seller, postal_code)

    def list_policies(self, seller: SellerCredentials, kind: PolicyKind) -> list[Policy]:
        return policies.list_policies(self.client, seller, kind)

    def ensure_fulfillment_policy(
        self, seller: SellerCredentials, service: ShippingMethod, handling_days: int
    ) -> Policy:
        return policies.ensure_fulfillment_policy(self.client, seller, service, handling_days)

    def ensure_payment_policy(self, seller: SellerCredentials) -> Policy:
        return policies.ensure_payment_policy(self.client, seller)

    def ensure_return_policy(self, seller: SellerCredentials) -> Policy:
        return policies.ensure_return_policy(self.client, seller)

    def upload_image(self, seller: SellerCredentials, jpeg: bytes) -> str:
        return self._media.upload_image(seller, jpeg)

    def publish_listing(self, seller: SellerCredentials, content: ListingContent) -> RemoteListing:
        return self._inventory.publish_listing(seller, content)

    def find_listing(self, seller: SellerCredentials, sku: str) -> RemoteListing | None:
        return self._inventory.find_listing(seller, sku)

    def revise_listing(
        self, seller: SellerCredentials, current: ListingContent, revised: ListingContent
    ) -> RemoteListing | None:
        return self._inventory.revise_listing(seller, current, revised)

    def end_listing(self, seller: SellerCredentials, sku: str) -> RemoteListing | None:
        return self._inventory.end_listing(seller, sku)

    def promote_listing(
        self, seller: SellerCredentials, listing_id: str, rate_percent: float
    ) -> None:
        self._marketing.promote_listing(seller, listing_id, rate_percent)

    def list_orders(self, seller: SellerCredentials, modified_since: datetime) -> list[Order]:
        return orders.list_orders(self.client, seller, modified_since)

    def list_transactions(
        self, seller: SellerCredentials, since: datetime, until: datetime
    ) -> list[Transaction]:
        return finances.list_transactions(self.client, seller, since, until)

    def answer_deletion_challenge(self, challenge_code: str) -> str:
        return self._notifications.answer_challenge(challenge_code)

    def verify_account_deletion(self, body: bytes, signature: str) -> AccountDeletion | None:
        return self._notifications.verify_deletion(body, signature)
