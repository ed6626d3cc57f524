from flipstack.cards.attributes import Condition, Sport
from flipstack.identification.interfaces import ConditionEstimate, Identification, Reading


class FakeIdentifier:
    """Returns the same fictional card for any images, with a settable `confidence`."""

    def __init__(self, confidence: float = 0.95) -> None:
        self.confidence = confidence

    def identify_card(self, front_image: bytes, back_image: bytes) -> Identification:
        high_confidence = max(self.confidence, 0.95)
        return Identification(
            player=Reading("Mateo Vargas", high_confidence),
            year=Reading(2023, high_confidence),
            set_name=Reading("Apex Chrome", high_confidence),
            card_number=Reading("27", self.confidence, ("21", "127")),
            parallel=Reading("Silver", self.confidence, ("Refractor", "Gold")),
            sport=Reading(Sport.BASEBALL, high_confidence),
            team=Reading("Harbor City Pilots", high_confidence),
            is_rookie=Reading(True, high_confidence),
            condition=ConditionEstimate(
                Condition.NEAR_MINT, "Centered about 55/45, with no wear seen on corners or edges."
            ),
        )
