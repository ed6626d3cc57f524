"""Reads the sport, the team and the rookie mark."""

import re
from collections import Counter
from collections.abc import Iterable

from flipstack.cards.attributes import Sport
from flipstack.hobby.text import normalize_text
from flipstack.hobby.vocabulary import Team, get_sport_markers, get_teams
from flipstack.identification.interfaces import Reading
from flipstack.identification.parsing import lexicon
from flipstack.identification.parsing.line_kinds import is_prose, is_vitals, list_display_lines
from flipstack.identification.text import CardText, TextLine, compact_text

LEAGUE_WEIGHT = 3
TEAM_WEIGHT = 2
ROOKIE_MARKS = {"rc", "rookie", "rookiecard", "ratedrookie", "starrookie", "youngguns", "recrue"}


def parse_sport(text: CardText) -> Reading[Sport]:
    """Count leagues, teams, positions and headings. A biography can mention other sports."""
    lines = [line for line in text.lines if not is_prose(line)]
    words, biography = _join_words(lines), _join_words(filter(is_prose, text.lines))
    votes: Counter[Sport] = Counter()
    for name, markers in get_sport_markers().items():
        votes[Sport(name)] += LEAGUE_WEIGHT * _count_phrases(words, list(markers))
        votes[Sport(name)] += _count_phrases(biography, list(markers)) > 0
    keys = {line.compact for line in list_display_lines(lines)}
    for sport, sport_words in lexicon.get_sport_words().items():
        votes[sport] += _count_phrases(words, sport_words.positions + sport_words.headings)
        votes[sport] += any(code.lower() in keys for code in sport_words.position_codes if code[1:])
        teams = (team for team in get_teams() if team.sport == sport)
        votes[sport] += any(compact_text(team.nickname.name) in keys for team in teams)
    for name in {team.sport for team in _find_full_team_names(lines) if team.sport}:
        votes[Sport(name)] += TEAM_WEIGHT
    (best, best_count), (second, second_count) = votes.most_common(2)
    if best_count == 0:
        return Reading()
    confidence = 0.95 if best_count - second_count >= TEAM_WEIGHT else 0.5
    return Reading(best, confidence, (second,) if second_count else ())


def parse_team(text: CardText, sport: Sport | None, player: str | None) -> Reading[str]:
    lines = list_display_lines(text.lines)
    if teams := [team for team in _find_full_team_names(lines) if team.sport in (sport, None)]:
        return Reading(teams[0].name, 0.95)
    player_key = compact_text(player or "")
    if team_name := _find_team_beside_player(text, player_key):
        return Reading(team_name, 0.7)
    # Products without a league licence print only the city, and some designs only the nickname.
    keys = {line.compact for line in lines if line.compact not in player_key}
    teams = [team for team in get_teams() if team.sport == sport and sport]
    by_nickname = [team.name for team in teams if compact_text(team.nickname.name) in keys]
    by_location = [team.name for team in teams if compact_text(team.location) in keys - {""}]
    if names := by_nickname or by_location:
        return Reading(names[0], 0.7 if len(names) == 1 else 0.5, tuple(names[1:]))
    return Reading()


def parse_rookie_mark(text: CardText) -> Reading[bool]:
    is_rookie = any(line.compact in ROOKIE_MARKS for line in text.lines)
    return Reading(is_rookie, 0.9 if is_rookie else 0.6)


def _join_words(lines: Iterable[TextLine]) -> str:
    return f" {' '.join(word for line in lines for word in line.words)} "


def _count_phrases(words: str, phrases: list[str]) -> int:
    return sum(f" {normalize_text(phrase)} " in words for phrase in phrases)


def _find_full_team_names(lines: list[TextLine]) -> list[Team]:
    keys = " ".join(line.compact for line in lines if not is_vitals(line))
    return [team for team in get_teams() if compact_text(team.name) in keys]


def _find_team_beside_player(text: CardText, player_key: str) -> str | None:
    """Return a team that the vocabulary lacks: the line below the name, which the back repeats."""
    back_parts = {
        compact_text(part) for line in text.back.lines for part in re.split("[•·|]", line.text)
    }
    for name_line in (line for line in text.front.lines if line.compact == player_key):
        for line in filter(name_line.is_followed_by, text.front.lines):
            is_position = line.compact in lexicon.get_positions()
            if len(line.words) > 1 and line.compact in back_parts and not is_position:
                return lexicon.format_title(line.text)
    return None
