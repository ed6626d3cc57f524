"""The matcher's verdicts."""

from enum import StrEnum


class CompGrade(StrEnum):
    """The group of comparables that a matching sale belongs to."""

    RAW = "raw"
    G9 = "g9"
    G10 = "g10"


class ExclusionReason(StrEnum):
    """Why a sale is not a comparable for a card."""

    OTHER_PLAYER = "other_player"
    OTHER_YEAR = "other_year"
    OTHER_SET = "other_set"
    OTHER_CARD = "other_card"
    OTHER_PARALLEL = "other_parallel"
    OTHER_GRADE = "other_grade"
    OTHER_GRADER = "other_grader"
    AUTOGRAPH_OR_RELIC = "autograph_or_relic"
    LOT = "lot"
    PICK_LIST = "pick_list"
    REPRINT = "reprint"
    SEALED_PRODUCT = "sealed_product"
    DAMAGED = "damaged"
    DIGITAL = "digital"
    # The title names nothing different, but does not say enough to be sure of the card.
    UNCLEAR = "unclear"
