from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field

from flipstack.accounts.schemas import GradingCostCents, TimeZoneName
from flipstack.api import ApiModel
from flipstack.listing_options import ENVELOPE_CAP_CENTS, ListingFormat, PromoteRate

ShippingChargeCents = Annotated[int, Field(ge=0, le=10_000)]


class PolicyIds(ApiModel):
    fulfillment_envelope: str | None = Field(validation_alias="envelope_policy_id")
    fulfillment_ground: str | None = Field(validation_alias="ground_policy_id")
    payment: str | None = Field(validation_alias="payment_policy_id")
    returns: str | None = Field(validation_alias="return_policy_id", serialization_alias="return")


class UserAttributes(ApiModel):
    id: UUID
    email: str
    created_at: datetime
    time_zone: str
    postal_code: str | None
    envelope_threshold_cents: int
    envelope_charge_cents: int
    ground_charge_cents: int
    additional_card_charge_cents: int
    handling_days: int
    default_format: ListingFormat
    default_promote_rate: float
    grading_fee_cents: int
    grading_shipping_cents: int
    marketplace_connected: bool


class UserResponse(UserAttributes):
    model_config = ConfigDict(title="User")

    policy_ids: PolicyIds


class UserUpdate(ApiModel):
    """An omitted field is unchanged."""

    time_zone: TimeZoneName = "UTC"
    postal_code: str = Field(default="", pattern=r"^[0-9]{5}(-[0-9]{4})?$")
    envelope_threshold_cents: int = Field(default=0, ge=0, le=ENVELOPE_CAP_CENTS)
    envelope_charge_cents: ShippingChargeCents = 0
    ground_charge_cents: ShippingChargeCents = 0
    additional_card_charge_cents: ShippingChargeCents = 0
    handling_days: int = Field(default=1, ge=1, le=5)
    default_format: ListingFormat = ListingFormat.FIXED
    default_promote_rate: PromoteRate = 4.0
    grading_fee_cents: GradingCostCents = 0
    grading_shipping_cents: GradingCostCents = 0
