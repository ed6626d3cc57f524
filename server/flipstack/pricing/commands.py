"""`flask sales-feed`: the operator's sold listings, which every seller's cards are priced from."""

from pathlib import Path
from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import func, select

from flipstack.database import acquire_transaction_lock, db
from flipstack.pricing.importing import DateOrder, SaleImportError, parse_csv
from flipstack.pricing.models import SaleImport, StoredSale, StoredSource
from flipstack.pricing.repricing import schedule_repricing_of_all_cards
from flipstack.pricing.stored_sales import find_stored_indexes, insert_sales, omit_indexes

MAX_FEED_BYTES = 100_000_000

sales_feed = AppGroup("sales-feed", help="Manage the sold listings that all sellers share.")


@sales_feed.command("import")
@click.argument("csv_path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option(
    "--date-order",
    type=click.Choice([order.value for order in DateOrder]),
    help="How to read a date such as 01/02/2027.",
)
@click.option("--dry-run", is_flag=True, help="Report what would be added, and store nothing.")
def import_feed(csv_path: Path, date_order: str | None, dry_run: bool) -> None:
    """Add the sales in a CSV file with title, price and date columns, up to 100 MB."""
    with csv_path.open("rb") as file:
        content = file.read(MAX_FEED_BYTES + 1)
    try:
        result = parse_csv(
            content,
            date_order=DateOrder(date_order) if date_order else None,
            max_bytes=MAX_FEED_BYTES,
        )
    except SaleImportError as error:
        raise click.ClickException(f"{csv_path}: {error.message}") from error
    for row in result.skipped_rows:
        click.echo(f"{csv_path}:{row.line_number}: {row.reason}", err=True)

    acquire_transaction_lock("sale-import:feed")
    stored_indexes = find_stored_indexes(None, StoredSource.FEED, result.sales)
    new_listings = omit_indexes(result.sales, stored_indexes)
    if new_listings and not dry_run:
        import_id = insert_sales(None, StoredSource.FEED, new_listings).id
        schedule_repricing_of_all_cards()
        db.session.commit()
        click.echo(f"Stored import {import_id}.")
    click.echo(
        f"{len(new_listings)} new, {len(stored_indexes)} already stored, "
        f"{len(result.skipped_rows)} skipped."
    )


@sales_feed.command("list")
def list_feed_imports() -> None:
    """Print the id, time and sale count of each import."""
    rows = db.session.execute(
        select(SaleImport.id, SaleImport.created_at, func.count())
        .join(StoredSale)
        .where(SaleImport.user_id.is_(None))
        .group_by(SaleImport.id)
        .order_by(SaleImport.created_at)
    )
    for import_id, created_at, sale_count in rows:
        click.echo(f"{import_id}\t{created_at:%Y-%m-%d %H:%M}\t{sale_count}")


@sales_feed.command("remove")
@click.argument("import_id", type=click.UUID)
def remove_feed_import(import_id: UUID) -> None:
    """Delete the sales of one import."""
    sale_import = db.session.get(SaleImport, import_id)
    if sale_import is None or sale_import.user_id is not None:
        raise click.ClickException(f"No feed import has the id {import_id}.")
    db.session.delete(sale_import)
    schedule_repricing_of_all_cards()
    db.session.commit()
    click.echo(f"Removed import {import_id}.")
