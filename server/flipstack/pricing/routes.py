from flask import Response

from flipstack.accounts.sessions import get_current_user
from flipstack.api import create_blueprint, create_empty_response, to_response
from flipstack.body_limits import accept_upload
from flipstack.pricing import sale_imports, schemas, service

blueprint = create_blueprint("pricing")


@blueprint.get("/comps", responses={200: schemas.CardComps})
def get_comps(query: schemas.CardQuery) -> Response:
    """Read the card's counted, older and left-out sales, with each grade's statistics."""
    return to_response(service.get_comps(get_current_user(), query.card_id))


@blueprint.put("/comps/<uuid:saleId>/choice", responses={200: schemas.CardComps})
def save_comp_choice(path: schemas.SalePath, body: schemas.CompChoiceUpdate) -> Response:
    """Count or drop one sale, for each of the seller's copies of the card."""
    return to_response(service.save_comp_choice(get_current_user(), path.sale_id, body))


@blueprint.delete("/comps/<uuid:saleId>", responses={204: None})
def delete_added_sale(path: schemas.SalePath) -> Response:
    """Delete a sale that the seller pasted, imported or typed."""
    sale_imports.delete_added_sale(get_current_user(), path.sale_id)
    return create_empty_response()


@blueprint.get("/grade-comparison", responses={200: schemas.GradeComparison})
def get_grade_comparison(query: schemas.GradeComparisonQuery) -> Response:
    return to_response(service.get_grade_comparison(get_current_user(), query))


@blueprint.get("/net-estimate", responses={200: schemas.NetEstimateResponse})
def get_net_estimate(query: schemas.NetEstimateQuery) -> Response:
    """Estimate what the seller keeps from a sale on these terms."""
    return to_response(service.get_net_estimate(get_current_user(), query))


@blueprint.post("/bulk-prices", responses={200: schemas.BulkPrices})
def calculate_bulk_prices(body: schemas.BulkPriceRequest) -> Response:
    """Calculate the price that a rule gives each card. No card changes."""
    return to_response(service.calculate_bulk_prices(get_current_user(), body))


@blueprint.post("/sale-imports/preview", responses={200: schemas.SaleImportPreview})
@accept_upload
def preview_sale_import(body: schemas.SaleImportRequest) -> Response:
    """Read sales, and report what saving them would add and skip. Nothing is stored."""
    return to_response(sale_imports.preview_import(get_current_user(), body))


@blueprint.post("/sale-imports", responses={200: schemas.SaleImportResult})
@accept_upload
def save_sale_import(body: schemas.SaleImportRequest) -> Response:
    """Store the sales that the seller does not have yet, and queue their cards for repricing."""
    return to_response(sale_imports.save_import(get_current_user(), body))


@blueprint.get("/sale-imports", responses={200: schemas.SaleImportPage})
def list_sale_imports(query: schemas.SaleImportListQuery) -> Response:
    return to_response(sale_imports.list_imports(get_current_user(), query))


@blueprint.delete("/sale-imports/<uuid:importId>", responses={204: None})
def delete_sale_import(path: schemas.SaleImportPath) -> Response:
    sale_imports.delete_import(get_current_user(), path.import_id)
    return create_empty_response()
