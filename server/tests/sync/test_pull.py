from concurrent.futures import ThreadPoolExecutor

from tests.support.records import (
    build_diet,
    build_history,
    build_member,
    build_one_record_per_type,
    build_tombstone,
)


def test_new_account_has_no_records(phone):
    assert phone.pull_page() == {"records": [], "revision": 0, "hasMore": False}


def test_second_phone_receives_every_record_type_unchanged_and_in_order(phone, sign_in):
    records = build_one_record_per_type()

    phone.push_records(*records)

    assert sign_in(phone.email).pull_records() == records


def test_tombstones_keep_their_fields(phone):
    tombstones = [build_tombstone(record, 1) for record in build_one_record_per_type()]

    phone.push_records(*tombstones)

    assert phone.pull_records() == tombstones


def test_only_changes_after_since_are_returned(phone):
    since = phone.push_records(build_member())
    revision = phone.push_records(build_diet())

    expected = {"records": [build_diet()], "revision": revision, "hasMore": False}
    assert phone.pull_page(since) == expected


def test_since_beyond_the_latest_revision_returns_the_latest_revision(phone):
    revision = phone.push_records(build_diet())

    assert phone.pull_page(10**30) == {"records": [], "revision": revision, "hasMore": False}


def test_pages_follow_revision_order_across_tables(phone):
    records = [*build_history(499), build_diet(), build_member(), *build_history(1, 499)]
    phone.push_records(*records[:300])
    phone.push_records(*records[300:])

    first_page = phone.pull_page()
    second_page = phone.pull_page(first_page["revision"])

    assert (first_page["records"], first_page["hasMore"]) == (records[:500], True)
    assert (second_page["records"], second_page["hasMore"]) == (records[500:], False)


def test_concurrent_writes_on_two_replicas_never_make_a_pull_skip(phone, sign_in, start_api):
    writers = [phone, sign_in(phone.email, api=start_api())]
    # Unequal sizes let a later transaction finish before an earlier one.
    batches = [
        [*build_history(1 if index % 2 else 60, index * 100), build_member()] for index in range(24)
    ]
    pulled_records = []
    revision = 0

    with ThreadPoolExecutor(8) as executor:
        pushes = [
            executor.submit(writers[index % 2].push_records, *batch)
            for index, batch in enumerate(batches)
        ]
        while not all(push.done() and push.result() <= revision for push in pushes):
            page = phone.pull_page(revision)
            pulled_records += page["records"]
            revision = page["revision"]

    assert [record for batch in batches for record in batch if record not in pulled_records] == []
