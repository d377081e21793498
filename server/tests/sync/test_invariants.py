"""Seeded random batches of collection edits, in orders that no single phone would send."""

import random

import pytest

from tests.support.records import BARCODE, OTHER_BARCODE, build_collection, build_item, edit_record


def get_key(record):
    return record.get("id") or (record["collectionId"], record["barcode"])


def generate_record(generator, collections):
    collection = {**generator.choice(collections), "name": generator.choice("AaBCDE")}
    item = build_item(collection, barcode=generator.choice([BARCODE, OTHER_BARCODE]))
    record = generator.choice([collection, item])
    return edit_record(record, generator.randrange(60), deleted=generator.random() < 0.4)


def assert_collections_are_settled(records):
    collections = [record for record in records if record["type"] == "collection"]
    live_names = [record["name"].lower() for record in collections if not record["deleted"]]
    deleted_ids = {record["id"] for record in collections if record["deleted"]}
    ids_with_items = {record.get("collectionId") for record in records if not record["deleted"]}
    assert len(live_names) == len(set(live_names))
    assert deleted_ids.isdisjoint(ids_with_items)


@pytest.mark.parametrize("seed", range(10))
def test_incremental_pulls_always_give_settled_collections(phone, seed):
    generator = random.Random(seed)
    collections = [build_collection(id=f"00000000-0000-4000-8000-{i:012}") for i in range(5)]
    replica = {}
    revision = 0

    for _ in range(15):
        batch = [generate_record(generator, collections) for _ in range(generator.randint(1, 5))]
        since, revision = revision, phone.push_records(*batch)
        changes = {get_key(record): record for record in phone.pull_records(since)}
        replica.update(changes)

        assert changes.keys() >= set(map(get_key, batch))
        assert_collections_are_settled(replica.values())

    assert replica == {get_key(record): record for record in phone.pull_records()}
