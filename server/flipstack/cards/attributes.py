"""The enumerated attributes of a card."""

from enum import StrEnum


class Condition(StrEnum):
    MINT = "mint"
    NEAR_MINT = "near_mint"
    EXCELLENT = "excellent"
    VERY_GOOD = "very_good"
    POOR = "poor"


class Sport(StrEnum):
    BASEBALL = "baseball"
    BASKETBALL = "basketball"
    FOOTBALL = "football"
    HOCKEY = "hockey"
    SOCCER = "soccer"
    RACING = "racing"
    WRESTLING = "wrestling"
    MMA = "mma"
    BOXING = "boxing"
    GOLF = "golf"
    TENNIS = "tennis"


class GradingCompany(StrEnum):
    PSA = "PSA"
    BGS = "BGS"
    SGC = "SGC"
    CGC = "CGC"


class ImageSide(StrEnum):
    FRONT = "front"
    BACK = "back"


class CompsStatus(StrEnum):
    """`unavailable` means that a source failed, which differs from a search with no sales."""

    PENDING = "pending"
    AVAILABLE = "available"
    UNAVAILABLE = "unavailable"
