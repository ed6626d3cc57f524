"""Typed settings, read from environment variables."""

from pathlib import Path
from typing import cast

from flask import current_app
from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings

MAX_REQUEST_BYTES = 20 * 1024 * 1024


class Settings(BaseSettings):
    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    image_directory: Path
    database_pool_size: int = Field(default=20, ge=1)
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
