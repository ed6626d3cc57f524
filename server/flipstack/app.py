"""The application factory."""

from pathlib import Path

from flask_migrate import Migrate
from flask_openapi import OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix

from flipstack import health
from flipstack.accounts import routes as account_routes
from flipstack.accounts.sessions import authenticate_request
from flipstack.api import ErrorResponse, StrictJsonProvider, disable_default_caching
from flipstack.body_limits import limit_request_body
from flipstack.cards import routes as card_routes
from flipstack.config import Settings
from flipstack.connections import routes as connection_routes
from flipstack.database import CONNECTION_TIMEOUTS, db
from flipstack.ebay import routes as ebay_routes
from flipstack.errors import register_error_handlers, render_validation_error
from flipstack.external_services import ExternalServices
from flipstack.identification import routes as catalog_routes
from flipstack.identification.catalog.commands import catalog_commands
from flipstack.listings import routes as listing_routes
from flipstack.live_updates import LiveUpdates
from flipstack.logs import register_request_logging
from flipstack.pricing import routes as pricing_routes
from flipstack.pricing.commands import sales_feed
from flipstack.profile import routes as profile_routes
from flipstack.sales import routes as sale_routes

MIGRATION_DIRECTORY = Path(__file__).parent / "migrations"

BLUEPRINTS = [
    health.blueprint,
    account_routes.public_blueprint,
    account_routes.blueprint,
    profile_routes.blueprint,
    card_routes.blueprint,
    card_routes.public_blueprint,
    catalog_routes.blueprint,
    pricing_routes.blueprint,
    connection_routes.blueprint,
    connection_routes.public_blueprint,
    listing_routes.blueprint,
    ebay_routes.public_blueprint,
    sale_routes.blueprint,
]


def create_app(settings: Settings, external_services: ExternalServices) -> OpenAPI:
    app = OpenAPI(
        __name__,
        info={"title": "Flipstack API", "version": "1"},
        security_schemes={"session": {"type": "http", "scheme": "bearer"}},
        validation_error_model=ErrorResponse,
        validation_error_callback=render_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    # The app's code generator does not read OpenAPI 3.2.
    app.openapi_version = "3.1.0"
    app.json = StrictJsonProvider(app)
    app.config.update(
        SETTINGS=settings,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": 10,
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {**CONNECTION_TIMEOUTS, "options": "-c timezone=UTC"},
        },
    )
    app.extensions["external_services"] = external_services
    settings.image_directory.mkdir(parents=True, exist_ok=True)

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATION_DIRECTORY))
    register_request_logging(app)
    register_error_handlers(app)
    app.before_request(limit_request_body)
    app.before_request(authenticate_request)
    app.after_request(disable_default_caching)
    for blueprint in BLUEPRINTS:
        # register_api replaces the documented methods of a path that two blueprints share.
        earlier_paths = dict(app.paths)
        app.register_api(blueprint)
        for path in earlier_paths.keys() & blueprint.paths.keys():
            earlier_methods = {name: value for name, value in earlier_paths[path] if value}
            app.paths[path] = app.paths[path].model_copy(update=earlier_methods)
    app.cli.add_command(catalog_commands)
    app.cli.add_command(sales_feed)
    app.extensions["live_updates"] = LiveUpdates(app, settings.database_url)

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
