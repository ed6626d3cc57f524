"""The operator's eBay keyset, read from EBAY_* environment variables."""

from dataclasses import dataclass
from typing import Literal, Self

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

Environment = Literal["production", "sandbox"]


class EbaySettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="EBAY_", env_ignore_empty=True, hide_input_in_errors=True
    )

    environment: Environment = "production"
    client_id: str
    client_secret: SecretStr
    ru_name: str
    deletion_verification_token: str = Field(pattern=r"^[A-Za-z0-9_-]{32,80}$", repr=False)
    # A plain string, because the challenge hashes the URL exactly as it was registered.
    deletion_endpoint_url: str = Field(pattern=r"^https://\S+$")
    # eBay opens Marketplace Insights only to keysets that it has approved for it.
    insights_enabled: bool = False


def load_ebay_settings() -> EbaySettings | None:
    """Return None when no required key is set; raise `ValidationError` when only some are."""
    try:
        return EbaySettings()
    except ValidationError as error:
        missing_names = {item["loc"][0] for item in error.errors() if item["type"] == "missing"}
        fields = EbaySettings.model_fields
        if missing_names == {name for name, field in fields.items() if field.is_required()}:
            return None
        raise


@dataclass(frozen=True, slots=True)
class EbayHosts:
    """Base URLs without a trailing slash. `web` serves the pages that sellers open."""

    auth: str
    api: str
    apiz: str
    apim: str
    web: str

    @classmethod
    def from_environment(cls, environment: Environment) -> Self:
        domain = "sandbox.ebay.com" if environment == "sandbox" else "ebay.com"
        return cls(
            auth=f"https://auth.{domain}",
            api=f"https://api.{domain}",
            apiz=f"https://apiz.{domain}",
            apim=f"https://apim.{domain}",
            web=f"https://www.{domain}",
        )

    @classmethod
    def from_base_url(cls, base_url: str) -> Self:
        return cls(auth=base_url, api=base_url, apiz=base_url, apim=base_url, web=base_url)
