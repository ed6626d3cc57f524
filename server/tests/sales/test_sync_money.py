"""What each of eBay's money movements does to a sale."""

import pytest

from dev.fake_ebay import OtherItem
from dev.fake_ebay.order_simulator import post_transaction
from flipstack.listing_options import ListingFormat
from tests.sales.support import get_only_sale, list_card, sync_and_get_sale, sync_sales


@pytest.fixture
def order(seller, fake_ebay):
    """A $30.00 card with $4.99 shipping, whose fee is $4.64 + $0.40."""
    return fake_ebay.orders.buy(list_card(seller).listing_id)


@pytest.fixture
def promoted_order(seller, fake_ebay):
    card = list_card(seller, promote=True, promote_rate=2.0)
    return fake_ebay.orders.buy(card.listing_id, shipping_cents=0, fee_cents=397)


def select_amounts(sale, *names):
    return tuple(sale[f"{name}Cents"] for name in names)


def test_order_with_fee_label_and_promotion_nets_24_18_once(client, fake_ebay, promoted_order):
    fake_ebay.orders.charge_ad_fees(promoted_order.order_id)
    fake_ebay.orders.buy_label(promoted_order.order_id, 125)

    new_sale_counts = [sync_sales(client)["newSaleCount"] for _ in range(2)]

    sale = get_only_sale(client)
    assert new_sale_counts == [1, 0]
    assert select_amounts(sale, "sale", "fee", "shippingCost", "promoFee") == (3000, 397, 125, 60)
    assert (sale["netCents"], sale["pendingCosts"]) == (2418, [])


def test_buyer_paid_shipping_is_revenue_and_tax_is_not(client, seller, fake_ebay):
    fake_ebay.orders.buy(list_card(seller).listing_id, tax_percent="10")

    sale = sync_and_get_sale(client)

    assert select_amounts(sale, "item", "buyerShipping", "sale") == (3000, 499, 3499)


def test_ad_fee_and_label_are_pending_until_billed(client, promoted_order):
    assert sync_and_get_sale(client)["pendingCosts"] == ["promotion", "shipping"]


def test_late_ad_fee_updates_the_sale(client, fake_ebay, promoted_order):
    sync_sales(client)
    fake_ebay.orders.charge_ad_fees(promoted_order.order_id)

    sale = sync_and_get_sale(client)

    assert (sale["promoFeeCents"], sale["pendingCosts"]) == (60, ["shipping"])


def test_orders_own_fee_stands_in_for_a_late_transaction(client, seller, fake_ebay):
    fake_ebay.orders.buy(list_card(seller).listing_id, delays_sale_transaction=True)

    sale = sync_and_get_sale(client)

    assert (sale["feeCents"], sale["pendingCosts"]) == (504, ["fees", "shipping"])


def test_late_sale_transaction_is_not_counted_twice(client, seller, fake_ebay):
    order = fake_ebay.orders.buy(list_card(seller).listing_id, delays_sale_transaction=True)
    sync_sales(client)
    fake_ebay.orders.post_sale_transaction(order.order_id)

    sale = sync_and_get_sale(client)

    assert (sale["feeCents"], sale["pendingCosts"]) == (504, ["shipping"])


def test_replaced_label_costs_only_the_second_label(client, fake_ebay, order):
    fake_ebay.orders.buy_label(order.order_id, 840)
    fake_ebay.orders.refund_label(order.order_id, 840)
    fake_ebay.orders.buy_label(order.order_id, 693)

    assert sync_and_get_sale(client)["shippingCostCents"] == 693


def test_refunded_label_makes_shipping_pending_again(client, fake_ebay, order):
    fake_ebay.orders.buy_label(order.order_id, 840)
    fake_ebay.orders.refund_label(order.order_id, 840)

    assert sync_and_get_sale(client)["pendingCosts"] == ["shipping"]


def test_partial_refund_reduces_the_sale_and_its_fee(client, fake_ebay, order):
    sync_sales(client)
    fake_ebay.orders.refund(order.order_id, 1000)

    sale = sync_and_get_sale(client)

    assert select_amounts(sale, "refund", "sale", "fee") == (1000, 2499, 504 - 132)
    assert sale["status"] == "partially_refunded"


def test_full_refund_leaves_the_per_order_fee_and_label(client, fake_ebay, order):
    fake_ebay.orders.buy_label(order.order_id, 693)
    fake_ebay.orders.refund(order.order_id)

    sale = sync_and_get_sale(client)

    assert select_amounts(sale, "sale", "fee", "net") == (0, 40, -733)
    assert sale["status"] == "refunded"


def test_refund_credits_the_ad_fee(client, fake_ebay, promoted_order):
    fake_ebay.orders.charge_ad_fees(promoted_order.order_id)
    fake_ebay.orders.refund(promoted_order.order_id, 1500)

    assert sync_and_get_sale(client)["promoFeeCents"] == 30


def test_cancelled_order_has_no_revenue_and_nothing_pending(client, fake_ebay, order):
    sync_sales(client)
    fake_ebay.orders.cancel(order.order_id)

    sale = sync_and_get_sale(client)

    assert (sale["status"], sale["saleCents"], sale["pendingCosts"]) == ("cancelled", 0, [])


def test_lost_dispute_reduces_the_sale(client, fake_ebay, order):
    fake_ebay.orders.open_dispute(order.order_id, 2995)

    sale = sync_and_get_sale(client)

    assert (sale["status"], sale["disputeCents"], sale["netCents"]) == ("disputed", 2995, 0)


def test_won_dispute_restores_the_sale(client, fake_ebay, order):
    fake_ebay.orders.open_dispute(order.order_id, 2995)
    sync_sales(client)
    fake_ebay.orders.win_dispute(order.order_id, 2995)

    sale = sync_and_get_sale(client)

    assert (sale["status"], sale["saleCents"]) == ("paid", 3499)


def test_store_subscription_is_no_sales_fee(client, fake_ebay, order):
    fake_ebay.orders.charge_subscription(order.username, 2195)

    assert sync_and_get_sale(client)["feeCents"] == 504


def test_won_auction_sells_for_its_final_bid(client, seller, fake_ebay):
    listing_id = list_card(seller, format=ListingFormat.AUCTION).listing_id
    fake_ebay.place_bid(listing_id, 4200)
    fake_ebay.end_auction(listing_id)
    fake_ebay.orders.buy(listing_id)

    assert sync_and_get_sale(client)["itemCents"] == 4200


def test_bundles_sales_sum_to_ebays_transactions(client, seller, fake_ebay):
    cards = [list_card(seller, price_cents=cents, promote=True) for cents in (333, 777, 2999)]
    order = fake_ebay.orders.buy(*(card.listing_id for card in cards), tax_percent="8.875")
    fake_ebay.orders.charge_ad_fees(order.order_id)
    fake_ebay.orders.buy_label(order.order_id, 701)
    fake_ebay.orders.refund(order.order_id, 101, line_index=1)

    sync_sales(client)

    net_cents = [sale["netCents"] for sale in client.get("/sales").json["sales"]]
    transactions = fake_ebay.state.get_order_transactions(order)
    assert len(net_cents) == 3
    assert sum(net_cents) == sum(transaction.signed_cents for transaction in transactions)


def test_mixed_order_counts_only_our_share(client, seller, fake_ebay):
    order = fake_ebay.orders.buy(
        list_card(seller).listing_id, other_items=[OtherItem("Binder", 9000)], shipping_cents=0
    )
    fake_ebay.orders.buy_label(order.order_id, 800)

    sale = sync_and_get_sale(client)

    assert select_amounts(sale, "sale", "fee", "shippingCost") == (3000, 398 + 40, 200)
    assert sale["order"]["otherItemCount"] == 1


def test_refund_of_another_item_leaves_our_sale_whole(client, seller, fake_ebay):
    order = fake_ebay.orders.buy(list_card(seller).listing_id, other_items=[OtherItem("Box", 900)])
    fake_ebay.orders.refund(order.order_id, 900, line_index=1)

    sale = sync_and_get_sale(client)

    assert (sale["status"], sale["saleCents"], sale["feeCents"]) == ("paid", 3499, 504)


def test_postage_bought_elsewhere_survives_a_sync(client, fake_ebay, order):
    sale_id = sync_and_get_sale(client)["id"]
    client.put(f"/sales/{sale_id}/postage", json={"postageCents": 550})
    fake_ebay.orders.mark_shipped(order.order_id)

    sale = sync_and_get_sale(client)

    assert (sale["netCents"], sale["pendingCosts"]) == (3499 - 504 - 550, [])


def test_postage_is_split_across_the_order(client, seller, fake_ebay):
    listing_ids = [list_card(seller).listing_id for _ in range(2)]
    fake_ebay.orders.buy(*listing_ids, shipping_cents=0)
    sync_sales(client)
    sale_id = client.get("/sales").json["sales"][0]["id"]

    client.put(f"/sales/{sale_id}/postage", json={"postageCents": 111})

    sales = client.get("/sales").json["sales"]
    assert sorted(sale["shippingCostCents"] for sale in sales) == [55, 56]


@pytest.mark.parametrize(("postage_cents", "expected_costs"), [(0, []), (None, ["shipping"])])
def test_zero_postage_is_an_answer_and_null_is_not(client, order, postage_cents, expected_costs):
    sale_id = sync_and_get_sale(client)["id"]

    response = client.put(f"/sales/{sale_id}/postage", json={"postageCents": postage_cents})

    assert response.json["pendingCosts"] == expected_costs


def test_negative_postage_is_refused(client, order):
    sale_id = sync_and_get_sale(client)["id"]

    assert client.put(f"/sales/{sale_id}/postage", json={"postageCents": -1}).status_code == 422


@pytest.mark.parametrize(
    ("transaction_type", "signed_cents"), [("LOAN_REPAYMENT", -300), ("TRANSFER", 2000)]
)
def test_funding_that_names_an_order_is_not_revenue(
    client, seller, fake_ebay, transaction_type, signed_cents
):
    order = fake_ebay.orders.buy(list_card(seller).listing_id, shipping_cents=0)
    post_transaction(fake_ebay.state, order, transaction_type, signed_cents, {})

    assert sync_and_get_sale(client)["saleCents"] == 3000
