from hypothesis import given
from hypothesis import strategies as st

from flipstack.pricing.duplicates import pair_duplicates
from flipstack.pricing.stored_sales import omit_indexes
from tests.pricing.support import TITLE, build_listing

listing_lists = st.lists(
    st.builds(
        build_listing,
        st.sampled_from([1000, 1100]),
        age_days=st.integers(1, 2),
        item_id=st.sampled_from([None, "1", "2", "3"]),
    ),
    max_size=8,
)


def test_case_and_punctuation_do_not_distinguish_sales():
    uppercase_listing = build_listing(1000, title=f"{TITLE.upper()}!!")

    assert pair_duplicates([build_listing(1000)], [uppercase_listing]) == {0: 0}


def test_accents_do_not_distinguish_sales():
    accented_listing = build_listing(1000, title=TITLE.replace("Mateo", "Matéo"))

    assert pair_duplicates([build_listing(1000)], [accented_listing]) == {0: 0}


def test_different_item_ids_are_different_sales():
    first, second = build_listing(1000, item_id="1"), build_listing(1000, item_id="2")

    assert pair_duplicates([first], [second]) == {}


def test_one_listing_sold_on_two_days_is_two_sales():
    first, second = (build_listing(1000, item_id="1", age_days=age) for age in (3, 4))

    assert pair_duplicates([first], [second]) == {}


def test_one_known_sale_absorbs_only_one_of_two_equal_rows():
    sale = build_listing(1000)

    assert len(pair_duplicates([sale], [sale, sale])) == 1


def test_exact_date_is_paired_before_adjacent_date():
    incoming = [build_listing(1000, age_days=4), build_listing(1000, age_days=5)]

    assert pair_duplicates([build_listing(1000, age_days=5)], incoming, tolerance_days=1) == {1: 0}


@given(listing_lists, listing_lists)
def test_repeating_an_import_adds_nothing(stored, incoming):
    added = omit_indexes(incoming, set(pair_duplicates(stored, incoming)))

    assert len(pair_duplicates(stored + added, incoming)) == len(incoming)
