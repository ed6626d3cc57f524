from dataclasses import replace

import pytest

from flipstack.cards.attributes import Sport
from flipstack.cards.states import MIN_CONFIDENCE
from flipstack.identification.catalog.checklists import Checklist, ChecklistCard, Release
from flipstack.identification.catalog.importing import import_checklists
from flipstack.identification.catalog.lookup import apply_catalog
from flipstack.identification.interfaces import Identification, Reading

READ_CARD = Identification(
    player=Reading("Mateo Vargas", 0.9),
    year=Reading(2023, 0.9),
    set_name=Reading("Apex Chrome", 0.9),
    card_number=Reading("27", 0.9),
    parallel=Reading(None, 0.8),
    sport=Reading(Sport.BASEBALL, 0.9),
)


@pytest.fixture(autouse=True)
def catalog(app):
    cards = [ChecklistCard("27", "Mateo Vargas", "Harbor City Pilots", is_rookie=True)]
    parallels = {"Refractor": None, "Teal Wave": 175}
    release = Release(2023, "Apex Chrome", Sport.BASEBALL)
    import_checklists([Checklist(release, True, cards, parallels)])


def correct(**readings):
    return apply_catalog(replace(READ_CARD, **readings))


def test_misread_name_is_corrected():
    assert correct(player=Reading("Mateo Varqas", 0.45)).player.value == "Mateo Vargas"


def test_unread_number_is_completed():
    result = correct(card_number=Reading())

    assert (result.card_number.value, result.confidence >= MIN_CONFIDENCE) == ("27", True)


def test_uncertain_year_takes_the_alternative_in_the_catalog():
    assert correct(year=Reading(2024, 0.5, (2023, 2025))).year.value == 2023


def test_team_and_rookie_mark_are_completed():
    result = correct()

    assert (result.team.value, result.is_rookie.value) == ("Harbor City Pilots", True)


def test_print_run_names_the_parallel():
    result = correct(parallel=Reading("Aqua", 0.45), print_run=Reading(175, 0.99))

    assert result.parallel.value == "Teal Wave"


def test_confident_number_outranks_the_catalog():
    assert correct(card_number=Reading("72", 0.9)).card_number == Reading("72", 0.9)


def test_uncertain_number_gains_the_catalogs_as_an_alternative():
    assert correct(card_number=Reading("21", 0.45)).card_number == Reading("21", 0.45, ("27",))


def test_another_sports_checklist_is_ignored():
    assert correct(player=Reading(), sport=Reading(Sport.HOCKEY, 0.9)).player.value is None


def test_uncertain_set_stays_uncertain_when_the_catalog_agrees():
    set_name = correct(set_name=Reading("Apex", 0.5, ("Apex Chrome",))).set_name

    assert set_name == Reading("Apex Chrome", 0.5, ("Apex",))


def test_print_run_that_contradicts_the_colour_needs_review():
    result = correct(parallel=Reading("Red Refractor", 0.45), print_run=Reading(175, 0.99))

    assert result.parallel.confidence < MIN_CONFIDENCE


def test_print_run_that_agrees_with_the_colour_is_confident():
    result = correct(parallel=Reading("Teal Refractor", 0.45), print_run=Reading(175, 0.99))

    assert result.parallel.confidence >= MIN_CONFIDENCE


def test_checklist_of_one_series_matches_the_set():
    release = Release(2023, "Apex Series 2", Sport.BASEBALL)
    import_checklists([Checklist(release, True, [ChecklistCard("427", "Mateo Vargas")])])

    result = correct(set_name=Reading("Apex", 0.8), card_number=Reading("427", 0.45))

    assert (result.set_name.value, result.confidence >= MIN_CONFIDENCE) == ("Apex", True)
