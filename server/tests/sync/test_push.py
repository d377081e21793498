from datetime import datetime

import pytest

from tests.support.records import (
    build_allergen,
    build_avoid_term,
    build_diet,
    build_history_entry,
    build_label_result,
    build_member,
    build_mutation,
    build_one_record_per_type,
    build_tombstone,
    edit_record,
    format_time,
)

FAR_FUTURE = "9999-12-31T23:59:59.999Z"


@pytest.mark.parametrize(("minute", "expected_name"), [(4, "Stored"), (5, "Sent"), (6, "Sent")])
def test_mutation_wins_unless_it_is_older(phone, minute, expected_name):
    member = build_member(name="Stored", updatedAt=format_time(5))
    phone.push_records(member)

    phone.push_records(edit_record(member, minute, name="Sent"))

    assert [record["name"] for record in phone.pull_records()] == [expected_name]


def test_older_edit_does_not_restore_a_tombstone_of_any_type(phone):
    records = build_one_record_per_type()
    tombstones = [build_tombstone(record, 5) for record in records]
    phone.push_records(*tombstones)

    phone.push_records(*records)

    assert phone.pull_records() == tombstones


def test_mutations_with_one_timestamp_are_applied_in_order(phone):
    member = build_member()

    phone.push_records(member, {**member, "name": "Second"}, {**member, "name": "Third"})

    assert phone.pull_records() == [{**member, "name": "Third"}]


def test_future_timestamp_is_clamped_to_the_database_clock(phone, database):
    phone.push_records(build_diet(updatedAt=FAR_FUTURE))

    (now,) = database.execute("SELECT now()").fetchone()
    assert datetime.fromisoformat(phone.pull_records()[0]["updatedAt"]) <= now


def test_timestamps_are_returned_in_utc_with_milliseconds(phone):
    phone.push_records(build_history_entry(scannedAt="2025-03-01T12:00:00.123456+02:00"))

    assert phone.pull_records()[0]["scannedAt"] == "2025-03-01T10:00:00.123Z"


@pytest.mark.parametrize("timestamp", ["0001-01-01T00:00:00.000Z", FAR_FUTURE])
def test_record_with_an_extreme_date_can_be_read_and_edited(phone, timestamp):
    entry = build_history_entry(scannedAt=timestamp)
    phone.push_records(entry)

    phone.push_records(build_tombstone(entry, 1))

    assert phone.pull_records() == [build_tombstone(entry, 1)]


def test_retry_does_not_overwrite_a_later_edit(phone):
    mutation = build_mutation(build_diet(updatedAt=FAR_FUTURE))
    phone.send_mutations([mutation])
    phone.push_records(build_diet(updatedAt=FAR_FUTURE, deleted=True))

    phone.send_mutations([mutation]).raise_for_status()

    assert phone.pull_live_records("diet") == []


def test_mutation_repeated_within_a_batch_is_applied_once(phone):
    mutation = build_mutation(build_diet())

    phone.send_mutations([mutation, build_mutation(build_diet(deleted=True)), mutation])

    assert phone.pull_records() == [build_diet(deleted=True)]


def test_losing_mutation_puts_the_stored_record_in_the_next_pull(phone):
    stored = build_diet(updatedAt=format_time(5))
    since = phone.push_records(stored)

    phone.push_records(build_tombstone(stored, 1))

    assert phone.pull_records(since) == [stored]


def test_duplicate_mutation_puts_the_stored_record_in_the_next_pull(phone):
    mutation = build_mutation(build_diet())
    since = phone.send_mutations([mutation]).json()["revision"]

    phone.send_mutations([mutation])

    assert phone.pull_records(since) == [build_diet()]


def test_empty_batch_keeps_the_revision(phone):
    revision = phone.push_records(build_diet())

    assert phone.push_records() == revision


def test_allergen_removal_cancels_only_the_addition_that_it_names(phone):
    seen, unseen = build_allergen(), build_allergen()
    phone.push_records(seen, unseen)

    phone.push_records(build_tombstone(seen, 5))

    assert phone.pull_live_records("allergen") == [unseen]


@pytest.mark.parametrize(
    "text", ["🥜" * 40, "NULL", ' {a,"b"} \\u0000 ', "'; DROP TABLE diets; --%s"]
)
def test_text_is_stored_verbatim(phone, text):
    records = [build_avoid_term(term=text), build_label_result(ingredientsText=text)]
    latest_records = [edit_record(record, 5) for record in records]
    phone.push_records(*latest_records)

    phone.push_records(*records)

    assert phone.pull_records() == latest_records
