from uuid import uuid4

import pytest

from flipstack.cards.schemas import CardSort
from flipstack.cards.states import TAB_BY_STATUS, CardStatus
from tests.factories import create_card


def list_players(client, **query):
    return [card["player"] for card in client.get("/cards", query_string=query).json["cards"]]


def test_every_status_has_a_tab():
    assert TAB_BY_STATUS.keys() == set(CardStatus)


def test_tab_lists_only_its_cards(client, user):
    create_card(user, player="Draft Player")
    create_card(user, player="Failed Player", status=CardStatus.FAILED)

    assert list_players(client, tab="ready") == ["Failed Player"]


def test_summary_counts_and_totals_each_tab(client, user):
    create_card(user, status=CardStatus.LISTED, price_cents=1000)
    create_card(user, status=CardStatus.LISTED, price_cents=250)

    summary = client.get("/cards/summary").json

    assert summary["listed"] == {"count": 2, "valueCents": 1250}
    assert summary["draft"] == {"count": 0, "valueCents": 0}


@pytest.mark.parametrize("query", ["acuna", "ACUÑA", "chrome ronald", "#27 acu", "jr"])
def test_search_ignores_case_accents_and_word_order(client, user, query):
    create_card(user, player="Ronald Acuña Jr.")
    create_card(user, player="Derek Sato")

    assert list_players(client, q=query) == ["Ronald Acuña Jr."]


def test_search_does_not_treat_percent_as_a_wildcard(client, user):
    create_card(user, player="Derek Sato")

    assert list_players(client, q="der%kk") == []


def test_price_sort_puts_unpriced_cards_last(client, user):
    create_card(user, player="Unpriced")
    create_card(user, player="Cheap", price_cents=100)
    create_card(user, player="Expensive", price_cents=9000)

    assert list_players(client, sort="price_high") == ["Expensive", "Cheap", "Unpriced"]


@pytest.mark.parametrize("sort", CardSort)
def test_pages_hold_each_card_once(client, user, sort):
    expected_ids = sorted(str(create_card(user).id) for _ in range(3))

    first_page = client.get("/cards", query_string={"sort": sort, "limit": 2}).json
    query = {"sort": sort, "limit": 2, "cursor": first_page["nextCursor"]}
    last_page = client.get("/cards", query_string=query).json

    assert sorted(card["id"] for card in first_page["cards"] + last_page["cards"]) == expected_ids
    assert last_page["nextCursor"] is None


def test_malformed_cursor_is_refused(client):
    assert list(client.get("/cards?cursor=abc").json["fields"]) == ["cursor"]


def test_lookup_omits_unknown_ids(client, user):
    card_id = str(create_card(user).id)

    response = client.post("/cards/lookup", json={"ids": [card_id, str(uuid4())]})

    assert [card["id"] for card in response.json["cards"]] == [card_id]


def test_text_that_normalisation_expands_fits_the_search_index(client, user):
    # NFKD turns each of these characters into three to six katakana.
    text = "".join(chr(code_point) for code_point in range(0x3300, 0x3350))
    edit = {"player": text, "team": text[::-1], "parallel": text[::2] * 2, "set": text[:9:-1]}

    response = client.patch(f"/cards/{create_card(user).id}", json=edit)

    assert response.status_code == 200
