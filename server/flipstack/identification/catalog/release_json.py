"""Reads a release in the JSON format of the CardLists project (JunkWaxData)."""

from pydantic import BaseModel, Field, ValidationError

from flipstack.hobby.vocabulary import get_teams
from flipstack.identification.catalog.checklists import (
    Checklist,
    ChecklistCard,
    ChecklistError,
    Release,
    is_base_subset,
    split_release_name,
)


class _Parallel(BaseModel):
    name: str
    print_run: int | None = Field(default=None, alias="numberedTo")


class _Card(BaseModel):
    name: str
    number: str = ""
    note: str = ""
    attributes: list[str] = []


class _Subset(BaseModel):
    name: str
    cards: list[_Card]
    parallels: list[_Parallel] = []


class _Release(BaseModel):
    name: str
    sets: list[_Subset]


def parse_release_json(text: str) -> list[Checklist]:
    try:
        document = _Release.model_validate_json(text)
    except ValidationError as error:
        first_error = error.errors()[0]
        location = ".".join(map(str, first_error["loc"])) or "document"
        raise ChecklistError(f"{location}: {first_error['msg']}") from error
    year, set_name, sport = split_release_name(document.name)
    if year is None:
        raise ChecklistError(f"name {document.name!r} must start with the release's year")
    team_names = {team.name for team in get_teams()}
    return [
        Checklist(
            Release(year, set_name, sport),
            is_base_subset(subset.name),
            [_convert_card(card, team_names) for card in subset.cards],
            {parallel.name: parallel.print_run for parallel in subset.parallels},
        )
        for subset in document.sets
    ]


def _convert_card(card: _Card, team_names: set[str]) -> ChecklistCard:
    # The format has no team field. Releases put the team in the note, or in brackets in the name.
    player, _, bracketed = card.name.removesuffix(")").partition(" (")
    team = next((name for name in (bracketed, card.note) if name in team_names), "")
    player = player if bracketed in team_names else card.name
    return ChecklistCard(card.number, player, team, "RC" in card.attributes)
