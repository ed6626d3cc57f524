"""The `flask catalog` commands."""

from pathlib import Path

import click
from flask.cli import AppGroup

from flipstack.identification.catalog.checklists import Checklist, ChecklistError
from flipstack.identification.catalog.importing import import_checklists, read_checklist_file

CHECKLIST_SUFFIXES = {".json", ".csv", ".tsv"}

catalog_commands = AppGroup("catalog", help="Manage the checklist catalog.")


@catalog_commands.command("import")
@click.argument("paths", nargs=-1, required=True, type=click.Path(exists=True, path_type=Path))
@click.option("--release", default="", help="For CSV without year and set: '2024 Topps Baseball'.")
@click.option("--encoding", default="utf-8-sig", show_default=True)
def import_catalog(paths: tuple[Path, ...], release: str, encoding: str) -> None:
    """Import release JSON and CSV files, or directories of them.

    A release that is already in the catalog is replaced. If any file is invalid, nothing changes.
    """
    checklists: list[Checklist] = []
    for path in _list_files(paths):
        try:
            checklists += read_checklist_file(path, release, encoding)
        except ChecklistError as error:
            raise click.ClickException(f"{path}: {error}") from error
    if not checklists:
        raise click.ClickException("PATHS holds no .json, .csv or .tsv file")
    import_checklists(checklists)
    card_count = sum(len(checklist.cards) for checklist in checklists)
    release_count = len({checklist.release for checklist in checklists})
    click.echo(f"Imported cards: {card_count}; releases: {release_count}")


def _list_files(paths: tuple[Path, ...]) -> list[Path]:
    files = [path for path in paths if path.is_file()]
    for directory in filter(Path.is_dir, paths):
        files += sorted(filter(_is_checklist_file, directory.rglob("*.*")))
    return list(dict.fromkeys(files))


def _is_checklist_file(path: Path) -> bool:
    # CardLists keeps an index such as baseball.json beside each sport's directory.
    is_index = path.suffix == ".json" and path.with_suffix("").is_dir()
    return path.suffix.lower() in CHECKLIST_SUFFIXES and not is_index
