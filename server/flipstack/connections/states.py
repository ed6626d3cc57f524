"""The states of a seller's marketplace connection, and the policies that it needs."""

from enum import StrEnum

from flipstack.marketplace import Policy, PolicyKind


class ConnectionState(StrEnum):
    NOT_CONFIGURED = "not_configured"
    DISCONNECTED = "disconnected"
    NEEDS_RECONNECT = "needs_reconnect"
    REGISTRATION_INCOMPLETE = "registration_incomplete"
    NEEDS_POSTAL_CODE = "needs_postal_code"
    OPT_IN_PENDING = "opt_in_pending"
    SETTING_UP = "setting_up"
    SETUP_FAILED = "setup_failed"
    ENVELOPE_REFUSED = "envelope_refused"
    READY = "ready"


PUBLISHABLE_STATES = {ConnectionState.READY, ConnectionState.ENVELOPE_REFUSED}

STATE_MESSAGES = {
    ConnectionState.NOT_CONFIGURED: (
        "Publishing to eBay isn’t set up on this Flipstack server yet. "
        "You can still scan and price your cards."
    ),
    ConnectionState.DISCONNECTED: "Connect your eBay account to publish your cards.",
    ConnectionState.NEEDS_RECONNECT: (
        "eBay signed Flipstack out. Reconnect to keep publishing and tracking sales."
    ),
    ConnectionState.REGISTRATION_INCOMPLETE: (
        "This eBay account can’t sell yet. Finish seller registration on eBay, "
        "including your identity and payout details, then check again."
    ),
    ConnectionState.NEEDS_POSTAL_CODE: "Add the ZIP code you ship from. eBay needs it to list.",
    ConnectionState.OPT_IN_PENDING: (
        "eBay is turning on business policies for your account, which can take up to a day. "
        "Flipstack will finish setting up by itself."
    ),
    ConnectionState.SETTING_UP: "Setting up your shipping, payment and return policies on eBay.",
    ConnectionState.SETUP_FAILED: "eBay couldn’t finish setting up your account.",
    ConnectionState.ENVELOPE_REFUSED: (
        "eBay didn’t allow envelope shipping on this account. "
        "Ship by ground, or choose one of your own shipping policies."
    ),
    ConnectionState.READY: "You’re ready to publish.",
}


class PolicySlot(StrEnum):
    """The purpose for which listings use a policy."""

    ENVELOPE = "envelope"
    GROUND = "ground"
    PAYMENT = "payment"
    RETURN = "return"


POLICY_KINDS = {
    PolicySlot.ENVELOPE: PolicyKind.FULFILLMENT,
    PolicySlot.GROUND: PolicyKind.FULFILLMENT,
    PolicySlot.PAYMENT: PolicyKind.PAYMENT,
    PolicySlot.RETURN: PolicyKind.RETURN,
}


def get_unusable_reason(slot: PolicySlot, policy: Policy) -> str | None:
    """Return why the seller cannot choose `policy` for `slot`, or None if they can."""
    if slot is PolicySlot.GROUND and policy.offers_envelope:
        return "It offers envelope shipping, which can’t carry graded cards or cards from $20.00."
    if POLICY_KINDS[slot] is PolicyKind.FULFILLMENT and policy.shipping_charge_cents is None:
        return "Flipstack needs a policy with a flat shipping charge."
    return None
