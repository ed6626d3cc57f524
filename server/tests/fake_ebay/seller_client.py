"""A raw HTTP client for one seller, so that the fake is tested without Flipstack's adapter."""

from io import BytesIO
from urllib.parse import urlencode

import httpx
from PIL import Image

from dev.fake_ebay.api.oauth import USER_SCOPE_DESCRIPTIONS

ACCOUNT_URL = "https://api.ebay.com/sell/account/v1"
INVENTORY_URL = "https://api.ebay.com/sell/inventory/v1"
MARKETING_URL = "https://api.ebay.com/sell/marketing/v1"
ORDERS_URL = "https://api.ebay.com/sell/fulfillment/v1/order"
TRANSACTIONS_URL = "https://apiz.ebay.com/sell/finances/v1/transaction"
TOKEN_URL = "https://api.ebay.com/identity/v1/oauth2/token"
UPLOAD_URL = "https://apim.ebay.com/commerce/media/v1_beta/image/create_image_from_file"


def get_error_id(response):
    return response.json()["errors"][0]["errorId"]


def build_amount(value):
    return {"value": value, "currency": "USD"}


def build_authorization_url(keyset, scopes=tuple(USER_SCOPE_DESCRIPTIONS)):
    query = {
        "client_id": keyset.client_id,
        "redirect_uri": keyset.ru_name,
        "response_type": "code",
        "scope": " ".join(scopes),
        "state": "state-1",
    }
    return f"https://auth.ebay.com/oauth2/authorize?{urlencode(query)}"


def build_fulfillment_fields(service_code="USPSParcel"):
    service = {"shippingServiceCode": service_code, "shippingCost": build_amount("4.99")}
    option = {"optionType": "DOMESTIC", "costType": "FLAT_RATE", "shippingServices": [service]}
    return {"handlingTime": {"unit": "DAY", "value": 1}, "shippingOptions": [option]}


class SellerClient(httpx.Client):
    def __init__(self, fake_ebay, transport, scopes=tuple(USER_SCOPE_DESCRIPTIONS)):
        super().__init__(
            transport=transport,
            headers={
                "Content-Language": "en-US",
                "Accept-Language": "en-US",
                "X-EBAY-C-MARKETPLACE-ID": "EBAY_US",
            },
        )
        self.keyset = fake_ebay.keyset
        self.code = fake_ebay.submit_consent(build_authorization_url(self.keyset, scopes))["code"]
        self.grant = self.exchange_code().json()
        self.headers["Authorization"] = f"Bearer {self.grant['access_token']}"
        self.policy_ids = {}

    def request_token(self, **form):
        credentials = (self.keyset.client_id, self.keyset.client_secret)
        return self.post(TOKEN_URL, data=form, auth=credentials)

    def exchange_code(self):
        return self.request_token(
            grant_type="authorization_code", code=self.code, redirect_uri=self.keyset.ru_name
        )

    def opt_in(self):
        body = {"programType": "SELLING_POLICY_MANAGEMENT"}
        return self.post(f"{ACCOUNT_URL}/program/opt_in", json=body)

    def create_policy(self, kind, **fields):
        body = {
            "name": f"Test {kind}",
            "marketplaceId": "EBAY_US",
            "categoryTypes": [{"name": "ALL_EXCLUDING_MOTORS_VEHICLES"}],
            **fields,
        }
        return self.post(f"{ACCOUNT_URL}/{kind}_policy", json=body)

    def set_up_account(self):
        self.opt_in()
        for kind, fields in [
            ("fulfillment", build_fulfillment_fields()),
            ("payment", {"immediatePay": False}),
            ("return", {"returnsAccepted": False}),
        ]:
            id_field = f"{kind}PolicyId"
            self.policy_ids[id_field] = self.create_policy(kind, **fields).json()[id_field]
        location = {"location": {"address": {"postalCode": "13326", "country": "US"}}}
        self.post(f"{INVENTORY_URL}/location/home", json=location)

    def upload_image(self, size=(500, 700)):
        content = BytesIO()
        Image.new("RGB", size).save(content, "JPEG")
        return self.post(UPLOAD_URL, files={"image": content.getvalue()}).json()["imageUrl"]

    def put_item(self, sku="sku1", product=None, **fields):
        item = {
            "product": {
                "title": "1989 Upper Deck Ken Griffey Jr. #1",
                "aspects": {"Sport": ["Baseball"]},
                "imageUrls": [self.upload_image()],
                **(product or {}),
            },
            "condition": "USED_VERY_GOOD",
            "conditionDescriptors": [{"name": "40001", "values": ["400010"]}],
            "availability": {"shipToLocationAvailability": {"quantity": 1}},
            **fields,
        }
        return self.put(f"{INVENTORY_URL}/inventory_item/{sku}", json=item)

    def post_offer(self, sku="sku1", **fields):
        offer = {
            "sku": sku,
            "marketplaceId": "EBAY_US",
            "format": "FIXED_PRICE",
            "categoryId": "261328",
            "merchantLocationKey": "home",
            "listingDescription": "<p>A card.</p>",
            "listingDuration": "GTC",
            "listingPolicies": self.policy_ids,
            "pricingSummary": {"price": build_amount("30.00")},
            **fields,
        }
        return self.post(f"{INVENTORY_URL}/offer", json=offer)

    def publish_offer(self, offer_response):
        return self.post(f"{INVENTORY_URL}/offer/{offer_response.json()['offerId']}/publish")

    def create_listing(self, sku="sku1", product=None, **offer_fields):
        self.put_item(sku, product)
        return self.publish_offer(self.post_offer(sku, **offer_fields)).json()["listingId"]

    def get_offer(self, sku="sku1"):
        return self.get(f"{INVENTORY_URL}/offer", params={"sku": sku}).json()["offers"][0]


AUCTION_FIELDS = {
    "format": "AUCTION",
    "listingDuration": "DAYS_7",
    "pricingSummary": {"auctionStartPrice": build_amount("9.99")},
}
