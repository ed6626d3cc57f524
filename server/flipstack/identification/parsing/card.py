"""Combines the field parsers into one identification."""

from dataclasses import replace

from flipstack.cards.states import MIN_CONFIDENCE
from flipstack.identification.interfaces import Identification, Reading, Value
from flipstack.identification.parsing.card_number import parse_card_number
from flipstack.identification.parsing.details import parse_rookie_mark, parse_sport, parse_team
from flipstack.identification.parsing.parallel import Appearance, parse_parallel
from flipstack.identification.parsing.player import parse_player
from flipstack.identification.parsing.print_run import parse_print_run
from flipstack.identification.parsing.product_line import find_printed_product
from flipstack.identification.parsing.set_inference import infer_set_name
from flipstack.identification.parsing.slab_label import SlabLabel, parse_slab_label
from flipstack.identification.parsing.year import infer_year
from flipstack.identification.text import CardText


def parse_card(text: CardText, appearance: Appearance) -> Identification:
    sport = parse_sport(text)
    player = parse_player(text)
    card_number = parse_card_number(text, player.value)
    if product := find_printed_product(text):
        year, set_name = product.year, product.set_name
    else:
        year = infer_year(text, sport.value)
        set_name = infer_set_name(text, year.value, sport.value, card_number.value)
    print_run = parse_print_run(text, year.value)
    identification = Identification(
        player=player,
        year=year,
        set_name=set_name,
        card_number=card_number,
        parallel=parse_parallel(
            text, appearance, set_name.value or "", year.value, print_run.value
        ),
        sport=sport,
        team=parse_team(text, sport.value, player.value),
        is_rookie=parse_rookie_mark(text),
        print_run=print_run,
    )
    label = parse_slab_label(text)
    return _apply_label(identification, label) if label else identification


def _apply_label(identification: Identification, label: SlabLabel) -> Identification:
    return replace(
        identification,
        player=_prefer_label(label.player, identification.player),
        year=_prefer_label(label.year, identification.year),
        set_name=_prefer_label(label.set_name, identification.set_name),
        card_number=_prefer_label(label.card_number, identification.card_number),
        parallel=_check_label_parallel(label.parallel, identification),
        is_rookie=Reading(True, 0.95) if label.is_rookie else identification.is_rookie,
        grade=label.grade,
    )


def _check_label_parallel(on_label: Reading[str], card: Identification) -> Reading[str]:
    """A label's variety row may be unread, so doubt its absence when the card shows a parallel."""
    on_card = card.parallel.value if card.parallel.confidence >= MIN_CONFIDENCE else None
    if on_label.value or not (on_card or card.print_run.value):
        return on_label
    return Reading(None, 0.5, (on_card,) if on_card else ())


def _prefer_label(on_label: Reading[Value], on_card: Reading[Value]) -> Reading[Value]:
    if on_label.value is None:
        return on_card
    is_different = on_card.value not in (None, on_label.value)
    return replace(
        on_label, alternatives=(on_card.value,) if is_different and on_card.value else ()
    )
