"""The implementations that an entry point hands to the application."""

from __future__ import annotations

from dataclasses import dataclass
from typing import TYPE_CHECKING, cast

from flask import current_app

if TYPE_CHECKING:
    from flipstack.accounts.mail import Mailer
    from flipstack.identification.interfaces import Identifier
    from flipstack.marketplace.interface import Marketplace
    from flipstack.pricing.interfaces import CompsSource


@dataclass(frozen=True)
class ExternalServices:
    """`comps_source` and `marketplace` are None when the operator has not configured them."""

    identifier: Identifier
    comps_source: CompsSource | None
    marketplace: Marketplace | None
    mailer: Mailer


def get_external_services() -> ExternalServices:
    return cast(ExternalServices, current_app.extensions["external_services"])
