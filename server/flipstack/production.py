"""Builds the application with its real external services, from environment variables."""

import os
from collections.abc import Callable
from pathlib import Path
from typing import NoReturn, TypeVar

from flask import Flask
from pydantic import ValidationError

from flipstack.accounts.mail import SmtpMailer, SmtpSettings
from flipstack.app import create_app
from flipstack.config import Settings, describe_settings_error
from flipstack.ebay.insights import InsightsSource
from flipstack.ebay.marketplace import EbayMarketplace
from flipstack.ebay.settings import load_ebay_settings
from flipstack.external_services import ExternalServices
from flipstack.identification.ocr_identifier import OcrIdentifier
from flipstack.logs import configure_logging

Result = TypeVar("Result")


def create_production_app() -> Flask:
    """Exit with one line that names the variables to correct, if any is invalid."""
    configure_logging()
    settings = _load_from_environment(Settings)
    smtp_settings = _load_from_environment(SmtpSettings)
    ebay_settings = _load_from_environment(load_ebay_settings, prefix="EBAY_")
    identifier = _load_from_environment(OcrIdentifier, prefix="IDENTIFICATION_")
    _require_writable_directory(settings.image_directory)

    marketplace = EbayMarketplace(ebay_settings) if ebay_settings else None
    comps_source = None
    if marketplace and ebay_settings and ebay_settings.insights_enabled:
        comps_source = InsightsSource(marketplace.client, marketplace.oauth)
    external_services = ExternalServices(
        identifier=identifier,
        comps_source=comps_source,
        marketplace=marketplace,
        mailer=SmtpMailer(smtp_settings),
    )
    return create_app(settings, external_services)


def _load_from_environment(load: Callable[[], Result], prefix: str = "") -> Result:
    try:
        return load()
    except ValidationError as error:
        _exit_with_problem(describe_settings_error(error, prefix))


def _require_writable_directory(image_directory: Path) -> None:
    # Creating a missing directory would put photos on the wrong disk when a volume is unmounted.
    if not (image_directory.is_dir() and os.access(image_directory, os.W_OK)):
        _exit_with_problem(f"IMAGE_DIRECTORY: {image_directory} is not a writable directory")


def _exit_with_problem(problem: str) -> NoReturn:
    raise SystemExit(f"Invalid configuration. {problem}") from None
