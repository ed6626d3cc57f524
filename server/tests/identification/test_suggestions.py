import pytest

from flipstack.identification.catalog.checklist_csv import parse_checklist_csv
from flipstack.identification.catalog.importing import import_checklists
from tests.factories import create_card, create_ready_card, create_user


def get_suggestions(client, field, query_text):
    response = client.get("/catalog/suggestions", query_string={"field": field, "q": query_text})
    assert response.status_code == 200
    return response.json["suggestions"]


def test_sellers_own_value_comes_before_the_vocabulary(user, client):
    create_ready_card(user, set_name="Apex Chrome")

    assert get_suggestions(client, "set", "chro")[:2] == ["Apex Chrome", "Topps Chrome"]


def test_catalog_player_matches_without_accents_in_any_word_order(client):
    import_checklists(parse_checklist_csv("number,player\n1,Tomás Ferreira", "2023 Apex"))

    assert get_suggestions(client, "player", "ferr tomas") == ["Tomás Ferreira"]


def test_value_in_two_sources_is_listed_once(user, client):
    create_ready_card(user, team="Seattle Mariners")

    assert get_suggestions(client, "team", "mariners") == ["Seattle Mariners"]


def test_empty_query_lists_the_sellers_most_used_values(user, client):
    for parallel in ("Gold", "Silver", "Silver"):
        create_ready_card(user, parallel=parallel)

    assert get_suggestions(client, "parallel", "") == ["Silver", "Gold"]


def test_unreviewed_card_is_not_suggested(user, client):
    create_card(user, player="Mateo Vargos")

    assert get_suggestions(client, "player", "mateo") == []


def test_another_sellers_card_is_not_suggested(client):
    create_ready_card(create_user(), player="Mateo Vargas")

    assert get_suggestions(client, "player", "mateo") == []


@pytest.mark.parametrize("query_text", ["z%s", "z_", "z\0z"])
def test_special_characters_are_not_wildcards(user, client, query_text):
    create_ready_card(user, player="Mateo Vargas")

    assert get_suggestions(client, "player", query_text) == []


def test_suggestions_require_a_session(anonymous_client):
    assert anonymous_client.get("/catalog/suggestions?field=set").status_code == 401
