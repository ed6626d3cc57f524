"""HTTP transport to eBay: authentication, retries and error classification."""

import time
from collections.abc import Callable, Mapping
from typing import Any, Protocol

import httpx
import structlog
from tenacity import (
    Retrying,
    retry_if_exception_type,
    stop_after_attempt,
    stop_after_delay,
    wait_exponential_jitter,
)

from flipstack.ebay.errors import EbayApiError, ErrorBody, OutcomeUnknownError, parse_error_body
from flipstack.ebay.settings import EbayHosts
from flipstack.marketplace import RateLimitedError, UnavailableError

TIMEOUT = httpx.Timeout(20, connect=5)
MAX_ATTEMPT_COUNT = 5
RETRY_DEADLINE_SECONDS = 30
INPUT_ERROR = 25604

# The Inventory API rejects a request without these, whatever its method.
_LANGUAGE_HEADERS = {"Accept-Language": "en-US", "Content-Language": "en-US"}
_UNSENT_ERRORS = (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout)

logger = structlog.get_logger()


class TokenSource(Protocol):
    """A seller's credentials or an `ApplicationToken`."""

    def get_access_token(self) -> str: ...

    def replace_access_token(self, rejected_token: str) -> str: ...


class _RetryableError(Exception):
    """An attempt failed, and sending the same request again is safe."""

    def __init__(self, final_error: UnavailableError) -> None:
        self.final_error = final_error


class EbayClient:
    """A thread-safe connection pool to eBay's hosts.

    `transport` replaces the network and `sleep` replaces every wait.
    """

    def __init__(
        self,
        hosts: EbayHosts,
        *,
        transport: httpx.BaseTransport | None = None,
        sleep: Callable[[float], None] = time.sleep,
    ) -> None:
        self.hosts = hosts
        self.sleep = sleep
        self._http = httpx.Client(
            transport=transport,
            timeout=TIMEOUT,
            headers={"Accept": "application/json", **_LANGUAGE_HEADERS},
        )

    def send(
        self,
        method: str,
        url: str,
        tokens: TokenSource | None,
        *,
        is_repeatable: bool = True,
        before_attempt: Callable[[], None] | None = None,
        headers: Mapping[str, str] | None = None,
        **options: Any,
    ) -> httpx.Response:
        """Return a 2xx response, or raise `EbayApiError` or `UnavailableError`.

        `options` are those of `httpx.Client.request`. Unless `is_repeatable`, a failure that may
        have followed a commit raises `OutcomeUnknownError` instead of being retried.
        """

        def send_request(access_token: str | None) -> httpx.Response:
            if before_attempt:
                before_attempt()
            bearer = {"Authorization": f"Bearer {access_token}"} if access_token else {}
            return self._http.request(method, url, headers={**(headers or {}), **bearer}, **options)

        def send_attempt() -> httpx.Response:
            access_token = tokens.get_access_token() if tokens else None
            try:
                response = send_request(access_token)
                if tokens and access_token and response.status_code == httpx.codes.UNAUTHORIZED:
                    response = send_request(tokens.replace_access_token(access_token))
            except httpx.RequestError as error:
                logger.warning("ebay_request_failed", method=method, url=url, error=repr(error))
                if is_repeatable or isinstance(error, _UNSENT_ERRORS):
                    raise _RetryableError(UnavailableError()) from error
                raise OutcomeUnknownError from error
            _raise_for_status(response, is_repeatable)
            return response

        try:
            return self.create_retrying(_RetryableError)(send_attempt)
        except _RetryableError as error:
            raise error.final_error from error

    def create_retrying(self, error_type: type[Exception]) -> Retrying:
        """Return a policy that retries `error_type` with exponential backoff, then re-raises it."""
        return Retrying(
            retry=retry_if_exception_type(error_type),
            stop=stop_after_attempt(MAX_ATTEMPT_COUNT) | stop_after_delay(RETRY_DEADLINE_SECONDS),
            wait=wait_exponential_jitter(multiplier=0.5, max=8, jitter=0.5),
            sleep=self.sleep,
            reraise=True,
        )


def _raise_for_status(response: httpx.Response, is_repeatable: bool) -> None:
    if response.is_success:
        return
    body = parse_error_body(response)
    status_code = response.status_code
    logger.info(
        "ebay_error_response",
        method=response.request.method,
        path=response.request.url.path,
        status_code=status_code,
        error_ids=[detail.error_id for detail in body.errors],
        oauth_error=body.error,
    )
    if status_code == httpx.codes.TOO_MANY_REQUESTS:
        raise _RetryableError(RateLimitedError())
    if _is_replication_delay(body):
        raise _RetryableError(UnavailableError())
    if status_code == httpx.codes.UNAUTHORIZED:
        # A fresh token or the keyset itself was rejected, which says nothing about the request.
        raise UnavailableError
    if response.is_client_error and status_code != httpx.codes.REQUEST_TIMEOUT:
        raise EbayApiError(status_code, body)
    raise _RetryableError(UnavailableError()) if is_repeatable else OutcomeUnknownError()


def _is_replication_delay(body: ErrorBody) -> bool:
    """An inventory item can be invisible to offer calls for some seconds after it is written."""
    return any(
        detail.error_id == INPUT_ERROR and detail.mentions("not found") for detail in body.errors
    )
