from flask import Response

from flipstack.accounts.sessions import get_current_user
from flipstack.api import create_blueprint, to_response
from flipstack.sales import dashboard, export, ledger, queries, schemas, sync

blueprint = create_blueprint("sales")

CSV_RESPONSE = {"content": {"text/csv": {"schema": {"type": "string"}}}}


@blueprint.post("/sales/sync", responses={200: schemas.SyncResult})
def sync_sales() -> Response:
    """Read new orders and costs now. Without a connected account it does nothing."""
    return to_response(sync.sync_on_request(get_current_user()))


@blueprint.get("/sales", responses={200: schemas.SalePage})
def list_sales(query: schemas.SaleListQuery) -> Response:
    """List sales, newest first."""
    return to_response(queries.list_sales(get_current_user(), query))


@blueprint.get("/sales/to-ship", responses={200: schemas.OrdersToShip})
def list_orders_to_ship() -> Response:
    return to_response(queries.list_orders_to_ship(get_current_user()))


@blueprint.get("/sales/export/summary", responses={200: schemas.ExportSummary})
def get_export_summary(query: schemas.ExportQuery) -> Response:
    """Count and total what the export of the same range would hold."""
    return to_response(export.summarize_export(get_current_user(), query))


@blueprint.get("/sales/export", responses={200: CSV_RESPONSE})
def export_sales(query: schemas.ExportQuery) -> Response:
    """Stream the range as CSV. Excel needs its byte order mark, which `fetch`'s text() drops."""
    response = Response(export.stream_csv(get_current_user(), query), mimetype="text/csv")
    response.headers.set(
        "Content-Disposition", "attachment", filename=export.build_file_name(query)
    )
    return response


@blueprint.get("/sales/<uuid:saleId>", responses={200: schemas.SaleDetail})
def get_sale(path: schemas.SalePath) -> Response:
    return to_response(queries.describe_sale(get_current_user(), path.sale_id))


@blueprint.put("/sales/<uuid:saleId>/postage", responses={200: schemas.SaleDetail})
def set_sale_postage(path: schemas.SalePath, body: schemas.PostageUpdate) -> Response:
    """Record postage bought outside the marketplace for the sale's order."""
    sale = ledger.set_external_postage(get_current_user(), path.sale_id, body.postage_cents)
    return to_response(sale)


@blueprint.get("/dashboard", responses={200: schemas.Dashboard})
def get_dashboard(query: schemas.DashboardQuery) -> Response:
    return to_response(dashboard.build_dashboard(get_current_user(), query))
