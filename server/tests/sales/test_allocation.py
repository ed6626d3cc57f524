from fractions import Fraction

from hypothesis import given
from hypothesis import strategies as st

from flipstack.marketplace import LineFee, PaymentStatus, TransactionKind
from flipstack.sales.allocation import allocate_order, split_cents
from tests.sales.factories import build_line, build_order, build_transaction

cents = st.integers(0, 500_000)
signed_cents = st.integers(-500_000, 500_000)
weight_lists = st.lists(cents, min_size=1, max_size=8)
# Number 9 is on no order.
line_numbers = st.sampled_from([0, 1, 2, 9])


@st.composite
def draw_orders(draw):
    lines = [
        build_line(
            number,
            item_cents=draw(cents),
            shipping_cents=draw(cents),
            refund_cents=draw(cents),
            is_promoted=draw(st.booleans()),
        )
        for number in range(draw(st.integers(1, 5)))
    ]
    return build_order(*lines, shipping_cents=draw(cents), fee_cents=draw(st.none() | cents))


def draw_transactions(kinds):
    line_fees = st.builds(LineFee, line_numbers.map("line-{}".format), signed_cents)
    return st.builds(
        build_transaction,
        kinds,
        signed_cents,
        fee_cents=signed_cents,
        line_fees=st.lists(line_fees, max_size=3).map(tuple),
        listing_id=st.none() | line_numbers.map("listing-{}".format),
    )


def calculate_net_cents(amounts):
    revenue_cents = amounts.item_cents + amounts.buyer_shipping_cents + amounts.adjustment_cents
    reversed_cents = amounts.refund_cents + amounts.dispute_cents
    fee_cents = amounts.fee_cents + amounts.promo_fee_cents
    shipping_cents = amounts.label_cents + amounts.external_postage_cents
    return revenue_cents - reversed_cents - fee_cents - shipping_cents


@given(signed_cents, weight_lists)
def test_shares_sum_to_the_total(total_cents, weights):
    assert sum(split_cents(total_cents, weights)) == total_cents


@given(signed_cents, weight_lists.filter(any))
def test_each_share_is_within_a_cent_of_its_proportion(total_cents, weights):
    for share, weight in zip(split_cents(total_cents, weights), weights, strict=True):
        assert abs(share - Fraction(total_cents * weight, sum(weights))) < 1


@given(draw_orders(), cents, cents)
def test_order_level_amounts_sum_to_their_order(order, label_cents, postage_cents):
    label = build_transaction(TransactionKind.SHIPPING_LABEL, -label_cents)

    allocation = allocate_order(order, [label], postage_cents)

    assert sum(line.buyer_shipping_cents for line in allocation) == order.shipping_cents
    assert sum(line.fee_cents for line in allocation) == (order.fee_cents or 0)
    assert sum(line.label_cents for line in allocation) == label_cents
    assert sum(line.external_postage_cents for line in allocation) == postage_cents


@given(
    draw_orders(),
    draw_transactions(st.just(TransactionKind.SALE)),
    st.lists(draw_transactions(st.sampled_from(TransactionKind)), max_size=8),
    cents,
)
def test_net_is_the_signed_transactions_less_external_postage(
    order, payment, later_transactions, postage_cents
):
    transactions = [payment, *later_transactions]

    allocation = allocate_order(order, transactions, postage_cents)

    expected_cents = sum(entry.amount_cents for entry in transactions) - postage_cents
    assert sum(map(calculate_net_cents, allocation)) == expected_cents


def test_fee_that_names_a_line_stays_with_it():
    order = build_order(build_line(1), build_line(2))
    line_fees = (LineFee("line-1", 440), LineFee("line-2", 400))
    payment = build_transaction(TransactionKind.SALE, 5160, fee_cents=840, line_fees=line_fees)

    assert [line.fee_cents for line in allocate_order(order, [payment], 0)] == [440, 400]


def test_separately_billed_fee_goes_to_its_listing():
    order = build_order(build_line(1), build_line(2))
    charge = build_transaction(TransactionKind.OTHER_FEE, -397, listing_id="listing-2")

    assert [line.fee_cents for line in allocate_order(order, [charge], 0)] == [0, 397]


def test_ad_fee_without_a_listing_goes_to_the_promoted_line():
    order = build_order(build_line(1), build_line(2, is_promoted=True))
    ad_fee = build_transaction(TransactionKind.PROMOTION_FEE, -60)

    assert [line.promo_fee_cents for line in allocate_order(order, [ad_fee], 0)] == [0, 60]


def test_refund_counts_before_its_transaction_arrives():
    order = build_order(
        build_line(refund_cents=868), payment_status=PaymentStatus.PARTIALLY_REFUNDED
    )

    assert allocate_order(order, [], 0)[0].refund_cents == 868
