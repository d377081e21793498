"""Tests reach the application through real HTTP and WebSocket connections."""

from contextlib import contextmanager

import httpx

from dev.processes import serve_in_thread


@contextmanager
def serve_app(app):
    """Yield an HTTP client of `app` that has no token."""
    with serve_in_thread(app) as url, create_http_client(url) as client:
        yield client


def create_http_client(base_url, token=None):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    # Plain HTTP needs no certificate store, and loading one for each client is slow.
    return httpx.Client(
        base_url=base_url, headers=headers, timeout=30, verify=False, trust_env=False
    )


def get_error(response):
    """Return the status and the error code of a response."""
    return response.status_code, response.json()["code"]
