"""Sample sold listings for any card. The same card always gets the same prices."""

from dataclasses import dataclass
from datetime import timedelta
from random import Random

from dev.demo.cards import load_sample_cards
from flipstack.database import get_utc_now
from flipstack.pricing.identities import get_identity_key
from flipstack.pricing.interfaces import SaleFormat, SoldListing
from flipstack.pricing.matching import CardIdentity


@dataclass(frozen=True)
class Market:
    """How a card sells. A graded median is a multiple of the raw median."""

    raw_count: int = 14
    g9_count: int = 5
    g10_count: int = 8
    g9_multiple: float = 2.25
    g10_multiple: float = 6
    spread: float = 0.28
    is_rising: bool = True


MARKET_BY_PLAYER = {
    "Derek Sato": Market(raw_count=0),
    "Isaiah Penrose": Market(raw_count=0),
    "Owen Tremblake": Market(raw_count=2, g9_count=0, g10_count=1),
    "Marcus Dellacroix": Market(raw_count=7, g9_count=2, g10_count=4),
    "Tomas Ferreira": Market(raw_count=6, g9_count=3, g10_count=3, spread=0.7),
    "Jalen Okafor": Market(raw_count=9, g9_multiple=2, g10_multiple=4.5),
    "Cole Brandt": Market(raw_count=21, g10_multiple=4, is_rising=False),
    "Elias Nystrom": Market(raw_count=6, is_rising=False),
}
TITLE_TEMPLATES = [
    "{year} {set_name} {player} {parallel} {number}",
    "{player} {year} {set_name} {parallel} {number} NM",
    "{year} {set_name} {parallel} {number} {player}",
]
# A title and its price as a multiple of the raw median.
EXCLUDED_TEMPLATES = [
    ("{year} {set_name} {player} Orange Wave /25 {number}", 7.5),
    ("Lot of 5 {year} {set_name} {player} cards", 1.7),
    ("{year} {set_name} {player} {parallel} {number} BGS 9.5", 3.4),
    ("{year} {set_name} {player} {parallel} {number} Auto", 5.2),
    ("{year} {set_name} {player} {number} Reprint", 0.2),
]
OLDER_SALE_AGES_DAYS = (104, 131, 177)


class FakeCompsSource:
    name = "Sample data"

    def search_sales(self, identity: CardIdentity) -> list[SoldListing]:
        market = MARKET_BY_PLAYER.get(identity.player, Market())
        if market.raw_count == 0:
            return []
        random = Random(get_identity_key(identity).int)
        median_cents = _find_typical_price(identity) or random.randrange(8, 120) * 50

        sales = []
        for suffix, sale_count, multiple in [
            ("", market.raw_count, 1),
            (" PSA 9", market.g9_count, market.g9_multiple),
            (" PSA 10 Gem Mint", market.g10_count, market.g10_multiple),
        ]:
            prices_cents = _create_prices(
                round(median_cents * multiple), sale_count, market, random
            )
            for index, price_cents in enumerate(prices_cents):
                template = random.choice(TITLE_TEMPLATES) + suffix
                age_days = 2 + index * 84 // sale_count + random.randrange(4)
                sales.append((template, price_cents, age_days))
        for age_days in OLDER_SALE_AGES_DAYS:
            price_cents = round(median_cents * random.uniform(0.7, 1))
            sales.append((TITLE_TEMPLATES[0], price_cents, age_days))
        for template, multiple in EXCLUDED_TEMPLATES:
            sales.append((template, round(median_cents * multiple), random.randrange(2, 80)))

        return [
            SoldListing(
                title=_format_title(template, identity),
                price_cents=price_cents,
                sold_on=get_utc_now().date() - timedelta(days=age_days),
                sale_format=random.choice([SaleFormat.AUCTION, SaleFormat.FIXED_PRICE]),
            )
            for template, price_cents, age_days in sales
        ]


def _find_typical_price(identity: CardIdentity) -> int | None:
    for sample in load_sample_cards():
        if (sample.player, sample.parallel) == (identity.player, identity.parallel):
            return sample.typical_price_cents
    return None


def _create_prices(median_cents: int, sale_count: int, market: Market, random: Random) -> list[int]:
    """Return prices, newest first, that mirror each other around `median_cents`."""
    offsets = [
        round(median_cents * market.spread * random.random()) for _ in range(sale_count // 2)
    ]
    prices_cents = [median_cents + sign * offset for offset in offsets for sign in (1, -1)]
    prices_cents += [median_cents] * (sale_count % 2)
    noise_cents = median_cents * market.spread
    prices_cents.sort(key=lambda price: random.gauss(price, noise_cents), reverse=market.is_rising)
    return prices_cents


def _format_title(template: str, identity: CardIdentity) -> str:
    print_run = f"/{identity.print_run}" if identity.print_run else ""
    title = template.format(
        year=identity.year or "",
        set_name=identity.set_name,
        player=identity.player,
        parallel=f"{identity.parallel or ''} {print_run}",
        number=f"#{identity.card_number}" if identity.card_number else "",
    )
    return " ".join(title.split())
