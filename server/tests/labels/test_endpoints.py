import json
import tempfile
import threading
from concurrent.futures import ThreadPoolExecutor, as_completed
from contextlib import closing
from dataclasses import replace
from http.client import HTTPConnection

import pytest
from PIL import Image
from sqlalchemy import Pool, event

from dev.fake_ocr_engine import FAKE_INGREDIENTS_TEXT
from labelight.labels import endpoints
from labelight.labels.pool import POOL_CAPACITY
from labelight.labels.upload import MAX_PHOTO_BYTES, MAX_UPLOAD_BYTES
from tests.labels.rendering import encode_image
from tests.support.api_server import get_error

PHOTO = encode_image(Image.new("RGB", (64, 48), "white"))
MULTIPART_TYPE = "multipart/form-data; boundary=b"
PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n'


class BlockingEngine:
    def __init__(self):
        self.has_started = threading.Event()
        self.can_finish = threading.Event()

    def read_ingredients(self, photo, language):
        self.has_started.set()
        self.can_finish.wait(timeout=30)
        return "Water."


def send_photo(client, content=PHOTO):
    return client.post("/labels", files={"photo": ("label.jpg", content, "image/jpeg")})


def send_incomplete_request(phone, headers, body_start=b""):
    """Return the status and error code that arrive although the body never ends."""
    with closing(HTTPConnection(phone.http.base_url.netloc.decode(), timeout=30)) as connection:
        common_headers = {"Authorization": f"Bearer {phone.token}", "Content-Type": MULTIPART_TYPE}
        connection.request("POST", "/labels", body_start, common_headers | headers)
        response = connection.getresponse()
        return response.status, json.load(response)["code"]


@pytest.fixture
def premium_phone(sign_in):
    return sign_in(is_premium=True)


@pytest.fixture
def set_rate_limit(monkeypatch):
    def set_max_requests(max_requests):
        limit = replace(endpoints.LABEL_RATE_LIMIT, max_requests=max_requests)
        monkeypatch.setattr(endpoints, "LABEL_RATE_LIMIT", limit)

    return set_max_requests


class TestAccess:
    def test_returns_the_text_to_a_premium_user(self, premium_phone):
        assert send_photo(premium_phone.http).json() == {"ingredientsText": FAKE_INGREDIENTS_TEXT}

    def test_requires_a_token(self, api):
        assert get_error(send_photo(api)) == (401, "invalid_token")

    def test_refuses_a_free_user_before_reading_the_body(self, phone):
        assert send_incomplete_request(phone, {"Content-Length": "999"}) == (
            403,
            "premium_required",
        )

    def test_limits_the_requests_of_a_user(self, premium_phone, set_rate_limit):
        set_rate_limit(1)
        send_photo(premium_phone.http).raise_for_status()

        response = send_photo(premium_phone.http)

        assert get_error(response) == (429, "rate_limited")
        assert int(response.headers["Retry-After"]) > 0

    def test_counts_each_user_separately(self, premium_phone, sign_in, set_rate_limit):
        set_rate_limit(1)
        send_photo(premium_phone.http).raise_for_status()

        assert send_photo(sign_in(is_premium=True).http).status_code == 200


class TestUpload:
    def test_keeps_a_photo_of_the_maximum_size_in_memory(
        self, premium_phone, monkeypatch, tmp_path
    ):
        monkeypatch.setattr(tempfile, "tempdir", str(tmp_path / "missing"))

        assert send_photo(premium_phone.http, PHOTO.ljust(MAX_PHOTO_BYTES)).status_code == 200

    def test_refuses_one_byte_more(self, premium_phone):
        response = send_photo(premium_phone.http, PHOTO.ljust(MAX_PHOTO_BYTES + 1))

        assert get_error(response) == (413, "photo_too_large")

    def test_refuses_a_declared_size_before_reading_the_body(self, premium_phone):
        headers = {"Content-Length": str(2 * MAX_PHOTO_BYTES)}

        assert send_incomplete_request(premium_phone, headers) == (413, "photo_too_large")

    def test_refuses_a_chunked_body_while_it_streams(self, premium_phone):
        chunk = PART_HEADER + bytes(MAX_UPLOAD_BYTES)

        error = send_incomplete_request(
            premium_phone, {"Transfer-Encoding": "chunked"}, b"%x\r\n%b\r\n" % (len(chunk), chunk)
        )

        assert error == (413, "photo_too_large")

    def test_refuses_too_many_pixels(self, premium_phone):
        content = encode_image(Image.new("1", (6000, 6000)), "PNG")

        assert get_error(send_photo(premium_phone.http, content)) == (422, "too_many_pixels")

    def test_refuses_a_file_that_is_not_an_image(self, premium_phone):
        assert get_error(send_photo(premium_phone.http, b"%PDF-1.7")) == (415, "not_an_image")

    @pytest.mark.parametrize(
        "options",
        [
            {},
            {"json": {"photo": "text"}},
            {"files": {"picture": PHOTO}},
            {"files": {"photo": (None, "text")}},
            {"files": [("photo", PHOTO), ("photo", PHOTO)]},
            {"content": PHOTO, "headers": {"Content-Type": "multipart/form-data"}},
            {"content": PHOTO, "headers": {"Content-Type": MULTIPART_TYPE}},
            {"content": PART_HEADER + PHOTO, "headers": {"Content-Type": MULTIPART_TYPE}},
        ],
    )
    def test_refuses_a_body_without_exactly_one_photo(self, premium_phone, options):
        assert get_error(premium_phone.http.post("/labels", **options)) == (422, "invalid_request")


class TestPool:
    @pytest.fixture
    def engine(self):
        return BlockingEngine()

    @pytest.fixture
    def client(self, engine, start_api, sign_in):
        return sign_in(api=start_api(ocr_engine=engine), is_premium=True).http

    @pytest.fixture
    def start_uploads(self, engine, client):
        with ThreadPoolExecutor(POOL_CAPACITY + 1) as executor:
            yield lambda count: [executor.submit(send_photo, client) for _ in range(count)]
            engine.can_finish.set()

    def test_refuses_a_photo_when_full(self, start_uploads):
        response = next(as_completed(start_uploads(POOL_CAPACITY + 1))).result()

        assert get_error(response) == (503, "reader_busy")
        assert int(response.headers["Retry-After"]) > 0

    def test_serves_other_endpoints_when_full(self, client, start_uploads):
        next(as_completed(start_uploads(POOL_CAPACITY + 1)))

        assert client.get("/sync").status_code == 200

    def test_does_not_count_a_refusal(self, engine, client, start_uploads, set_rate_limit):
        set_rate_limit(POOL_CAPACITY + 1)
        uploads = start_uploads(POOL_CAPACITY + 1)
        next(as_completed(uploads))
        engine.can_finish.set()

        assert sum(upload.result().is_success for upload in uploads) == POOL_CAPACITY
        assert send_photo(client).status_code == 200

    def test_releases_the_slot_of_a_failed_photo(self, premium_phone):
        for _ in range(POOL_CAPACITY):
            send_photo(premium_phone.http, b"not an image")

        assert send_photo(premium_phone.http).status_code == 200

    def test_holds_no_database_connection_while_reading(self, engine, start_uploads, exit_stack):
        changes = []
        listeners = {
            "checkout": lambda *_: changes.append(1),
            "checkin": lambda *_: changes.append(-1),
        }
        for name, listener in listeners.items():
            event.listen(Pool, name, listener)
            exit_stack.callback(event.remove, Pool, name, listener)

        start_uploads(1)

        assert engine.has_started.wait(timeout=30)
        assert changes
        assert sum(changes) == 0
