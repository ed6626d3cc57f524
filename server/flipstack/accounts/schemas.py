from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from flipstack.api import ApiModel

TIME_ZONE_NAMES = frozenset(available_timezones())


def normalize_email(email: str) -> str:
    try:
        address = validate_email("".join(email.split()), check_deliverability=False)
    except EmailNotValidError as error:
        raise ValueError("Enter an email address like you@example.com.") from error
    return address.normalized.lower()


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("Choose a time zone from the list.")
    return name


Email = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
GradingCostCents = Annotated[int, Field(ge=0, le=1_000_000)]


class CodeRequest(ApiModel):
    email: Email


class CodeVerification(ApiModel):
    email: Email
    code: str = Field(max_length=20)
    time_zone: str = Field(
        default="UTC", max_length=64, description="The phone's IANA time zone, for a new account."
    )


class SessionResponse(ApiModel):
    token: str
    user_id: UUID
