"""Last write wins, except that a parent with a live child is never deleted.

A member is the parent of its allergens, and a collection is the parent of its items.
"""

from collections.abc import Sequence
from uuid import UUID

from labelight.sync.records import Record
from labelight.sync.tables import RECORD_TABLES
from labelight.sync.working_set import WorkingSet


async def load_related_records(working_set: WorkingSet, records: Sequence[Record]) -> None:
    """Load the parents of `records`, and the children of the tombstones among them."""
    for child_class in RECORD_TABLES:
        if child_class.parent is None:
            continue
        parent_class, id_field = child_class.parent

        referenced_ids = {getattr(item, id_field) for item in records if type(item) is child_class}
        # The member id "owner" has no record.
        if parent_ids := {value for value in referenced_ids if isinstance(value, UUID)}:
            await working_set.load_records(parent_class, id=parent_ids)

        deleted_keys = {item.key for item in records if type(item) is parent_class and item.deleted}
        if deleted_ids := {parent_id for _, parent_id in deleted_keys}:
            await working_set.load_records(child_class, **{id_field: deleted_ids})


def apply_record(working_set: WorkingSet, record: Record) -> None:
    current = working_set.get_record(record.key)
    if current is not None and record.updated_at < current.updated_at:
        return
    if record.deleted and working_set.has_live_children(record.key):
        working_set.put_record(current or record.replace_fields(deleted=False))
        return
    working_set.put_record(record)
    if not record.deleted:
        restore_parent(working_set, record)


def restore_parent(working_set: WorkingSet, child: Record) -> None:
    parent = working_set.get_record(child.parent_key) if child.parent_key else None
    if parent is not None and parent.deleted:
        # `updated_at` is kept, so that an edit made on the tombstone (an undo) still wins.
        working_set.put_record(parent.replace_fields(deleted=False))
