import asyncio
import json

import pytest
from sqlalchemy import make_url, select

from labelight.database import DATABASE_UNAVAILABLE_ERRORS, open_connection, open_database
from tests.support.api_server import get_error
from tests.support.phone import connect_websocket, receive_close_code, receive_message
from tests.support.records import build_diet
from tests.support.sign_in import request_code
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture
def proxy(database, exit_stack):
    proxy = TcpProxy(database.info.host, database.info.port)
    proxy.start()
    exit_stack.callback(proxy.stop)
    return proxy


@pytest.fixture
def proxy_settings(proxy, database_url):
    url = make_url(database_url).set(host="127.0.0.1", port=proxy.port)
    url = url.difference_update_query(["host", "port"])
    return {
        "database_url": url.render_as_string(hide_password=False),
        "database_timeout_seconds": 2,
    }


@pytest.fixture
def proxied_phone(proxy_settings, start_api, sign_in):
    phone = sign_in(api=start_api(proxy_settings))
    phone.pull_page()
    return phone


def test_requests_get_503_during_an_outage(proxied_phone, proxy):
    proxy.stop()

    responses = [
        proxied_phone.http.get("/health"),
        proxied_phone.http.get("/sync"),
        proxied_phone.send_records(build_diet()),
        request_code(proxied_phone.http, proxied_phone.email),
    ]

    assert set(map(get_error, responses)) == {(503, "service_unavailable")}


def test_first_request_after_an_outage_succeeds(proxied_phone, proxy):
    proxy.stop()
    proxy.start()

    assert proxied_phone.send_records(build_diet()).status_code == 200


def test_api_that_started_during_an_outage_recovers(proxy, proxy_settings, start_api):
    proxy.stop()
    api = start_api(proxy_settings)
    assert api.get("/health").status_code == 503

    proxy.start()

    assert api.get("/health").json() == {"status": "ok"}


def test_new_websocket_is_told_to_retry_during_an_outage(proxied_phone, proxy):
    proxy.stop()

    with connect_websocket(proxied_phone.http) as websocket:
        websocket.send(json.dumps({"token": proxied_phone.token}))

        assert receive_close_code(websocket) == 1013


def test_changes_made_during_and_after_an_outage_are_announced(proxied_phone, proxy, sign_in):
    second_phone = sign_in(proxied_phone.email)

    with proxied_phone.subscribe_to_updates() as websocket:
        proxy.stop()
        second_phone.push_records(build_diet())
        proxy.start()
        assert receive_message(websocket) == {"type": "changed"}

        second_phone.push_records(build_diet(diet="keto"))
        assert receive_message(websocket) == {"type": "changed"}


def test_unresponsive_connection_is_replaced(proxied_phone, proxy):
    proxy.discard_traffic()

    assert proxied_phone.send_records(build_diet()).status_code == 200


def test_unresponsive_listen_connection_is_replaced(proxied_phone, proxy, sign_in):
    with proxied_phone.subscribe_to_updates() as websocket:
        proxy.discard_traffic()

        sign_in(proxied_phone.email).push_records(build_diet())

        assert receive_message(websocket) == {"type": "changed"}


def test_abandoned_transaction_releases_the_user_lock(database_url, phone):
    async def push_during_abandoned_transaction():
        connection = await open_connection(database_url, timeout_seconds=1)
        await connection.execute("SELECT FROM users WHERE id = %s FOR UPDATE", [phone.account_id])
        response = phone.send_records(build_diet())
        await connection.close()
        return response

    assert asyncio.run(push_during_abandoned_transaction()).status_code == 200


def test_statement_without_a_response_fails_as_unavailable(proxy, proxy_settings):
    async def query_unresponsive_database():
        async with (
            open_database(proxy_settings["database_url"], timeout_seconds=1) as session_factory,
            session_factory() as session,
        ):
            await session.connection()
            proxy.discard_traffic()
            await session.execute(select(1))

    with pytest.raises(DATABASE_UNAVAILABLE_ERRORS):
        asyncio.run(query_unresponsive_database())
