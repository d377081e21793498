"""Merges live collections that have one name, and redirects mutations of the merged ones."""

import unicodedata
from collections.abc import Sequence
from uuid import UUID

from labelight.sync.conflicts import apply_record, restore_parent
from labelight.sync.queries import insert_merges, select_merges
from labelight.sync.records import CollectionItemRecord, CollectionRecord, Record
from labelight.sync.working_set import WorkingSet


def normalize_name(name: str) -> str:
    return unicodedata.normalize("NFC", name).strip().lower()


def get_collection_id(record: Record) -> UUID | None:
    match record:
        case CollectionRecord():
            return record.id
        case CollectionItemRecord():
            return record.collection_id
    return None


class CollectionMerger:
    def __init__(self, working_set: WorkingSet) -> None:
        self._working_set = working_set
        self._survivor_ids: dict[UUID, UUID] = {}
        self._names_before_batch: dict[UUID, str] = {}

    async def load_collections(self, records: Sequence[Record]) -> None:
        """Load what is needed to redirect `records` and to merge afterwards."""
        if not any(get_collection_id(record) for record in records):
            return
        working_set = self._working_set
        await working_set.load_records(CollectionRecord)
        self._survivor_ids = await select_merges(working_set.session, working_set.user.id)
        self._names_before_batch = {
            collection.id: normalize_name(collection.name)
            for collection in working_set.list_live_records(CollectionRecord)
        }
        items = [record for record in records if isinstance(record, CollectionItemRecord)]
        await self._load_move_targets([item for item in items if self.is_merged(item)])

    def is_merged(self, record: Record) -> bool:
        """Return whether `record` is a merged collection or an item of one."""
        return get_collection_id(record) in self._survivor_ids

    def redirect_record(self, record: Record) -> None:
        """Apply to the survivor a record for which `is_merged` is true."""
        match record:
            case CollectionItemRecord():
                self._redirect_item(record)
            # A rename is redirected. A deletion is not: its sender has never seen the survivor.
            case CollectionRecord(deleted=False):
                self._redirect_rename(record)

    async def merge_duplicates(self) -> None:
        working_set = self._working_set
        merges: dict[UUID, UUID] = {}
        survivors_by_name: dict[str, CollectionRecord] = {}
        collections = working_set.list_live_records(CollectionRecord)
        for collection in sorted(collections, key=self._rank_collection):
            survivor = survivors_by_name.setdefault(normalize_name(collection.name), collection)
            if survivor is not collection:
                merges[collection.id] = survivor.id
                working_set.put_record(collection.replace_fields(deleted=True))
        if not merges:
            return

        self._survivor_ids.update(merges)
        await insert_merges(working_set.session, working_set.user.id, merges)
        await working_set.load_records(CollectionItemRecord, collection_id=merges)
        items = list(filter(self.is_merged, working_set.list_live_records(CollectionItemRecord)))
        await self._load_move_targets(items)
        for item in items:
            self._move_item(item, overrides_removal=True)

    def _rank_collection(self, collection: CollectionRecord) -> tuple[object, ...]:
        """The collection that already had the name survives; otherwise the oldest does."""
        is_new_name = self._names_before_batch.get(collection.id) != normalize_name(collection.name)
        return (is_new_name, collection.created_at, collection.id)

    def _find_survivor_id(self, collection_id: UUID) -> UUID:
        # A survivor can itself be merged later. A merged id never becomes live, so no cycle forms.
        while collection_id in self._survivor_ids:
            collection_id = self._survivor_ids[collection_id]
        return collection_id

    def _copy_to_survivor(self, item: CollectionItemRecord) -> CollectionItemRecord:
        return item.replace_fields(collection_id=self._find_survivor_id(item.collection_id))

    async def _load_move_targets(self, items: list[CollectionItemRecord]) -> None:
        await self._working_set.load_stored_versions(list(map(self._copy_to_survivor, items)))

    def _redirect_rename(self, merged: CollectionRecord) -> None:
        survivor_key = (CollectionRecord, self._find_survivor_id(merged.id))
        if survivor := self._working_set.get_record(survivor_key):
            renamed = survivor.replace_fields(name=merged.name, updated_at=merged.updated_at)
            apply_record(self._working_set, renamed)

    def _redirect_item(self, item: CollectionItemRecord) -> None:
        # A first addition has the same result as if it had arrived before the merge.
        is_first_addition = not item.deleted and self._working_set.get_record(item.key) is None
        self._move_item(item, overrides_removal=is_first_addition)

    def _move_item(self, item: CollectionItemRecord, *, overrides_removal: bool) -> None:
        """Apply `item` under the survivor, and leave a tombstone under its old key.

        With `overrides_removal`, a newer removal of the product from the survivor does not win,
        because that removal was made in a collection that did not yet include this item.
        """
        working_set = self._working_set
        moved_item = self._copy_to_survivor(item)
        current = working_set.get_record(moved_item.key)
        if overrides_removal and current is not None and current.deleted:
            working_set.put_record(moved_item)
            restore_parent(working_set, moved_item)
        else:
            apply_record(working_set, moved_item)
        working_set.put_record(item.replace_fields(deleted=True))
