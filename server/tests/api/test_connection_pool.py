"""A slow phone or a stalled marketplace must not occupy the database connections."""

from io import BytesIO

import pytest

from dev.ebay import create_marketplace
from flipstack.database import db
from flipstack.schedule import JOBS
from tests.api.sample_requests import REQUESTS
from tests.support import run_until_idle


@pytest.fixture
def marketplace_calls():
    """For each call to eBay, its path and the number of connections in use."""
    return []


@pytest.fixture
def pool(shared_app):
    with shared_app.app_context():
        return db.engine.pool


@pytest.fixture
def marketplace(fake_ebay, marketplace_calls, pool):
    def record_call(request, _response):
        marketplace_calls.append((request.url.path, pool.checkedout()))

    return create_marketplace(fake_ebay, transport=fake_ebay.create_transport(record_call))


def test_no_connection_is_held_during_a_marketplace_call(account, fake_ebay, marketplace_calls):
    marketplace_calls.clear()

    for request in REQUESTS:
        fake_ebay.expire_access_tokens()
        request.send(account, account)
        for job in JOBS if request.method != "GET" else []:
            run_until_idle(job.run)

    assert {connection_count for _, connection_count in marketplace_calls} == {0}, marketplace_calls


def test_no_connection_is_held_while_a_body_arrives(client, pool):
    connection_counts = []

    class RecordingStream(BytesIO):
        def readinto(self, buffer):
            connection_counts.append(pool.checkedout())
            return super().readinto(buffer)

    client.patch("/me", input_stream=RecordingStream(b"{}"), content_type="application/json")

    assert set(connection_counts) == {0}
