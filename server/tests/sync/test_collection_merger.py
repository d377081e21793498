import pytest

from tests.support.records import (
    BARCODE,
    OTHER_BARCODE,
    build_collection,
    build_item,
    build_tombstone,
    edit_record,
    format_time,
)


def pull_barcodes_by_collection(phone):
    contents = {record["id"]: set() for record in phone.pull_live_records("collection")}
    for item in phone.pull_live_records("collectionItem"):
        contents[item["collectionId"]].add(item["barcode"])
    return contents


@pytest.fixture
def survivor(phone):
    collection = build_collection(name="Café", createdAt=format_time(1))
    phone.push_records(collection)
    return collection


@pytest.fixture
def duplicate(survivor):
    return build_collection(name=" CAFÉ ")


@pytest.fixture
def merged(phone, duplicate):
    phone.push_records(duplicate)
    return duplicate


@pytest.mark.parametrize("boundary_index", [0, 1])
def test_survivor_holds_the_products_of_both(phone, survivor, duplicate, boundary_index):
    phone.push_records(build_item(survivor))
    sequence = [duplicate, build_item(duplicate, barcode=OTHER_BARCODE)]

    phone.push_records(*sequence[:boundary_index])
    phone.push_records(*sequence[boundary_index:])

    assert pull_barcodes_by_collection(phone) == {survivor["id"]: {BARCODE, OTHER_BARCODE}}


@pytest.mark.parametrize("boundary_index", [0, 1])
def test_product_once_removed_from_the_survivor_is_still_merged(
    phone, survivor, duplicate, boundary_index
):
    phone.push_records(build_tombstone(build_item(survivor), 9))
    sequence = [duplicate, build_item(duplicate)]

    phone.push_records(*sequence[:boundary_index])
    phone.push_records(*sequence[boundary_index:])

    assert pull_barcodes_by_collection(phone) == {survivor["id"]: {BARCODE}}


def test_product_in_both_keeps_its_newer_version(phone, survivor, duplicate):
    newer_item = build_item(survivor, updatedAt=format_time(9), addedAt=format_time(9))
    phone.push_records(newer_item)

    phone.push_records(duplicate, build_item(duplicate))

    assert phone.pull_live_records("collectionItem") == [newer_item]


def test_oldest_survives_when_both_arrive_in_one_batch(phone):
    newer, older = build_collection(createdAt=format_time(5)), build_collection()

    phone.push_records(newer, older)

    assert phone.pull_live_records("collection") == [older]


def test_rename_to_an_existing_name_merges_the_stored_items(phone, survivor):
    renamed = build_collection(name="Drinks")
    phone.push_records(renamed, build_item(renamed))

    phone.push_records(edit_record(renamed, 5, name="café"))

    assert pull_barcodes_by_collection(phone) == {survivor["id"]: {BARCODE}}


def test_names_swapped_in_one_batch_do_not_merge(phone):
    first, second = build_collection(name="First"), build_collection(name="Second")
    phone.push_records(first, second)
    swapped = [edit_record(first, 5, name="Second"), edit_record(second, 5, name="First")]

    phone.push_records(*swapped)

    assert phone.pull_records() == swapped


def test_name_of_a_deleted_collection_can_be_reused(phone, survivor, duplicate):
    phone.push_records(build_tombstone(survivor, 5), duplicate)

    assert phone.pull_live_records("collection") == [duplicate]


def test_restored_collection_merges_into_the_one_that_took_its_name(phone):
    deleted, replacement = build_collection(), build_collection()
    phone.push_records(build_tombstone(deleted, 5), replacement)

    phone.push_records(build_item(deleted))

    assert pull_barcodes_by_collection(phone) == {replacement["id"]: {BARCODE}}


def test_redirected_addition_leaves_a_tombstone_under_its_old_key(phone, survivor, merged):
    since = phone.pull_page()["revision"]

    phone.push_records(build_item(merged))

    assert phone.pull_records(since) == [build_item(survivor), build_item(merged, deleted=True)]


@pytest.mark.parametrize(("minute", "expected_barcodes"), [(4, {BARCODE}), (6, set())])
def test_redirected_removal_wins_unless_older(phone, survivor, merged, minute, expected_barcodes):
    phone.push_records(build_item(merged, updatedAt=format_time(5)))

    phone.push_records(build_tombstone(build_item(merged), minute))

    assert pull_barcodes_by_collection(phone) == {survivor["id"]: expected_barcodes}


def test_stale_copy_of_a_moved_item_does_not_undo_its_removal(phone, survivor, merged):
    phone.push_records(build_item(merged))
    phone.push_records(build_tombstone(build_item(survivor), 5))

    phone.push_records(build_item(merged))

    assert pull_barcodes_by_collection(phone) == {survivor["id"]: set()}


def test_redirected_addition_restores_a_deleted_survivor(phone, survivor, merged):
    phone.push_records(build_tombstone(survivor, 5))

    phone.push_records(build_item(merged))

    assert pull_barcodes_by_collection(phone) == {survivor["id"]: {BARCODE}}


def test_redirect_follows_a_chain_of_merges(phone, survivor, merged):
    final_survivor = build_collection(name="Drinks")
    phone.push_records(final_survivor)
    phone.push_records(edit_record(survivor, 5, name="Drinks"))

    phone.push_records(build_item(merged))

    assert pull_barcodes_by_collection(phone) == {final_survivor["id"]: {BARCODE}}


def test_rename_of_a_merged_collection_renames_the_survivor(phone, survivor, merged):
    phone.push_records(edit_record(merged, 5, name="Drinks"))

    assert phone.pull_live_records("collection") == [edit_record(survivor, 5, name="Drinks")]


def test_deletion_of_a_merged_collection_keeps_the_survivor(phone, survivor, merged):
    phone.push_records(build_tombstone(merged, 5))

    assert phone.pull_live_records("collection") == [survivor]


def test_undone_deletion_of_a_merged_collection_keeps_its_items(phone, survivor, merged):
    item = build_item(merged)
    phone.push_records(item, build_tombstone(item, 5), build_tombstone(merged, 5))

    phone.push_records(edit_record(merged, 6), edit_record(item, 6))

    assert pull_barcodes_by_collection(phone) == {survivor["id"]: {BARCODE}}
