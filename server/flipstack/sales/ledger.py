"""Derives sales from their orders."""

from dataclasses import asdict
from uuid import UUID

from flipstack.accounts.models import User
from flipstack.database import acquire_transaction_lock, db
from flipstack.events import publish_event
from flipstack.sales.allocation import allocate_order
from flipstack.sales.models import Order
from flipstack.sales.queries import describe_sale, get_sale
from flipstack.sales.schemas import SaleDetail
from flipstack.sales.statuses import REVERSED_STATUSES, derive_status, find_pending_costs


def lock_orders(user_id: UUID) -> None:
    """Serialise writes to the user's orders and sales until the transaction ends."""
    acquire_transaction_lock(f"orders:{user_id}")


def recalculate_order(order: Order) -> None:
    """Set every derived field of `order` and its sales. Repeating it changes nothing."""
    snapshot, transactions = order.snapshot, order.transactions
    allocation = allocate_order(snapshot, transactions, order.external_postage_cents or 0)
    sales_by_line = {sale.line_item_id: sale for sale in order.sales}
    unshipped_lines = []
    for line, amounts in zip(snapshot.lines, allocation, strict=True):
        sale = sales_by_line.get(line.line_item_id)
        if sale is None:
            continue
        for name, cents in asdict(amounts).items():
            setattr(sale, name, cents)
        sale.status = derive_status(snapshot, amounts)
        pending_costs = find_pending_costs(
            snapshot,
            line,
            sale.status,
            transactions,
            has_external_postage=order.external_postage_cents is not None,
            transactions_read_at=order.transactions_read_at,
        )
        sale.pending_costs = [cost.value for cost in pending_costs]
        if not (snapshot.is_fulfilled or line.is_fulfilled or sale.status in REVERSED_STATUSES):
            unshipped_lines.append(line)
    order.is_awaiting_shipment = bool(unshipped_lines)
    order.ship_by = min((line.ship_by for line in unshipped_lines if line.ship_by), default=None)


def set_external_postage(user: User, sale_id: UUID, postage_cents: int | None) -> SaleDetail:
    lock_orders(user.id)
    order = get_sale(user, sale_id).order
    order.external_postage_cents = postage_cents
    recalculate_order(order)
    publish_event(user.id, "sales", [sale.id for sale in order.sales])
    db.session.commit()
    return describe_sale(user, sale_id)
