"""Latency and fault injection. An operation is a view's name, such as "publish_offer"."""

import random
import threading
from collections.abc import Callable, Collection
from dataclasses import dataclass
from enum import Enum, auto

from dev.fake_ebay.wire import EbayError


class Fault(Enum):
    RATE_LIMIT = auto()
    ERROR_BEFORE_COMMIT = auto()
    ERROR_AFTER_COMMIT = auto()
    # A 504 over a socket; the in-process transport raises httpx.ReadTimeout instead.
    TIMEOUT_BEFORE_COMMIT = auto()
    TIMEOUT_AFTER_COMMIT = auto()
    # Error 25604, which eBay returns while a new inventory item replicates.
    AVAILABILITY_NOT_FOUND = auto()


AFTER_COMMIT_FAULTS = (Fault.ERROR_AFTER_COMMIT, Fault.TIMEOUT_AFTER_COMMIT)
OFFER_WRITE_OPERATIONS = ("create_offer", "update_offer", "publish_offer")
SYSTEM_ERROR_IDS = {
    "account": 20500,
    "policies": 20500,
    "identity": 140000,
    "media": 190000,
    "marketing": 35001,
    "orders": 30500,
    "finances": 135000,
    "insights": 100000,
    "notifications": 195000,
}
TIMEOUT_STATUS = 504

Callback = Callable[[], object]
Effect = Fault | EbayError | Callback


def create_fault_error(fault: Fault, blueprint_name: str) -> EbayError:
    match fault:
        case Fault.RATE_LIMIT:
            return EbayError(429, 2001, "The request limit has been reached for the resource.")
        case Fault.AVAILABILITY_NOT_FOUND:
            return EbayError(400, 25604, "Input error. Availability not found.")
        case Fault.TIMEOUT_BEFORE_COMMIT | Fault.TIMEOUT_AFTER_COMMIT:
            return EbayError(TIMEOUT_STATUS, 2003, "The gateway timed out.")
        case _:
            error_id = SYSTEM_ERROR_IDS.get(blueprint_name, 25001)
            return EbayError(500, error_id, "A system error has occurred.")


@dataclass
class Injection:
    operation: str
    effect: Effect
    skip_count: int
    remaining_count: int | None


class FaultInjector:
    def __init__(self, operations: Collection[str]) -> None:
        self.latency_seconds = 0.0
        self._operations = operations
        self._injections: list[Injection] = []
        self._failure_rate = 0.0
        self._random = random.Random(0)
        self._lock = threading.Lock()

    def inject(
        self, operation: str, effect: Effect, *, count: int | None = 1, skip_count: int = 0
    ) -> None:
        """Apply effect to `count` calls of operation (None: all), after skip_count normal ones.

        An EbayError is returned instead of running the operation. A callback runs after the
        operation has committed and before its response is sent.
        """
        if operation not in self._operations:
            raise ValueError(f"operation {operation!r} is not one of {sorted(self._operations)}")
        with self._lock:
            self._injections.append(Injection(operation, effect, skip_count, count))

    def set_failure_rate(self, failure_rate: float, *, seed: int = 0) -> None:
        """Fail that share of all calls, each with a Fault drawn from the seeded generator."""
        with self._lock:
            self._failure_rate = failure_rate
            self._random = random.Random(seed)

    def clear(self) -> None:
        with self._lock:
            self._injections.clear()
            self._failure_rate = 0.0

    def take_effect(self, operation: str) -> Effect | None:
        """Return what happens to this call of operation, consuming the injection."""
        with self._lock:
            for injection in self._injections:
                if injection.operation != operation or injection.remaining_count == 0:
                    continue
                if injection.skip_count > 0:
                    injection.skip_count -= 1
                    continue
                if injection.remaining_count is not None:
                    injection.remaining_count -= 1
                return injection.effect
            if self._random.random() >= self._failure_rate:
                return None
            faults = list(Fault)
            if operation not in OFFER_WRITE_OPERATIONS:
                faults.remove(Fault.AVAILABILITY_NOT_FOUND)
            return self._random.choice(faults)
