"""The Flask app: one server for the paths of eBay's four hosts."""

import time
from collections import deque
from dataclasses import dataclass

from flask import Flask, Response, request
from flask.typing import ResponseReturnValue

from dev.fake_ebay import storefront
from dev.fake_ebay.api import (
    account,
    finances,
    identity,
    insights,
    inventory,
    marketing,
    media,
    notifications,
    oauth,
    offers,
    orders,
    policies,
)
from dev.fake_ebay.faults import AFTER_COMMIT_FAULTS, Fault, FaultInjector, create_fault_error
from dev.fake_ebay.state import Keyset
from dev.fake_ebay.store import Store
from dev.fake_ebay.wire import EbayError, Json, require

API_BLUEPRINTS = (
    account.blueprint,
    finances.blueprint,
    identity.blueprint,
    insights.blueprint,
    inventory.blueprint,
    marketing.blueprint,
    media.blueprint,
    notifications.blueprint,
    oauth.blueprint,
    offers.blueprint,
    orders.blueprint,
    policies.blueprint,
)
SUBDOMAINS = {"consent": "auth", "finances": "apiz", "identity": "apiz", "media": "apim"}
MAX_RECORDED_CALL_COUNT = 20_000


@dataclass(frozen=True)
class Call:
    operation: str
    path: str
    query: dict[str, str]
    body: Json | None
    status: int
    monotonic_seconds: float


def require_documented_host(blueprint_name: str) -> None:
    """Refuse a request that names one of eBay's hosts, but not the one that serves its path."""
    if request.host.endswith(".ebay.com"):
        is_documented = request.host.partition(".")[0] == SUBDOMAINS.get(blueprint_name, "api")
        require(is_documented, 2002, "Resource not found", status=404)


class FakeEbayApp(Flask):
    def __init__(self, keyset: Keyset, store: Store) -> None:
        super().__init__(__name__)
        self.config.update(KEYSET=keyset, STORE=store, PROPAGATE_EXCEPTIONS=True)
        self.store = store
        for blueprint in API_BLUEPRINTS:
            self.register_blueprint(blueprint)
        self.operations = {
            endpoint: endpoint.partition(".")[2]
            for endpoint in self.view_functions
            if "." in endpoint
        }
        self.register_blueprint(oauth.consent_blueprint)
        self.register_blueprint(storefront.blueprint)
        self.faults = FaultInjector(set(self.operations.values()))
        self.calls: deque[Call] = deque(maxlen=MAX_RECORDED_CALL_COUNT)
        self.register_error_handler(EbayError, lambda error: (error.to_json(), error.status))
        self.after_request(self._record_call)

    def dispatch_request(self) -> ResponseReturnValue:
        operation = self.operations.get(request.endpoint or "")
        if operation is None:
            return self._run_view()
        blueprint_name = str(request.blueprint)
        require_documented_host(blueprint_name)
        time.sleep(self.faults.latency_seconds)
        effect = self.faults.take_effect(operation)
        if isinstance(effect, EbayError):
            raise effect
        if isinstance(effect, Fault) and effect not in AFTER_COMMIT_FAULTS:
            raise create_fault_error(effect, blueprint_name)
        response = self._run_view()
        if isinstance(effect, Fault):
            raise create_fault_error(effect, blueprint_name)
        if effect is not None:
            effect()
        return response

    def _run_view(self) -> Response:
        # Serialising under the lock keeps another request from changing the response's data.
        with self.store.lock if request.method == "GET" else self.store.edit():
            return self.make_response(super().dispatch_request())

    def _record_call(self, response: Response) -> Response:
        if operation := self.operations.get(request.endpoint or ""):
            call = Call(
                operation,
                request.path,
                request.args.to_dict(),
                request.get_json(silent=True),
                response.status_code,
                time.monotonic(),
            )
            with self.store.lock:
                self.calls.append(call)
        return response
