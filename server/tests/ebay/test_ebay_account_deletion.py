import base64
import hashlib
import json

import pytest
import time_machine
from sqlalchemy import select

from dev.ebay import connect_seller, create_ebay_settings
from dev.fake_ebay import Fault
from flipstack.cards.states import CardStatus
from flipstack.connections.credentials import get_seller_credentials
from flipstack.connections.queries import find_connection
from flipstack.database import Base, db, get_utc_now
from flipstack.ebay.public_keys import CACHE_DURATION, MAX_UNKNOWN_LOOKUP_COUNT
from flipstack.listings.models import Listing
from flipstack.listings.states import ListingState
from flipstack.sales.sync import sync_sales
from tests.ebay.support import create_content
from tests.factories import create_ready_card, create_user

PATH = "/ebay/account-deletion"


@pytest.fixture
def notification(user, fake_ebay):
    """The body and signature of a notification about the seller whom `user` connected."""
    connect_seller(user, fake_ebay)
    return fake_ebay.create_deletion_notification()


def post_notification(client, body, signature):
    headers = {"X-EBAY-SIGNATURE": signature}
    return client.post(PATH, data=body, headers=headers, content_type="application/json")


def replace_key_id(signature, key_id):
    header = json.loads(base64.b64decode(signature)) | {"kid": key_id}
    return base64.b64encode(json.dumps(header).encode()).decode()


def create_listed_card(marketplace, user):
    seller = get_seller_credentials(user.id)
    content = create_content(marketplace, seller)
    listing_id = marketplace.publish_listing(seller, content).listing_id
    card = create_ready_card(user, status=CardStatus.LISTED, sku=content.sku, listing_id=listing_id)
    listing = Listing(
        user_id=user.id,
        card_id=card.id,
        account_id=seller.account_id,
        state=ListingState.ACTIVE,
        content=content,
        shipping_charge_cents=150,
        marketplace_listing_id=listing_id,
    )
    db.session.add(listing)
    db.session.commit()
    return card


def find_tables_containing(text):
    return {
        table.name
        for table in Base.metadata.sorted_tables
        if text in str(db.session.execute(select(table)).all())
    }


def test_challenge_hashes_the_registered_url_and_not_the_requests(anonymous_client, fake_ebay):
    settings = create_ebay_settings(fake_ebay.keyset)
    text = f"abc{settings.deletion_verification_token}{settings.deletion_endpoint_url}"

    response = anonymous_client.get(f"{PATH}?challenge_code=abc", base_url="http://internal:8000")

    assert response.content_type == "application/json"
    assert response.json == {"challengeResponse": hashlib.sha256(text.encode()).hexdigest()}


def test_notification_removes_the_tokens_and_identifiers(anonymous_client, user, notification):
    response = post_notification(anonymous_client, *notification)

    assert response.status_code == 204
    assert find_connection(user.id) is None
    assert (user.marketplace_connected, user.ground_policy_id) == (False, None)


def test_no_table_keeps_the_closed_accounts_id(
    anonymous_client, marketplace, fake_ebay, user, notification
):
    account_id = fake_ebay.get_seller().user_id
    fake_ebay.orders.buy(create_listed_card(marketplace, user).listing_id)
    sync_sales(user.id)
    assert {"listings", "orders"} <= find_tables_containing(account_id)

    post_notification(anonymous_client, *notification)

    assert find_tables_containing(account_id) == set()


def test_closed_accounts_listed_card_becomes_ended(
    anonymous_client, marketplace, user, notification
):
    card = create_listed_card(marketplace, user)

    post_notification(anonymous_client, *notification)

    assert card.status is CardStatus.ENDED


def test_notification_leaves_other_sellers_connected(anonymous_client, fake_ebay, notification):
    other_user = create_user()
    connect_seller(other_user, fake_ebay, "other_seller")

    post_notification(anonymous_client, *notification)

    assert other_user.marketplace_connected


def test_redelivered_notification_is_acknowledged_with_the_cached_key(
    anonymous_client, fake_ebay, notification
):
    post_notification(anonymous_client, *notification)

    assert post_notification(anonymous_client, *notification).status_code == 204
    assert len(fake_ebay.get_calls("get_public_key")) == 1


def test_signature_covers_the_compact_form_of_an_indented_body(anonymous_client, notification):
    body, signature = notification

    response = post_notification(
        anonymous_client, json.dumps(json.loads(body), indent=2), signature
    )

    assert response.status_code == 204


def test_altered_body_is_rejected(anonymous_client, user, notification):
    body, signature = notification

    response = post_notification(anonymous_client, body.replace(b"1.0", b"1.1"), signature)

    assert response.status_code == 412
    assert user.marketplace_connected


@pytest.mark.parametrize("signature", ["", "not base64", "e30="])
def test_malformed_signature_is_rejected(anonymous_client, notification, signature):
    assert post_notification(anonymous_client, notification[0], signature).status_code == 412


@pytest.mark.parametrize("key_id", ["unknown-key", "not/a/key"])
def test_signature_with_an_unknown_key_is_rejected(anonymous_client, notification, key_id):
    body, signature = notification

    response = post_notification(anonymous_client, body, replace_key_id(signature, key_id))

    assert response.status_code == 412


def test_key_outage_asks_ebay_to_deliver_again(anonymous_client, fake_ebay, notification):
    fake_ebay.faults.inject("get_public_key", Fault.ERROR_BEFORE_COMMIT, count=None)

    assert post_notification(anonymous_client, *notification).status_code == 503


def post_unknown_key_ids(client, notification):
    body, signature = notification
    for index in range(MAX_UNKNOWN_LOOKUP_COUNT + 1):
        post_notification(client, body, replace_key_id(signature, f"unknown-{index}"))


def test_unknown_key_ids_cannot_exhaust_the_quota(anonymous_client, fake_ebay, notification):
    post_unknown_key_ids(anonymous_client, notification)

    assert len(fake_ebay.get_calls("get_public_key")) == MAX_UNKNOWN_LOOKUP_COUNT


def test_known_key_is_refreshed_despite_unknown_key_ids(anonymous_client, notification):
    post_notification(anonymous_client, *notification)

    with time_machine.travel(get_utc_now() + CACHE_DURATION):
        post_unknown_key_ids(anonymous_client, notification)
        response = post_notification(anonymous_client, *notification)

    assert response.status_code == 204
