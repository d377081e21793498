from dataclasses import replace

import pytest

from labelight.sync.records import CollectionItemRecord, HistoryEntryRecord
from labelight.sync.tables import RECORD_TABLES
from tests.support.api_server import get_error
from tests.support.records import (
    PRODUCT,
    build_allergen,
    build_avoid_term,
    build_collection,
    build_diet,
    build_history,
    build_history_entry,
    build_item,
    build_label_result,
    build_member,
    build_mutation,
    build_tombstone,
    edit_record,
)

INVALID_RECORDS = {
    "unknown type": build_diet(type="recipe"),
    "type with a lone surrogate": build_diet(type="\ud83e"),
    "not an object": None,
    "missing fields": {"type": "diet"},
    "NUL character": build_member(name="A\0"),
    "lone surrogate": build_member(name="A\ud83e"),
    "empty name": build_collection(name=""),
    "long name": build_collection(name="🥜" * 41),
    "short term": build_avoid_term(term="a"),
    "long text": build_label_result(ingredientsText="a" * 20_001),
    "impossible date": build_diet(updatedAt="2025-02-30T10:00:00.000Z"),
    "date without offset": build_diet(updatedAt="2025-03-01T10:00:00.000"),
    "date that overflows in UTC": build_diet(updatedAt="0001-01-01T00:00:00.000+14:00"),
    "unknown allergen": build_allergen(allergen="kiwi"),
    "malformed member id": build_allergen(memberId="me"),
    "string as boolean": build_diet(deleted="false"),
    "short barcode": build_history_entry(barcode="1234567"),
    "barcode with a line break": build_history_entry(barcode="12345678\n"),
    "score out of range": build_history_entry(product=PRODUCT | {"score": 10**20}),
    "score that is not a number": build_history_entry(product=PRODUCT | {"score": float("nan")}),
    "too many additives": build_history_entry(product=PRODUCT | {"additives": ["e100"] * 101}),
}


@pytest.fixture
def set_record_limit(monkeypatch):
    def set_limit(record_class, max_records):
        entry = replace(RECORD_TABLES[record_class], max_records=max_records)
        monkeypatch.setitem(RECORD_TABLES, record_class, entry)

    return set_limit


@pytest.mark.parametrize("record", INVALID_RECORDS.values(), ids=INVALID_RECORDS)
def test_every_invalid_mutation_is_named(phone, record):
    response = phone.send_records(record, build_diet(), record)

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["mutationIndexes"] == [0, 2]


def test_batch_of_more_than_500_mutations_is_refused_without_indexes(phone):
    response = phone.send_records(*build_history(501))

    assert get_error(response) == (422, "invalid_request")
    assert "mutationIndexes" not in response.json()


def test_every_mutation_past_the_record_limit_is_named(phone, set_record_limit):
    set_record_limit(HistoryEntryRecord, 2)
    stored, second, third, fourth = build_history(4)
    phone.push_records(stored)

    response = phone.send_records(second, third, stored, build_diet(), fourth, third)

    assert get_error(response) == (409, "record_limit_exceeded")
    assert response.json()["mutationIndexes"] == [1, 4, 5]


def test_refused_batch_stores_nothing(phone, set_record_limit):
    set_record_limit(HistoryEntryRecord, 0)

    phone.send_records(build_diet(), build_history_entry())

    assert phone.pull_records() == []


def test_other_mutations_of_a_refused_batch_can_be_resent(phone, set_record_limit):
    set_record_limit(HistoryEntryRecord, 0)
    mutation = build_mutation(build_diet())
    phone.send_mutations([mutation, build_mutation(build_history_entry())])

    phone.send_mutations([mutation])

    assert phone.pull_records() == [build_diet()]


def test_stored_record_can_be_deleted_at_the_limit(phone, set_record_limit):
    set_record_limit(HistoryEntryRecord, 1)
    phone.push_records(build_history_entry())

    phone.push_records(build_tombstone(build_history_entry(), 5))

    assert phone.pull_live_records("historyEntry") == []


def test_merge_past_the_item_limit_names_the_mutation_that_caused_it(phone, set_record_limit):
    set_record_limit(CollectionItemRecord, 1)
    renamed = build_collection(name="Drinks")
    phone.push_records(build_collection(name="Snacks"), renamed, build_item(renamed))

    response = phone.send_records(build_diet(), edit_record(renamed, 5, name="Snacks"))

    assert response.json()["mutationIndexes"] == [1]
