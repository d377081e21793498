"""The records that one batch reads and changes, held in memory between bulk reads and writes."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from labelight.accounts.models import User
from labelight.sync.queries import RecordT, select_records, upsert_rows
from labelight.sync.records import Record, RecordKey
from labelight.sync.tables import RECORD_TABLES, convert_to_columns


class RecordLimitError(Exception):
    """The user has the maximum number of records of one type."""


class WorkingSet:
    def __init__(self, session: AsyncSession, user: User) -> None:
        """`user` must be locked in the transaction of `session`."""
        self.session = session
        self.user = user
        self._record_counts = Counter(user.record_counts)
        self._records: dict[RecordKey, Record] = {}
        self._live_child_keys: dict[RecordKey, set[RecordKey]] = defaultdict(set)
        # A dict serves as an ordered set, so that revisions follow the order of the batch.
        self._changed_keys: dict[RecordKey, None] = {}

    async def load_records(
        self, record_class: type[Record], **allowed_values: Iterable[object]
    ) -> None:
        """Load the matching records, without replacing those that are already in memory."""
        stored = await select_records(self.session, self.user.id, record_class, allowed_values)
        for record in stored:
            if record.key not in self._records:
                self._store_record(record)

    async def load_stored_versions(self, records: Sequence[Record]) -> None:
        for record_class in {type(record) for record in records}:
            same_type = [record for record in records if type(record) is record_class]
            key_values = {
                name: {getattr(record, name) for record in same_type}
                for name in record_class.key_fields
            }
            await self.load_records(record_class, **key_values)

    def get_record(self, key: RecordKey) -> Record | None:
        return self._records.get(key)

    def list_live_records(self, record_class: type[RecordT]) -> list[RecordT]:
        return [
            record
            for record in self._records.values()
            if type(record) is record_class and not record.deleted
        ]

    def has_live_children(self, key: RecordKey) -> bool:
        return bool(self._live_child_keys.get(key))

    def put_record(self, record: Record) -> None:
        """Add or replace a record. Adding one can raise `RecordLimitError`."""
        if record.key not in self._records:
            self._count_new_record(record)
        self._store_record(record)
        self.mark_changed(record.key)

    def mark_changed(self, key: RecordKey) -> None:
        """Give the record of `key`, if there is one, a new revision."""
        if key in self._records:
            self._changed_keys[key] = None

    async def save_changes(self) -> None:
        rows_by_class: dict[type[Record], list[dict[str, Any]]] = defaultdict(list)
        user_id = str(self.user.id)
        for revision, key in enumerate(self._changed_keys, start=self.user.sync_revision + 1):
            record = self._records[key]
            row = {**convert_to_columns(record), "user_id": user_id, "revision": revision}
            rows_by_class[type(record)].append(row)
        for record_class, rows in rows_by_class.items():
            await upsert_rows(self.session, RECORD_TABLES[record_class].table, rows)
        self.user.sync_revision += len(self._changed_keys)
        self.user.record_counts = dict(self._record_counts)

    def _count_new_record(self, record: Record) -> None:
        max_records = RECORD_TABLES[type(record)].max_records
        if self._record_counts[record.type] >= max_records:
            raise RecordLimitError(f"An account holds at most {max_records} {record.type} records.")
        self._record_counts[record.type] += 1

    def _store_record(self, record: Record) -> None:
        self._records[record.key] = record
        if record.parent_key is None:
            return
        if record.deleted:
            self._live_child_keys[record.parent_key].discard(record.key)
        else:
            self._live_child_keys[record.parent_key].add(record.key)
