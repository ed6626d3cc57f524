"""An httpx transport that calls the fake eBay in this process, whatever host the URL names."""

from collections.abc import Callable

import httpx
from flask import Flask

from dev.fake_ebay.faults import TIMEOUT_STATUS

ExchangeObserver = Callable[[httpx.Request, httpx.Response], None]


class InProcessTransport(httpx.BaseTransport):
    def __init__(self, app: Flask, observe_exchange: ExchangeObserver | None = None) -> None:
        self._transport = httpx.WSGITransport(app=app)
        self._observe_exchange = observe_exchange

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        response = self._transport.handle_request(request)
        response.read()
        if self._observe_exchange is not None:
            self._observe_exchange(request, response)
        if response.status_code == TIMEOUT_STATUS:
            raise httpx.ReadTimeout("injected timeout", request=request)
        return response
