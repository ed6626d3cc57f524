"""Writes openapi.json from the routes. It needs no database."""

import json
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.app import DEV_SECRET_KEY
from dev.databases import DEFAULT_DATABASE_URL
from dev.fake_identifier import FakeIdentifier
from dev.inbox import InboxMailer
from flipstack.app import create_app
from flipstack.config import Settings
from flipstack.external_services import ExternalServices

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def main() -> None:
    with TemporaryDirectory() as image_directory:
        settings = Settings(
            database_url=DEFAULT_DATABASE_URL,
            secret_key=DEV_SECRET_KEY,
            image_directory=Path(image_directory),
        )
        app = create_app(settings, ExternalServices(FakeIdentifier(), None, None, InboxMailer()))
    document = json.dumps(app.api_doc, indent=2, ensure_ascii=False)
    OPENAPI_PATH.write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    main()
