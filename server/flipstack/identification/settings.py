"""Identification's settings, read from `IDENTIFICATION_*` environment variables."""

import os

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict

MAX_DEFAULT_PROCESS_COUNT = 8


def count_usable_cores() -> int:
    if hasattr(os, "sched_getaffinity"):
        return len(os.sched_getaffinity(0))
    return os.cpu_count() or 1


class IdentificationSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="IDENTIFICATION_")

    process_count: int = Field(default=min(count_usable_cores(), MAX_DEFAULT_PROCESS_COUNT), ge=1)
    timeout_seconds: float = Field(default=60, gt=0)
