from pydantic import ConfigDict, Field

from flipstack.api import ApiModel
from flipstack.connections.states import ConnectionState, PolicySlot


class PolicyInUse(ApiModel):
    slot: PolicySlot
    policy_id: str
    name: str
    is_seller_choice: bool = Field(
        description="The seller's own policy, which ignores the charges and handling time in /me."
    )
    shipping_charge_cents: int | None = Field(description="What a buyer pays on new listings.")
    handling_days: int | None


class ConnectionResponse(ApiModel):
    model_config = ConfigDict(title="MarketplaceConnection")

    state: ConnectionState
    can_publish: bool
    message: str = Field(description="Explains `state` to the seller.")
    detail: str | None = Field(
        default=None, description="eBay's reason, for `setup_failed` and `envelope_refused`."
    )
    username: str | None = None
    policies: list[PolicyInUse] = Field(default_factory=list)


class AuthorizationResponse(ApiModel):
    authorization_url: str = Field(description="The consent page, for the system browser.")
    state: str
    return_url: str = Field(
        description="Opened afterwards with `state`, and either `code` or `error`."
    )


class AuthorizationResult(ApiModel):
    code: str = Field(min_length=1, max_length=2048)
    state: str = Field(min_length=1, max_length=128)


class CallbackQuery(ApiModel):
    code: str = Field(default="", max_length=2048)
    state: str = Field(default="", max_length=128)
    error: str = Field(default="", max_length=128)


class PolicyOption(ApiModel):
    policy_id: str
    name: str
    shipping_charge_cents: int | None
    handling_days: int | None
    unusable_reason: str | None
    note: str | None


class PolicyOptionsResponse(ApiModel):
    options: list[PolicyOption]


class PolicySlotPath(ApiModel):
    slot: PolicySlot


class PolicyChoice(ApiModel):
    policy_id: str | None = Field(max_length=64, description="Null returns to Flipstack's policy.")
