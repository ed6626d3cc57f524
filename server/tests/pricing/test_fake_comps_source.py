import pytest

from dev.demo.cards import load_sample_cards
from dev.fake_comps_source import FakeCompsSource
from tests.factories import create_card
from tests.pricing.support import get_comps

SAMPLES_WITHOUT_SALES = {"derek-sato", "isaiah-penrose"}


@pytest.fixture
def comps_source():
    return FakeCompsSource()


@pytest.mark.parametrize("sample", load_sample_cards(), ids=lambda sample: sample.id)
def test_sample_card_is_priced_at_its_typical_price(client, user, sample):
    identity_fields = {"player", "year", "set_name", "card_number", "sport", "print_run"}
    attributes = sample.model_dump(by_alias=False, include=identity_fields)
    card = create_card(user, parallel=sample.parallel or "", **attributes)

    get_comps(client, card)

    has_sales = sample.id not in SAMPLES_WITHOUT_SALES
    assert card.median_cents == (sample.typical_price_cents if has_sales else None)


def test_unknown_card_gets_counted_older_and_left_out_sales(client, user):
    card = create_card(user, player="Pat Example", set_name="Topps Chrome", year=2020)

    comps = get_comps(client, card)

    assert [len(comps[key]) for key in ("comps", "olderComps", "excludedSales")] == [27, 3, 5]
