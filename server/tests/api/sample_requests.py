"""A valid request for each route that needs a session, and for each id that a route accepts.

`$name` is one of the target account's values, and `$own_name` one of the sender's. In this order,
the requests succeed when an account sends them to itself.
"""

import json
from dataclasses import dataclass
from io import BytesIO
from string import Template

from tests.factories import encode_image

DATE_RANGE = "startDate=2020-01-01&endDate=2099-12-31"
TYPED_SALE = {"kind": "typed", "title": "A card", "soldPriceCents": 500, "soldAt": "2020-01-01"}


@dataclass(frozen=True)
class ApiRequest:
    method: str
    url: str
    body: dict | None = None
    has_image: bool = False
    expected_status: int | None = None

    def __str__(self):
        return f"{self.method} {self.url}"

    def fill_templates(self, sender, target):
        """Return the URL and the JSON text of the body."""
        values = {**target.values, **{f"own_{key}": value for key, value in sender.values.items()}}
        return [Template(text).substitute(values) for text in (self.url, json.dumps(self.body))]

    def send(self, sender, target):
        url, body = self.fill_templates(sender, target)
        form = {"image": (BytesIO(encode_image()), "card.jpg")}
        options = {"data": form} if self.has_image else {"json": json.loads(body)}
        return sender.client.open(url, method=self.method, **options)


READ_REQUESTS = [
    ApiRequest("GET", url)
    for url in (
        "/me",
        "/batches",
        "/batches/$batch",
        "/cards",
        "/cards?batchId=$batch",
        "/cards/summary",
        "/cards/$card",
        "/cards/$listed_card/listing",
        "/catalog/suggestions?field=team",
        "/comps?cardId=$ready_card",
        "/grade-comparison?cardId=$ready_card",
        "/net-estimate?priceCents=1200&shippingMethod=ground",
        "/sale-imports",
        "/marketplace/connection",
        "/marketplace/policies/payment",
        "/listings/progress",
        "/sales",
        "/sales?cardId=$sold_card",
        "/sales/to-ship",
        f"/sales/export?{DATE_RANGE}",
        f"/sales/export/summary?{DATE_RANGE}",
        "/sales/$sale",
        "/dashboard?period=year",
    )
]

WRITE_REQUESTS = [
    ApiRequest("POST", "/listings/preview", {"cardIds": ["$ready_card"]}),
    ApiRequest(
        "POST",
        "/listings/publish",
        {
            "cards": [{"cardId": "$ready_card", "version": "$ready_card_version"}],
            "termsVersion": "$own_terms_version",
        },
    ),
    ApiRequest("POST", "/listings/stop"),
    ApiRequest("POST", "/listings/reopen", {"cardIds": ["$ready_card"]}),
    ApiRequest("POST", "/listings/markdown/preview", {"percent": 10, "olderThanDays": 0}),
    ApiRequest("POST", "/listings/markdown/preview", {"percent": 10, "cardIds": ["$listed_card"]}),
    ApiRequest(
        "POST",
        "/listings/revise",
        {
            "changes": [
                {"cardId": "$second_listed_card", "version": "$listed_card_version", "title": "New"}
            ]
        },
    ),
    ApiRequest("PATCH", "/cards/$listed_card/listing", {"priceCents": 1100}),
    ApiRequest("POST", "/cards/$listed_card/listing/promote", {"promoteRate": 5}),
    ApiRequest("POST", "/cards/$listed_card/listing/forget", expected_status=409),
    ApiRequest("POST", "/cards/$listed_card/listing/end"),
    ApiRequest("POST", "/listings/end", {"cardIds": ["$second_listed_card"]}),
    ApiRequest("POST", "/listings/end-all"),
    ApiRequest("DELETE", "/listings/progress"),
    ApiRequest("PUT", "/batches/$batch", {"storageLabel": "Box 9"}),
    ApiRequest("PUT", "/cards/$card", {"batchId": "$own_batch", "scanIndex": 8}),
    ApiRequest("PUT", "/cards/$own_new_card", {"batchId": "$batch", "scanIndex": 9}),
    ApiRequest("POST", "/cards/lookup", {"ids": ["$card"]}),
    ApiRequest("PATCH", "/cards/$ready_card", {"priceCents": 1500}),
    ApiRequest("PUT", "/cards/$card/images/back", has_image=True),
    ApiRequest("POST", "/cards/$card/identify"),
    ApiRequest("PUT", "/comps/$stored_sale/choice", {"cardId": "$own_ready_card", "grade": "raw"}),
    ApiRequest("PUT", "/comps/$own_stored_sale/choice", {"cardId": "$ready_card", "grade": "raw"}),
    ApiRequest(
        "POST",
        "/bulk-prices",
        {
            "cards": [{"id": "$ready_card", "format": "fixed", "priceCents": None}],
            "basis": "median",
        },
    ),
    ApiRequest("POST", "/sale-imports/preview", {"content": TYPED_SALE, "cardId": "$ready_card"}),
    ApiRequest("POST", "/sale-imports", {"content": TYPED_SALE, "cardId": "$ready_card"}),
    ApiRequest("DELETE", "/comps/$stored_sale"),
    ApiRequest("DELETE", "/sale-imports/$sale_import"),
    ApiRequest("DELETE", "/cards/$card"),
    ApiRequest("POST", "/sales/sync"),
    ApiRequest("PUT", "/sales/$sale/postage", {"postageCents": 99}),
    ApiRequest("PATCH", "/me", {"envelopeThresholdCents": 0}),
    ApiRequest("POST", "/marketplace/authorizations"),
    ApiRequest("POST", "/marketplace/connection", {"code": "a", "state": "b"}, expected_status=400),
    ApiRequest("POST", "/marketplace/setup"),
    ApiRequest("PUT", "/marketplace/policies/payment", {"policyId": None}),
    ApiRequest("DELETE", "/marketplace/connection"),
]

REQUESTS = [*READ_REQUESTS, *WRITE_REQUESTS]
# Each of these ends the sender's session.
FINAL_REQUESTS = [ApiRequest("POST", "/auth/sign-out"), ApiRequest("DELETE", "/me")]
