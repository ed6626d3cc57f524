from flipstack.listings.jobs import run_next_task
from tests.factories import create_ready_card
from tests.support import create_signed_in_client, run_until_idle


def list_card(user, **attributes):
    """Publish a new card, by default at $30.00, as the app and the worker do."""
    card = create_ready_card(user, **{"price_cents": 3000, **attributes})
    client = create_signed_in_client(user)
    preview = client.post("/listings/preview", json={"cardIds": [card.id]}).json
    confirmation = {
        "cards": [{"cardId": card.id, "version": card.version}],
        "termsVersion": preview["termsVersion"],
    }
    response = client.post("/listings/publish", json=confirmation)
    assert response.status_code == 202, response.json
    run_until_idle(run_next_task)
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
