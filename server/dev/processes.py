"""Helpers for the tests and benchmarks that start servers on the loopback interface."""

import socket
import time
from collections.abc import Callable

POLL_INTERVAL_SECONDS = 0.02


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_until(condition: Callable[[], object], timeout_seconds: float = 30) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {timeout_seconds} seconds.")
        time.sleep(POLL_INTERVAL_SECONDS)
