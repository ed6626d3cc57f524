"""Builds the application with its real external services, from environment variables."""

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


def create_production_app() -> Flask:
    configure_logging()
    try:
        settings = Settings()
        ebay_settings = load_ebay_settings()
        marketplace = EbayMarketplace(ebay_settings) if ebay_settings else None
        comps_source = None
        if marketplace and ebay_settings and ebay_settings.insights_enabled:
            comps_source = InsightsSource(marketplace.client, marketplace.oauth)
        external_services = ExternalServices(
            identifier=OcrIdentifier(),
            comps_source=comps_source,
            marketplace=marketplace,
            mailer=SmtpMailer(SmtpSettings()),
        )
        return create_app(settings, external_services)
    except ValidationError as error:
        raise SystemExit(describe_settings_error(error)) from None
