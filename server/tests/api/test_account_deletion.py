from sqlalchemy import func, select

from flipstack.accounts.service import ADDRESS_REQUEST_LIMIT
from flipstack.database import Base, db
from flipstack.rate_limits import RateLimitHit
from flipstack.schedule import JOBS
from tests.support import run_until_idle

# The operator's catalog, and public sold listings that are cached for all sellers.
SHARED_TABLE_NAMES = {"catalog_checklists", "catalog_cards", "catalog_terms", "cached_searches"}


def list_populated_table_names():
    return {
        table.name
        for table in Base.metadata.sorted_tables
        if db.session.scalar(select(func.count()).select_from(table))
    }


def test_account_has_a_row_in_every_table_that_is_not_shared(account):
    assert list_populated_table_names() == set(Base.metadata.tables) - SHARED_TABLE_NAMES


def test_deleted_account_leaves_no_row(account):
    account.client.delete("/me")
    for job in JOBS:
        run_until_idle(job.run)

    # The one remaining row counts a request from a network address, and names no account.
    assert list_populated_table_names() == {RateLimitHit.__tablename__}
    assert db.session.scalars(select(RateLimitHit.limit_name)).all() == [ADDRESS_REQUEST_LIMIT.name]


def test_deleted_account_leaves_no_file_or_directory(account, image_directory):
    assert list(image_directory.rglob("*.jpg"))

    account.client.delete("/me")

    assert list(image_directory.iterdir()) == []


def test_deleted_accounts_token_is_refused(account):
    account.client.delete("/me")

    assert account.client.get("/me").status_code == 401
