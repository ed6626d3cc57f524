"""Reads sales and orders for the API."""

from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.orm import joinedload, selectinload

from flipstack.accounts.models import User
from flipstack.cards.image_urls import build_thumbnail_url
from flipstack.cards.models import Batch, Card
from flipstack.connections.models import MarketplaceConnection
from flipstack.database import db
from flipstack.errors import NotFoundError
from flipstack.pagination import Ordering, fetch_page
from flipstack.sales import schemas
from flipstack.sales.models import Order, Sale
from flipstack.sales.periods import get_day_start
from flipstack.sales.statuses import REVERSED_STATUSES, PendingCost

MAX_ORDERS_TO_SHIP = 200
_NEWEST_FIRST = Ordering(Sale.sold_at, Sale.id, is_descending=True)


def build_range_filters(
    user: User, start_date: date | None, end_date: date | None
) -> list[ColumnElement[bool]]:
    """Select the user's sales from `start_date` through `end_date`, in their time zone."""
    time_zone = ZoneInfo(user.time_zone)
    filters = [Sale.user_id == user.id]
    if start_date is not None:
        filters.append(Sale.sold_at >= get_day_start(start_date, time_zone))
    if end_date is not None:
        filters.append(Sale.sold_at < get_day_start(end_date + timedelta(days=1), time_zone))
    return filters


def _summarize_sale(user: User, sale: Sale) -> schemas.SaleSummary:
    card = sale.card
    return schemas.SaleSummary(
        id=sale.id,
        card_id=sale.card_id,
        order_id=sale.order.marketplace_order_id,
        title=sale.title,
        player=card.player if card else None,
        thumbnail_url=build_thumbnail_url(card.front_image_key) if card else None,
        sold_at=sale.sold_at,
        sold_on=sale.sold_at.astimezone(ZoneInfo(user.time_zone)).date(),
        status=sale.status,
        pending_costs=[PendingCost(cost) for cost in sale.pending_costs],
        item_cents=sale.item_cents,
        sale_cents=sale.sale_cents,
        fee_cents=sale.fee_cents,
        shipping_cost_cents=sale.shipping_cost_cents,
        promo_fee_cents=sale.promo_fee_cents,
        net_cents=sale.net_cents,
    )


def _describe_order(order: Order) -> schemas.SaleOrder:
    snapshot = order.snapshot
    return schemas.SaleOrder(
        card_count=len(order.sales),
        other_item_count=len(snapshot.lines) - len(order.sales),
        is_awaiting_shipment=order.is_awaiting_shipment,
        ship_by=order.ship_by,
        shipping_method=snapshot.shipping_service,
        label_url=snapshot.label_url,
        external_postage_cents=order.external_postage_cents,
    )


def list_sales(user: User, query: schemas.SaleListQuery) -> schemas.SalePage:
    statement = (
        select(Sale)
        .where(*build_range_filters(user, query.start_date, query.end_date))
        .options(
            joinedload(Sale.card).load_only(Card.player, Card.front_image_key),
            joinedload(Sale.order, innerjoin=True).load_only(Order.marketplace_order_id),
        )
    )
    if query.card_id is not None:
        statement = statement.where(Sale.card_id == query.card_id)
    if query.is_pending is not None:
        statement = statement.where(Sale.is_pending if query.is_pending else ~Sale.is_pending)
    sales, next_cursor = fetch_page(statement, _NEWEST_FIRST, query.cursor, query.limit)
    return schemas.SalePage(
        sales=[_summarize_sale(user, sale) for sale in sales], next_cursor=next_cursor
    )


def get_sale(user: User, sale_id: UUID) -> Sale:
    sale = db.session.scalar(select(Sale).where(Sale.id == sale_id, Sale.user_id == user.id))
    if sale is None:
        raise NotFoundError("sale")
    return sale


def describe_sale(user: User, sale_id: UUID) -> schemas.SaleDetail:
    sale = get_sale(user, sale_id)
    return schemas.SaleDetail(
        **dict(_summarize_sale(user, sale)),
        buyer_shipping_cents=sale.buyer_shipping_cents,
        refund_cents=sale.refund_cents,
        dispute_cents=sale.dispute_cents,
        adjustment_cents=sale.adjustment_cents,
        label_cents=sale.label_cents,
        external_postage_cents=sale.external_postage_cents,
        order=_describe_order(sale.order),
    )


def _build_to_ship_filters(user: User) -> list[ColumnElement[bool]]:
    # Nothing could ever clear the order of an account that is no longer connected.
    is_account_connected = exists().where(
        MarketplaceConnection.user_id == user.id,
        MarketplaceConnection.account_id == Order.account_id,
    )
    return [Order.user_id == user.id, Order.is_awaiting_shipment.expression, is_account_connected]


def count_orders_to_ship(user: User) -> int:
    statement = select(func.count()).select_from(Order).where(*_build_to_ship_filters(user))
    return db.session.execute(statement).scalar_one()


def _describe_card_to_ship(sale: Sale, storage_labels: dict[UUID, str]) -> schemas.CardToShip:
    card = sale.card
    return schemas.CardToShip(
        sale_id=sale.id,
        card_id=sale.card_id,
        title=sale.title,
        player=card.player if card else None,
        thumbnail_url=build_thumbnail_url(card.front_image_key) if card else None,
        storage_label=storage_labels[card.batch_id] if card else None,
        scan_index=card.scan_index if card else None,
    )


def list_orders_to_ship(user: User) -> schemas.OrdersToShip:
    orders = db.session.scalars(
        select(Order)
        .where(*_build_to_ship_filters(user))
        .order_by(Order.ship_by, Order.marketplace_order_id)
        .limit(MAX_ORDERS_TO_SHIP)
        .options(selectinload(Order.sales).joinedload(Sale.card))
    ).all()
    batch_ids = {sale.card.batch_id for order in orders for sale in order.sales if sale.card}
    batches = db.session.scalars(select(Batch).where(Batch.id.in_(batch_ids)))
    storage_labels = {batch.id: batch.storage_label for batch in batches}
    return schemas.OrdersToShip(
        orders=[
            schemas.OrderToShip(
                **dict(_describe_order(order)),
                order_id=order.marketplace_order_id,
                sold_at=order.sales[0].sold_at,
                cards=[
                    _describe_card_to_ship(sale, storage_labels)
                    for sale in order.sales
                    if sale.status not in REVERSED_STATUSES
                ],
            )
            for order in orders
        ],
        order_count=count_orders_to_ship(user),
    )
