"""Typed settings, read from environment variables."""

from pathlib import Path
from typing import cast

from flask import current_app
from pydantic import BaseModel, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings

MAX_REQUEST_BYTES = 20 * 1024 * 1024


class FeeRates(BaseModel):
    """The rates behind "You keep about". The fee defaults are eBay's for cards, without a Store."""

    final_value_percent: float = Field(default=13.25, ge=0, le=50)
    final_value_tier_cents: int = Field(default=750_000, ge=0)
    final_value_upper_percent: float = Field(default=2.35, ge=0, le=50)
    order_fee_cents: int = Field(default=40, ge=0)
    small_order_fee_cents: int = Field(default=30, ge=0)
    small_order_limit_cents: int = Field(default=1000, ge=0)
    estimated_sales_tax_percent: float = Field(default=7, ge=0, le=20)
    envelope_postage_cents: int = Field(default=82, ge=0)
    ground_postage_cents: int = Field(default=750, ge=0)


class Settings(BaseSettings, FeeRates):
    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    image_directory: Path
    database_pool_size: int = Field(default=20, ge=1)
    app_return_url: str = Field(default="flipstack://marketplace-return", pattern=r"^\w+://\S+$")
    trusted_proxy_count: int = Field(default=0, ge=0)


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])


def describe_settings_error(error: ValidationError) -> str:
    """Name each invalid variable without its value, which can be a secret."""
    problems = [
        f"{'_'.join(str(part) for part in detail['loc']).upper()}: {detail['msg']}".lstrip(": ")
        for detail in error.errors()
    ]
    return f"Invalid configuration ({error.title}). {'; '.join(problems)}"
