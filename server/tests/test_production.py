"""The production application, built from environment variables."""

import os
import subprocess
import sys

import pytest

from flipstack.production import create_production_app
from tests.support import find_free_port

SECRET = "secret-value-that-must-not-appear"
VARIABLE_PREFIXES = ("EBAY_", "SMTP_", "IDENTIFICATION_")


@pytest.fixture
def environment(app, monkeypatch, image_directory):
    for name in [name for name in os.environ if name.startswith(VARIABLE_PREFIXES)]:
        monkeypatch.delenv(name)
    monkeypatch.setattr("flipstack.production.configure_logging", lambda: None)
    monkeypatch.setenv("DATABASE_URL", app.config["SETTINGS"].database_url)
    monkeypatch.setenv("SECRET_KEY", SECRET)
    monkeypatch.setenv("IMAGE_DIRECTORY", str(image_directory))
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_SENDER", "Flipstack <hello@example.com>")
    monkeypatch.setenv("SMTP_PASSWORD", SECRET)
    return monkeypatch


def run_python(*arguments):
    command = [sys.executable, *arguments]
    return subprocess.run(command, capture_output=True, text=True, timeout=120)


@pytest.mark.parametrize(
    ("name", "value", "expected_name"),
    [
        ("SECRET_KEY", None, "SECRET_KEY"),
        ("SECRET_KEY", SECRET[:20], "SECRET_KEY"),
        ("DATABASE_URL", f"mysql://user:{SECRET}@127.0.0.1/flipstack", "DATABASE_URL"),
        ("DATABASE_URL", f"postgresql://user:x@127.0.0.1:{SECRET}/flipstack", "DATABASE_URL"),
        ("IMAGE_DIRECTORY", "missing-directory", "IMAGE_DIRECTORY"),
        ("SMTP_HOST", None, "SMTP_HOST"),
        ("SMTP_SENDER", "Flipstack", "SMTP_SENDER"),
        ("EBAY_CLIENT_SECRET", SECRET, "EBAY_CLIENT_ID"),
        ("IDENTIFICATION_PROCESS_COUNT", "0", "IDENTIFICATION_PROCESS_COUNT"),
    ],
)
def test_invalid_setting_is_named_in_one_line_without_a_secret(
    environment, name, value, expected_name
):
    if value is None:
        environment.delenv(name)
    else:
        environment.setenv(name, value)

    with pytest.raises(SystemExit) as raised:
        create_production_app()

    [line] = str(raised.value).splitlines()
    assert f"{expected_name}: " in line
    assert SECRET[:12] not in line


@pytest.mark.parametrize(
    "arguments",
    [
        ["-m", "gunicorn", "--config", "python:flipstack.gunicorn_config"],
        ["-c", "from flipstack.worker import main; main()"],
    ],
    ids=["gunicorn", "worker"],
)
def test_process_exits_at_start_up_with_an_invalid_setting(environment, arguments):
    environment.setenv("IDENTIFICATION_TIMEOUT_SECONDS", "soon")

    result = run_python(*arguments)

    [line] = result.stderr.splitlines()
    assert line.startswith("Invalid configuration. IDENTIFICATION_TIMEOUT_SECONDS: ")
    assert result.returncode == 1


@pytest.mark.usefixtures("environment")
def test_production_app_has_no_dev_route():
    rules = create_production_app().url_map.iter_rules()

    assert [rule.rule for rule in rules if rule.rule.startswith("/dev")] == []


@pytest.mark.usefixtures("environment")
def test_entry_points_import_no_dev_code():
    script = "import sys, flipstack.wsgi, flipstack.worker, flipstack.schedule; print(*sys.modules)"

    package_names = {name.partition(".")[0] for name in run_python("-c", script).stdout.split()}

    assert "flipstack" in package_names
    assert package_names.isdisjoint({"dev", "tests", "bench", "flask_cors"})


@pytest.mark.usefixtures("environment")
def test_without_ebay_keys_there_is_no_marketplace_or_comps_source():
    services = create_production_app().extensions["external_services"]

    assert (services.marketplace, services.comps_source) == (None, None)


@pytest.mark.parametrize(
    ("proxy_count", "expected_address"),
    [("0", "127.0.0.1"), ("1", "203.0.113.7"), ("2", "198.51.100.1")],
)
def test_client_address_comes_from_trusted_proxies_only(
    environment, caplog, proxy_count, expected_address
):
    environment.setenv("TRUSTED_PROXY_COUNT", proxy_count)
    caplog.set_level("INFO", "flipstack")

    client = create_production_app().test_client()
    client.get("/health", headers={"X-Forwarded-For": "198.51.100.1, 203.0.113.7"})

    assert caplog.records[-1].msg["client_address"] == expected_address


def test_readiness_fails_while_the_database_is_unreachable(environment):
    environment.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/flipstack")
    client = create_production_app().test_client()

    assert client.get("/health").status_code == 204
    assert client.get("/ready").json["code"] == "service_unavailable"
