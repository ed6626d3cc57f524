"""The marketplace as the rest of the server sees it."""

from datetime import datetime
from typing import Protocol

from flipstack.listing_options import ShippingMethod
from flipstack.marketplace.listings import ListingContent, RemoteListing
from flipstack.marketplace.orders import Order, Transaction
from flipstack.marketplace.sellers import (
    AccessToken,
    AccountDeletion,
    Grant,
    Policy,
    PolicyKind,
    SellerCredentials,
    SellerIdentity,
    SellerStatus,
)


class Marketplace(Protocol):
    """A marketplace on which sellers list cards from their own accounts.

    Methods are thread-safe, block on the network and retry transient failures a few times, so
    call them with no database transaction open. Each can raise `ReauthRequiredError`,
    `RefusedError` or `UnavailableError`, and each except `exchange_code` is safe to repeat.
    """

    def build_authorization_url(self, state: str) -> str:
        """Return the consent page's URL. The callback receives `state` unchanged."""

    def exchange_code(self, code: str) -> Grant:
        """Exchange a single-use authorisation code for tokens."""

    def refresh_access_token(self, refresh_token: str) -> AccessToken:
        """Raise `ReauthRequiredError` only when the grant is revoked or expired."""

    def get_seller_identity(self, access_token: str) -> SellerIdentity:
        """Return the account that `access_token` belongs to."""

    def get_seller_status(self, seller: SellerCredentials) -> SellerStatus:
        """Return whether the account may sell, and its monthly selling limit."""

    def ensure_policy_opt_in(self, seller: SellerCredentials) -> bool:
        """Request business policies for the account; return False while that is pending."""

    def ensure_location(self, seller: SellerCredentials, postal_code: str) -> str:
        """Return the key of the ship-from location for `postal_code`, creating it if absent."""

    def list_policies(self, seller: SellerCredentials, kind: PolicyKind) -> list[Policy]:
        """Return the account's policies of one kind, whoever created them."""

    def ensure_fulfillment_policy(
        self, seller: SellerCredentials, service: ShippingMethod, handling_days: int
    ) -> Policy:
        """Return the app-named policy with these terms, creating it if absent.

        No `ensure_` method edits a policy, because that would change live listings.
        """

    def ensure_payment_policy(self, seller: SellerCredentials) -> Policy:
        """Return the app-named payment policy, which allows auctions, creating it if absent."""

    def ensure_return_policy(self, seller: SellerCredentials) -> Policy:
        """Return the app-named return policy, creating it if absent."""

    def upload_image(self, seller: SellerCredentials, jpeg: bytes) -> str:
        """Host a photo and return its URL. Blocks while the seller's upload rate is at its limit.

        A photo that no listing uses expires after 30 days.
        """

    def publish_listing(self, seller: SellerCredentials, content: ListingContent) -> RemoteListing:
        """Make `content` live, at most once for `content.sku`.

        When the SKU already has a listing, that listing is returned unchanged, and it may have
        sold or ended since. So after a crash, `UnavailableError` or `ReauthRequiredError`, when
        the listing may be live, call this again with the same SKU, or call `find_listing`.
        `RefusedError` means that the SKU has no live listing.
        """

    def find_listing(self, seller: SellerCredentials, sku: str) -> RemoteListing | None:
        """Return the listing for `sku` in one call.

        None means that the marketplace reports none: it was never published, or it ended unsold
        and its offer was withdrawn or deleted.
        """

    def revise_listing(
        self, seller: SellerCredentials, current: ListingContent, revised: ListingContent
    ) -> RemoteListing | None:
        """Change an active listing from `current` to `revised`, which has the same SKU and format.

        Returns its final state, as `end_listing` does. Unless that is `ACTIVE`, the listing sold
        or ended before or during the change.
        """

    def end_listing(self, seller: SellerCredentials, sku: str) -> RemoteListing | None:
        """End the listing for `sku` if it is active, and return its final state.

        The status is `SOLD` when a buyer came first. None has the meaning it has in `find_listing`.
        """

    def promote_listing(
        self, seller: SellerCredentials, listing_id: str, rate_percent: float
    ) -> None:
        """Advertise a fixed-price listing for `rate_percent` of the sale price."""

    def list_orders(self, seller: SellerCredentials, modified_since: datetime) -> list[Order]:
        """Return every order modified since the given time, from all pages."""

    def list_transactions(
        self, seller: SellerCredentials, since: datetime, until: datetime
    ) -> list[Transaction]:
        """Return every transaction dated within the range, from all pages."""

    def answer_deletion_challenge(self, challenge_code: str) -> str:
        """Return the proof that this server owns the account-deletion endpoint."""

    def verify_account_deletion(self, body: bytes, signature: str) -> AccountDeletion | None:
        """Check a notification's signature, or raise `InvalidSignatureError`.

        Returns None for an authentic notification on another topic.
        """
