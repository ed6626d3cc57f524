"""Condition descriptors of the Sports Trading Card Singles category."""

from flipstack.ebay.wire import JsonObject
from flipstack.marketplace import CardDetails, Grading, RefusedError

CARD_CONDITION_DESCRIPTOR = "40001"
GRADER_DESCRIPTOR = "27501"
GRADE_DESCRIPTOR = "27502"
CERT_NUMBER_DESCRIPTOR = "27503"
MAX_CERT_NUMBER_LENGTH = 30

CONDITION_IDS = {
    # eBay's best ungraded condition is "near mint or better".
    "mint": "400010",
    "near_mint": "400010",
    "excellent": "400011",
    "very_good": "400012",
    "poor": "400013",
}
GRADER_IDS = {
    "PSA": "275010",
    "BCCG": "275011",
    "BVG": "275012",
    "BGS": "275013",
    "CGC": "275015",
    "SGC": "275016",
    "KSA": "275017",
    "GMA": "275018",
    "HGA": "275019",
    "ISA": "2750110",
    "TAG": "2750115",
}
OTHER_GRADER_ID = "2750123"
# The ids count half-grade steps down from 10: "275020" is 10 and "2750218" is 1.
GRADE_IDS = {10 - step / 2: f"{GRADE_DESCRIPTOR}{step}" for step in range(19)}


def build_condition(card: CardDetails) -> JsonObject:
    """Return an inventory item's `condition` and `conditionDescriptors`."""
    if card.grading:
        return {"condition": "LIKE_NEW", "conditionDescriptors": _describe_grading(card.grading)}
    if card.condition not in CONDITION_IDS:
        raise RefusedError("Choose this card’s condition, then try again.")
    descriptor = {"name": CARD_CONDITION_DESCRIPTOR, "values": [CONDITION_IDS[card.condition]]}
    return {"condition": "USED_VERY_GOOD", "conditionDescriptors": [descriptor]}


def _describe_grading(grading: Grading) -> list[JsonObject]:
    if grading.grade not in GRADE_IDS:
        raise RefusedError("eBay takes grades from 1 to 10, in half points. Check the grade.")
    grader_id = GRADER_IDS.get(grading.company.upper(), OTHER_GRADER_ID)
    descriptors: list[JsonObject] = [
        {"name": GRADER_DESCRIPTOR, "values": [grader_id]},
        {"name": GRADE_DESCRIPTOR, "values": [GRADE_IDS[grading.grade]]},
    ]
    if grading.cert_number:
        cert_number = grading.cert_number[:MAX_CERT_NUMBER_LENGTH]
        descriptors.append({"name": CERT_NUMBER_DESCRIPTOR, "additionalInfo": cert_number})
    return descriptors
