"""The Account API's privileges and programs."""

from flask import Blueprint

from dev.fake_ebay.context import authenticate_seller, read_json_body
from dev.fake_ebay.wire import Json, format_amount, require

POLICY_PROGRAM = "SELLING_POLICY_MANAGEMENT"

blueprint = Blueprint("account", __name__, url_prefix="/sell/account/v1")


@blueprint.get("/privilege")
def get_privileges() -> Json:
    seller = authenticate_seller("sell.account")
    if not seller.is_registered:
        return {"sellerRegistrationCompleted": False}
    return {
        "sellerRegistrationCompleted": True,
        "sellingLimit": {
            "amount": format_amount(seller.selling_limit_cents),
            "quantity": seller.selling_limit_quantity,
        },
    }


@blueprint.get("/program/get_opted_in_programs")
def get_opted_in_programs() -> Json:
    seller = authenticate_seller("sell.account")
    return {"programs": [{"programType": POLICY_PROGRAM}] if seller.is_opted_in else []}


@blueprint.post("/program/opt_in")
def opt_in_to_program() -> Json:
    seller = authenticate_seller("sell.account")
    program_type = read_json_body().get("programType")
    require(program_type == POLICY_PROGRAM, 20401, "Missing field programType.")
    is_repeated = seller.is_opted_in or seller.has_requested_opt_in
    require(not is_repeated, 25803, "programType already exists.", status=409)
    seller.has_requested_opt_in = True
    seller.is_opted_in = not seller.delays_opt_in
    return {}
