import json

import pytest
from sqlalchemy import select

from flipstack.cards.attributes import Sport
from flipstack.database import db
from flipstack.identification.models import CatalogCard, CatalogChecklist

CSV_TEXT = "year,set,number,player\n2023,Apex,27,Tomás Ferreira\n"
EXPECTED_ROWS = [(2023, "Apex", "27", "Tomás Ferreira")]


@pytest.fixture
def import_text(app, tmp_path):
    def run_import(text, *options, file_name="checklist.csv", encoding="utf-8"):
        path = tmp_path / file_name
        path.write_bytes(text.encode(encoding))
        return app.test_cli_runner().invoke(args=["catalog", "import", str(path), *options])

    return run_import


def list_rows():
    columns = CatalogChecklist.year, CatalogChecklist.set_name
    statement = select(*columns, CatalogCard.card_number, CatalogCard.player).join(CatalogCard)
    return [tuple(row) for row in db.session.execute(statement)]


def test_release_json_is_imported(import_text):
    card = {"number": "9", "name": "Cole Brandt (Boston Celtics)", "attributes": ["RC"]}
    subset = {"name": "Base", "cards": [card], "parallels": [{"name": "Gold", "numberedTo": 10}]}
    release = {"name": "2021-22 Apex Court Basketball", "sets": [subset]}

    import_text(json.dumps(release), file_name="release.json")

    card, checklist = db.session.execute(
        select(CatalogCard, CatalogChecklist).join(CatalogCard)
    ).one()
    assert list_rows() == [(2021, "Apex Court", "9", "Cole Brandt")]
    assert (card.team, card.is_rookie) == ("Boston Celtics", True)
    assert (checklist.sport, checklist.print_run_by_parallel) == (Sport.BASKETBALL, {"Gold": 10})


@pytest.mark.parametrize(
    "text",
    [
        CSV_TEXT,
        "\ufeffYear;Set;Card #;Player Name\r\n2023-24;Apex;#27; Tomás  Ferreira \r\n",
        "My checklist\n\nname\tno.\tset\n\nTomás Ferreira\t27.0\t2023 Apex Soccer\nEnd of list\n",
    ],
)
def test_csv_is_imported_as_spreadsheets_save_it(import_text, text):
    import_text(text)

    assert list_rows() == EXPECTED_ROWS


def test_release_option_supplies_the_year_and_set(import_text):
    import_text("number,player\n27,Tomás Ferreira\n", "--release", "2023 Apex")

    assert list_rows() == EXPECTED_ROWS


def test_directory_is_imported_without_its_index_files(app, tmp_path):
    (tmp_path / "soccer").mkdir()
    (tmp_path / "soccer" / "2023.csv").write_text(CSV_TEXT, "utf-8")
    (tmp_path / "soccer.json").write_text('{"category": {}}')

    app.test_cli_runner().invoke(args=["catalog", "import", str(tmp_path)])

    assert list_rows() == EXPECTED_ROWS


def test_second_import_replaces_the_release(import_text):
    import_text(CSV_TEXT.replace("Ferreira", "Fereira"))

    import_text(CSV_TEXT)

    assert list_rows() == EXPECTED_ROWS


def test_invalid_row_names_its_line_and_changes_nothing(import_text):
    import_text(CSV_TEXT)

    result = import_text("year,set,number,player\n2023,Apex,1,Derek Sato\nsoon,Apex,2,Cole Brandt")

    assert "line 3: year 'soon'" in result.output
    assert list_rows() == EXPECTED_ROWS


def test_other_encoding_is_refused_with_the_option_to_pass(import_text):
    result = import_text(CSV_TEXT, encoding="cp1252")

    assert (result.exit_code, "--encoding" in result.output) == (1, True)


def test_json_of_another_shape_is_refused(import_text):
    result = import_text('{"name": "2023 Apex"}', file_name="release.json")

    assert (result.exit_code, "sets: Field required" in result.output) == (1, True)
