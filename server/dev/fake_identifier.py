from flipstack.identification.interfaces import Identification


class FakeIdentifier:
    """Returns the same fictional card for any images, with a settable `confidence`."""

    def __init__(self, confidence: float = 0.95) -> None:
        self.confidence = confidence

    def identify_card(self, front_image: bytes, back_image: bytes) -> Identification:
        return Identification(
            confidence=self.confidence,
            player="Marcus Ellery",
            year=2023,
            set_name="Apex Chrome",
            card_number="42",
            sport="baseball",
            condition="near_mint",
        )
