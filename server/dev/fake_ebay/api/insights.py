"""The Marketplace Insights API's search of sold items."""

from datetime import datetime, timedelta

from flask import Blueprint, request

from dev.fake_ebay.context import (
    BASE_SCOPE,
    authenticate_token,
    get_state,
    paginate,
    require_marketplace_header,
)
from dev.fake_ebay.state import get_current_time
from dev.fake_ebay.wire import Json, require

HISTORY_DURATION = timedelta(days=90)

blueprint = Blueprint("insights", __name__, url_prefix="/buy/marketplace_insights/v1_beta")


@blueprint.get("/item_sales/search")
def search_item_sales() -> Json:
    authenticate_token(f"{BASE_SCOPE}/buy.marketplace.insights")
    state = get_state()
    require(state.allows_insights, 100017, "Insufficient permissions to use this API.")
    require_marketplace_header(100020)
    require(request.args.get("category_ids"), 100018, "This query requires at least one category.")
    # In this API, a comma means AND and a space means OR.
    keyword_groups = [group.split() for group in request.args.get("q", "").casefold().split(",")]
    earliest_time = get_current_time() - HISTORY_DURATION
    matches = [
        sale
        for sale in state.item_sales
        if datetime.fromisoformat(sale["lastSoldDate"]) >= earliest_time
        and all(
            any(keyword in sale["title"].casefold() for keyword in keywords)
            for keywords in filter(None, keyword_groups)
        )
    ]
    page, paging = paginate(matches, default_limit=50, max_limit=200, error_id=100003)
    return {**paging, "itemSales": page} if page else paging
