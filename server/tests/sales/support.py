from tests.factories import create_ready_card
from tests.listings.support import list_cards
from tests.support import create_signed_in_client


def list_card(user, **attributes):
    """Publish a new card, by default at $30.00, as the app and the worker do."""
    card = create_ready_card(user, **{"price_cents": 3000, **attributes})
    list_cards(create_signed_in_client(user), card)
    return card


def sync_sales(client):
    response = client.post("/sales/sync")
    assert response.status_code == 200, response.json
    return response.json


def get_only_sale(client):
    [sale] = client.get("/sales").json["sales"]
    return client.get(f"/sales/{sale['id']}").json


def sync_and_get_sale(client):
    sync_sales(client)
    return get_only_sale(client)
