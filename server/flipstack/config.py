"""Typed settings, read from environment variables."""

from pathlib import Path
from typing import cast

from flask import current_app
from pydantic import BaseModel, Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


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
    database_url: str = Field(repr=False)
    secret_key: SecretStr = Field(min_length=32)
    image_directory: Path
    database_pool_size: int = Field(default=20, ge=1)
    app_return_url: str = Field(default="flipstack://marketplace-return", pattern=r"^\w+://\S+$")
    trusted_proxy_count: int = Field(default=0, ge=0)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        message = "Expected postgresql://user:password@host:port/database"
        try:
            driver_name = make_url(database_url).drivername
        except (ArgumentError, ValueError):
            raise ValueError(message) from None
        if driver_name not in ("postgresql", "postgresql+psycopg"):
            raise ValueError(message)
        return database_url

    @field_validator("image_directory")
    @classmethod
    def resolve_image_directory(cls, image_directory: Path) -> Path:
        """Flask would serve a relative path from the package, not the working directory."""
        return image_directory.resolve()


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])


def describe_settings_error(error: ValidationError, prefix: str) -> str:
    """Name each invalid variable without its value, which can be a secret."""
    problems = [
        f"{prefix}{str(detail['loc'][0]).upper()}: {detail['msg'].removeprefix('Value error, ')}"
        for detail in error.errors()
    ]
    return "; ".join(problems)
