"""Fixtures for any test that calls the fake eBay."""

import os

import pytest

from dev.ebay import create_marketplace
from dev.fake_ebay import FakeEbay
from tests.fake_ebay.openapi_validation import find_violations


@pytest.fixture
def fake_ebay():
    return FakeEbay()


@pytest.fixture
def ebay_transport(fake_ebay):
    """An in-process httpx transport to fake_ebay.

    With EBAY_OPENAPI_DIRECTORY set, the test fails if a request or response departs from eBay's
    documents. The check is at teardown, because the code under test may catch exceptions.
    """
    directory = os.environ.get("EBAY_OPENAPI_DIRECTORY")
    violations = []

    def record_violations(request, response):
        violations.extend(find_violations(directory, request, response))

    yield fake_ebay.create_transport(record_violations if directory else None)
    assert not violations, "\n".join(sorted(set(violations)))


@pytest.fixture
def ebay_marketplace(fake_ebay, ebay_transport):
    """The real adapter on fake_ebay, with no waits. Return it from a `marketplace` fixture."""
    return create_marketplace(fake_ebay, transport=ebay_transport, sleep=lambda _seconds: None)
