"""An account with a row in every table that holds a seller's data."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from flask.testing import FlaskClient
from sqlalchemy import select

from dev.ebay import connect_seller
from flipstack.cards.states import CardStatus
from flipstack.database import Base, db, get_utc_now
from flipstack.identification.jobs import identify_next_card
from flipstack.pricing.models import StoredSale
from tests.factories import create_batch, create_card, create_ready_card, create_user
from tests.listings.support import list_cards, request_preview
from tests.pricing.support import TITLE, build_listing, import_csv
from tests.sales.support import sync_and_get_sale
from tests.support import create_signed_in_client, run_until_idle

LISTED_CARD_NAMES = ("listed_card", "second_listed_card", "sold_card")


@dataclass(frozen=True)
class Account:
    """`marker` is part of each text that the seller wrote. `values` fills request templates."""

    user_id: UUID
    email: str
    marker: str
    client: FlaskClient
    values: dict[str, str]


def create_populated_account(fake_ebay, name):
    marker = f"marker{name}"
    user = create_user(email=f"{marker}@example.com")
    connect_seller(user, fake_ebay, marker)
    client = create_signed_in_client(user)
    batch = create_batch(user, storage_label=marker)
    attributes = {"batch": batch, "team": marker, "title": f"{TITLE} {marker}"}
    cards = {
        card_name: create_ready_card(user, **attributes)
        for card_name in ("ready_card", *LISTED_CARD_NAMES)
    }
    cards["card"] = create_card(
        user,
        status=CardStatus.SCANNING,
        identify_due_at=get_utc_now(),
        has_images=True,
        **attributes,
    )
    run_until_idle(identify_next_card)
    list_cards(client, *(cards[card_name] for card_name in LISTED_CARD_NAMES))
    fake_ebay.orders.buy(cards["sold_card"].listing_id)
    sale_id = sync_and_get_sale(client)["id"]

    sold_listings = [build_listing(cents, title=f"{TITLE} {marker}") for cents in (1100, 1300)]
    import_id = import_csv(client, *sold_listings)["importId"]
    stored_sale_id = db.session.scalar(
        select(StoredSale.id).where(StoredSale.import_id == import_id)
    )
    choice = {"cardId": cards["ready_card"].id, "grade": None}
    client.put(f"/comps/{stored_sale_id}/choice", json=choice)
    client.delete(f"/cards/{create_card(user, batch=batch).id}")
    client.put(f"/batches/{batch.id}", json={}, headers={"Idempotency-Key": marker})
    client.post("/marketplace/authorizations")
    client.post("/auth/code", json={"email": user.email})

    values = {
        **{card_name: card.id for card_name, card in cards.items()},
        "terms_version": request_preview(client, cards["ready_card"]).json["termsVersion"],
        "ready_card_version": cards["ready_card"].version,
        "listed_card_version": cards["second_listed_card"].version,
        "new_card": uuid4(),
        "batch": batch.id,
        "sale": sale_id,
        "stored_sale": stored_sale_id,
        "sale_import": import_id,
    }
    text_values = {key: str(value) for key, value in values.items()}
    account = Account(user.id, user.email, marker, client, text_values)
    db.session.commit()
    return account


def read_account_rows(account):
    """Return the account's rows, by table name."""
    rows = {}
    for table in Base.metadata.sorted_tables:
        column = table.c.id if table.name == "users" else table.c.get("user_id")
        if column is not None:
            statement = select(table).where(column == account.user_id).order_by(*table.primary_key)
            rows[table.name] = db.session.execute(statement).all()
    db.session.commit()
    return rows
