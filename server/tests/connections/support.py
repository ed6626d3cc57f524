from datetime import timedelta

import time_machine

from dev.fake_ebay.api.oauth import DEFAULT_USERNAME
from flipstack.connections.context import get_seller_context
from flipstack.database import get_utc_now
from flipstack.listing_options import ListingFormat, ShippingMethod
from tests.ebay.support import create_content


def request_consent(client, fake_ebay, username=DEFAULT_USERNAME, agrees=True):
    """Return the query with which eBay calls the callback."""
    authorization_url = client.post("/marketplace/authorizations").json["authorizationUrl"]
    return fake_ebay.submit_consent(authorization_url, username, agrees=agrees)


def connect_account(client, fake_ebay, username=DEFAULT_USERNAME):
    return client.post("/marketplace/connection", json=request_consent(client, fake_ebay, username))


def get_connection(client):
    return client.get("/marketplace/connection").json


def get_policy_ids(fake_ebay, username=DEFAULT_USERNAME):
    policies_by_kind = fake_ebay.get_seller(username).policies
    return {policy_id for policies in policies_by_kind.values() for policy_id in policies}


def publish_ground_listing(user):
    """Publish with the user's current context, and return the listing id."""
    context = get_seller_context(user.id)
    terms = context.build_terms(ShippingMethod.GROUND, ListingFormat.FIXED)
    content = create_content(context.marketplace, context.credentials, terms=terms)
    return context.marketplace.publish_listing(context.credentials, content).listing_id


def advance_clock(**duration):
    return time_machine.travel(get_utc_now() + timedelta(**duration))
