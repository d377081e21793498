"""Serves an application with uvicorn in a thread, so that tests use real HTTP and WebSockets."""

import threading
from contextlib import contextmanager

import httpx
import uvicorn

from dev.processes import wait_until


@contextmanager
def serve_app(app):
    """Yield an HTTP client of `app` that has no token."""
    server = uvicorn.Server(uvicorn.Config(app, port=0, log_config=None, timeout_keep_alive=600))
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started)
    _, port = server.servers[0].sockets[0].getsockname()
    try:
        with create_http_client(f"http://127.0.0.1:{port}") as client:
            yield client
    finally:
        server.should_exit = True
        thread.join()


def create_http_client(base_url, token=None):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    # Plain HTTP needs no certificate store, and loading one for each client is slow.
    return httpx.Client(
        base_url=base_url, headers=headers, timeout=30, verify=False, trust_env=False
    )


def get_error(response):
    """Return the status and the error code of a response."""
    return response.status_code, response.json()["code"]
