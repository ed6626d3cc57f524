"""Recognize one sale that was reported twice."""

import hashlib
from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date
from itertools import product
from uuid import UUID

from flipstack.hobby.text import split_words
from flipstack.pricing.interfaces import SoldListing

# One source dates a sale in UTC and another in local time.
SOURCE_DATE_TOLERANCE_DAYS = 1


def get_fingerprint(sale: SoldListing) -> UUID:
    """Return a hash of the title and price, which every report of one sale has in common."""
    title = "".join(split_words(sale.title))
    digest = hashlib.blake2b(f"{sale.price_cents}:{title}".encode(), digest_size=16)
    return UUID(bytes=digest.digest())


def pair_duplicates(
    known: Sequence[SoldListing], incoming: Sequence[SoldListing], *, tolerance_days: int = 0
) -> dict[int, int]:
    """Map each index of `incoming` that repeats a sale of `known` to that sale's index.

    Two reports are one sale when title and price are equal, their dates are at most
    `tolerance_days` apart, and their item ids do not differ. Pairs are one to one, so equal rows
    within one list remain separate sales.
    """
    unpaired: defaultdict[tuple[UUID, int], list[int]] = defaultdict(list)
    for known_index, sale in enumerate(known):
        unpaired[get_fingerprint(sale), sale.sold_on.toordinal()].append(known_index)
    fingerprints = [get_fingerprint(sale) for sale in incoming]

    pairs: dict[int, int] = {}
    # The most certain pairs come first, so that a looser pair cannot take their counterpart.
    for distance_days, accepts_missing_id in product(range(tolerance_days + 1), (False, True)):
        for index, sale in enumerate(incoming):
            for day in _iterate_days(sale.sold_on, distance_days):
                candidates = unpaired.get((fingerprints[index], day))
                if index in pairs or not candidates:
                    continue
                for known_index in candidates:
                    item_ids = {sale.item_id, known[known_index].item_id}
                    if len(item_ids) == 1 or (accepts_missing_id and None in item_ids):
                        pairs[index] = known_index
                        candidates.remove(known_index)
                        break
    return pairs


def _iterate_days(day: date, distance_days: int) -> Iterator[int]:
    yield day.toordinal() - distance_days
    if distance_days:
        yield day.toordinal() + distance_days
