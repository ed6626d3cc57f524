"""The entry point for gunicorn and the `flask` command."""

from flipstack.production import create_production_app

app = create_production_app()
