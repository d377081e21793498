"""A signed-in API client."""

import json
from contextlib import contextmanager

import pytest
from websockets import ConnectionClosed
from websockets.sync.client import connect

from tests.support.api_server import create_http_client
from tests.support.records import build_mutation


def connect_websocket(http_client):
    return connect(
        str(http_client.base_url.copy_with(scheme="ws", path="/sync/updates")), proxy=None
    )


def receive_message(websocket):
    return json.loads(websocket.recv(timeout=30))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closed:
        receive_message(websocket)
    return closed.value.rcvd.code


class Phone:
    def __init__(self, base_url, account):
        self.token = account.token
        self.email = account.email
        self.account_id = account.account_id
        self.http = create_http_client(base_url, account.token)

    def send_mutations(self, mutations):
        """Return the response of `PUT /sync`, whatever its status."""
        body = json.dumps({"mutations": mutations})
        return self.http.put("/sync", content=body, headers={"Content-Type": "application/json"})

    def send_records(self, *records):
        return self.send_mutations([build_mutation(record) for record in records])

    def push_records(self, *records):
        """Send `records` as one batch that must succeed, and return the latest revision."""
        return self.send_records(*records).raise_for_status().json()["revision"]

    def pull_page(self, since=0):
        return self.http.get("/sync", params={"since": since}).raise_for_status().json()

    def pull_records(self, since=0):
        return self.pull_page(since)["records"]

    def pull_live_records(self, record_type):
        records = self.pull_records()
        return [item for item in records if item["type"] == record_type and not item["deleted"]]

    def get_entitlement(self):
        return self.http.get("/entitlement").raise_for_status().json()

    @contextmanager
    def subscribe_to_updates(self):
        """Yield an authenticated WebSocket whose initial message has been read."""
        with connect_websocket(self.http) as websocket:
            websocket.send(json.dumps({"token": self.token}))
            receive_message(websocket)
            yield websocket
