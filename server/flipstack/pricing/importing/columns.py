"""Recognise a table's header row."""

import re
from dataclasses import dataclass

from flipstack.hobby.text import normalize_text
from flipstack.pricing.importing.prices import find_other_currency

# Header names without spaces or punctuation, best first. Totals, which include shipping and
# tax, and asking prices are left out on purpose.
_NAMES_BY_FIELD = {
    "title": "itemtitle listingtitle title itemname listingname listing card cardname description "
    "itemdescription item product productname name",
    "price": "soldfor soldprice saleprice pricesold lastsoldprice finalprice sellingprice "
    "itemprice unitprice winningbid price saleamount soldamount amount sale",
    "date": "saledate solddate datesold dateofsale soldon soldat lastsolddate enddate endtime "
    "dateended ended orderdate transactiondate date datetime timestamp",
    "item_id": "itemnumber itemid ebayitemnumber ebayitemid listingid itemno",
    "link": "url link itemurl listingurl itemweburl",
    "sale_format": "saleformat format saletype listingtype buyingformat type",
    "currency": "currency currencycode",
    "record_number": "salesrecordnumber",
}
_REQUIRED_FIELDS = ("title", "price", "date")
_UNIT = re.compile(r"\([^()]*\)|\[[^\[\]]*\]|\b(?:in )?(?:usd|cad|aud|gbp|eur|utc)\b")
_MAX_NAME_LENGTH = 60


@dataclass(frozen=True)
class Header:
    """`indexes` maps each recognised field to its column. No other column is ever read."""

    cells: list[str]
    indexes: dict[str, int]

    @property
    def missing_fields(self) -> list[str]:
        return [field for field in _REQUIRED_FIELDS if field not in self.indexes]

    @property
    def is_orders_report(self) -> bool:
        return "record_number" in self.indexes

    @property
    def has_sold_price(self) -> bool:
        """False for a column named only "Price", which can hold a listing's asking price."""
        return _normalize_name(self.cells[self.indexes["price"]]) != "price"

    @property
    def currency(self) -> str:
        """The other currency that the price column's name states, as in "Price (EUR)"."""
        return find_other_currency(self.cells[self.indexes["price"]].replace("_", " ")) or ""

    def get_cell(self, cells: list[str], field: str) -> str:
        index = self.indexes.get(field)
        return cells[index].strip() if index is not None and index < len(cells) else ""


def parse_header(cells: list[str]) -> Header:
    names = [_normalize_name(cell) for cell in cells]
    indexes = {}
    for field, accepted_names in _NAMES_BY_FIELD.items():
        best_name = next((name for name in accepted_names.split() if name in names), None)
        if best_name:
            indexes[field] = names.index(best_name)
    return Header(cells, indexes)


def _normalize_name(cell: str) -> str:
    name = cell[:_MAX_NAME_LENGTH].lower().replace("_", " ")
    # "Price (cents)" must not be read as dollars.
    return "" if "cents" in name else normalize_text(_UNIT.sub("", name)).replace(" ", "")
