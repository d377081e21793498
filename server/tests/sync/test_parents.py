"""A collection with its items, and a member with its allergens, follow the same rules."""

import pytest

from tests.support.records import (
    OTHER_BARCODE,
    build_allergen,
    build_collection,
    build_diet,
    build_item,
    build_member,
    build_tombstone,
    edit_record,
)


@pytest.fixture(params=["collection", "member"])
def parent(request):
    return build_collection() if request.param == "collection" else build_member()


@pytest.fixture
def children(parent):
    if parent["type"] == "collection":
        return [build_item(parent), build_item(parent, barcode=OTHER_BARCODE)]
    return [build_allergen(memberId=parent["id"]), build_allergen(memberId=parent["id"])]


def test_parent_is_deleted_after_all_of_its_children(phone, parent, children):
    phone.push_records(parent, *children)
    tombstones = [build_tombstone(record, 5) for record in [*children, parent]]

    phone.push_records(*tombstones)

    assert phone.pull_records() == tombstones


def test_parent_stays_while_an_unseen_child_remains(phone, parent, children):
    since = phone.push_records(parent, *children)

    phone.push_records(build_tombstone(children[0], 5), build_tombstone(parent, 5))

    assert phone.pull_records(since) == [build_tombstone(children[0], 5), parent]


def test_late_child_restores_its_parent(phone, parent, children):
    since = phone.push_records(parent, build_tombstone(parent, 5))

    phone.push_records(children[0])

    assert phone.pull_records(since) == [children[0], edit_record(parent, 5)]


def test_losing_child_does_not_restore_its_parent(phone, parent, children):
    phone.push_records(build_tombstone(children[0], 5), build_tombstone(parent, 5))

    phone.push_records(children[0])

    assert phone.pull_live_records(parent["type"]) == []


def test_child_may_arrive_before_its_parent(phone, parent, children):
    phone.push_records(children[0])
    phone.push_records(parent)

    assert phone.pull_records() == [children[0], parent]


def test_parent_that_first_arrives_as_a_tombstone_stays_for_its_child(phone, parent, children):
    phone.push_records(children[0])

    phone.push_records(build_tombstone(parent, 5))

    assert phone.pull_live_records(parent["type"]) == [edit_record(parent, 5)]


@pytest.mark.parametrize("boundary_index", range(6))
def test_deletion_and_undo_allow_a_batch_boundary_anywhere(phone, parent, children, boundary_index):
    phone.push_records(parent, *children)
    deletion = [build_tombstone(record, 5) for record in [*children, parent]]
    undo = [edit_record(record, 6) for record in [parent, *children]]
    sequence = deletion + undo

    phone.push_records(*sequence[:boundary_index])
    phone.push_records(*sequence[boundary_index:])

    assert phone.pull_live_records(parent["type"]) == undo[:1]
    assert all(child in phone.pull_records() for child in undo[1:])


def test_diet_does_not_keep_a_member(phone):
    member = build_member()
    phone.push_records(member, build_diet(memberId=member["id"]))

    phone.push_records(build_tombstone(member, 5))

    assert phone.pull_live_records("member") == []
