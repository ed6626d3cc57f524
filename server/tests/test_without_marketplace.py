"""A server whose operator has no eBay keys."""

from io import BytesIO
from uuid import uuid4

from flipstack.schedule import JOBS
from tests.factories import create_ready_card, encode_image
from tests.pricing.support import build_listings, import_csv
from tests.support import run_until_idle


def test_scanned_card_is_identified_and_priced_from_stored_sales(client):
    title = "2023 Apex Chrome Mateo Vargas Silver #27"
    import_csv(client, *build_listings(1000, 1200, 1400, title=title))
    card_url = f"/cards/{uuid4()}"

    client.put(card_url, json={"batchId": uuid4(), "scanIndex": 0})
    for side in ("front", "back"):
        client.put(f"{card_url}/images/{side}", data={"image": (BytesIO(encode_image()), "a.jpg")})
    for job in JOBS:
        run_until_idle(job.run)

    card = client.get(card_url).json
    assert (card["status"], card["priceCents"]) == ("identified", 1200)


def test_publishing_says_that_it_is_not_set_up(client, user):
    card = create_ready_card(user)
    confirmation = {"cards": [{"cardId": card.id, "version": card.version}], "termsVersion": "1"}

    response = client.post("/listings/publish", json=confirmation)

    assert response.json["code"] == "marketplace_not_configured"
    assert "set up" in response.json["message"]
