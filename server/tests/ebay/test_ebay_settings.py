import pytest
from pydantic import ValidationError

from flipstack.ebay.marketplace import EbayMarketplace
from flipstack.ebay.settings import EbaySettings, load_ebay_settings

KEYS = {
    "EBAY_CLIENT_ID": "client",
    "EBAY_CLIENT_SECRET": "very-secret",
    "EBAY_RU_NAME": "Ru-Name",
    "EBAY_DELETION_VERIFICATION_TOKEN": "t" * 32,
    "EBAY_DELETION_ENDPOINT_URL": "https://api.example.com/ebay/account-deletion",
}


@pytest.fixture
def set_variables(monkeypatch):
    for name in EbaySettings.model_fields:
        monkeypatch.delenv(f"EBAY_{name.upper()}", raising=False)

    def set_all(variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, value)

    return set_all


@pytest.mark.parametrize("variables", [{}, dict.fromkeys(KEYS, "")], ids=["absent", "empty"])
def test_no_keys_mean_no_marketplace(set_variables, variables):
    set_variables(variables)

    assert load_ebay_settings() is None


def test_partial_keys_fail_and_name_what_is_missing(set_variables):
    set_variables({**KEYS, "EBAY_RU_NAME": ""})

    with pytest.raises(ValidationError, match="ru_name") as error:
        load_ebay_settings()

    assert "very-secret" not in str(error.value)


def test_short_verification_token_is_rejected(set_variables):
    set_variables({**KEYS, "EBAY_DELETION_VERIFICATION_TOKEN": "short"})

    with pytest.raises(ValidationError, match="deletion_verification_token"):
        load_ebay_settings()


@pytest.mark.parametrize(
    ("environment", "expected_host"),
    [("", "https://auth.ebay.com/"), ("sandbox", "https://auth.sandbox.ebay.com/")],
)
def test_environment_selects_the_hosts(set_variables, environment, expected_host):
    set_variables({**KEYS, "EBAY_ENVIRONMENT": environment})

    url = EbayMarketplace(load_ebay_settings()).build_authorization_url("state")

    assert url.startswith(expected_host)
