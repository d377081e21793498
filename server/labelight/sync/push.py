"""Applies a batch of mutations in one transaction."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from labelight.accounts.service import lock_user
from labelight.errors import ApiError, ErrorCode
from labelight.notifications import publish_change
from labelight.schemas import normalize_timestamp
from labelight.sync.collection_merger import CollectionMerger
from labelight.sync.conflicts import apply_record, load_related_records
from labelight.sync.queries import insert_mutation_ids
from labelight.sync.records import Record
from labelight.sync.schemas import Mutation
from labelight.sync.working_set import RecordLimitError, WorkingSet


async def push_mutations(session: AsyncSession, user_id: UUID, mutations: list[Mutation]) -> int:
    """Apply `mutations` in order, and return the user's latest revision."""
    # Revisions are assigned under this lock, so they commit in order and no pull skips one.
    user = await lock_user(session, user_id)
    if not mutations:
        return user.sync_revision

    records = [mutation.record for mutation in mutations]
    working_set = WorkingSet(session, user)
    merger = CollectionMerger(working_set)
    await working_set.load_stored_versions(records)
    await load_related_records(working_set, records)
    await merger.load_collections(records)

    new_records = await register_new_mutations(session, user_id, mutations)
    await apply_records(working_set, merger, new_records)
    # A client ignores pulled versions of a record while it has a queued edit of it. It needs the
    # record in its next pull also when that edit lost or was a duplicate.
    for record in records:
        working_set.mark_changed(record.key)

    await working_set.save_changes()
    # A notification starts a sync, so a client that cannot clear its queue would resend in a loop.
    if new_records:
        await publish_change(session, user_id)
    return user.sync_revision


async def register_new_mutations(
    session: AsyncSession, user_id: UUID, mutations: Sequence[Mutation]
) -> dict[int, Record]:
    """Return, by index in the batch, the clamped record of each mutation that is not a retry."""
    mutation_ids = [mutation.mutation_id for mutation in mutations]
    new_ids = await insert_mutation_ids(session, user_id, mutation_ids)
    now = await read_database_clock(session)
    new_records: dict[int, Record] = {}
    for index, mutation in enumerate(mutations):
        if mutation.mutation_id in new_ids:
            new_ids.remove(mutation.mutation_id)
            new_records[index] = clamp_timestamp(mutation.record, now)
    return new_records


async def read_database_clock(session: AsyncSession) -> datetime:
    # now() is the transaction's start, which can precede writes made while it awaited the lock.
    result = await session.execute(select(func.clock_timestamp(type_=DateTime(timezone=True))))
    return normalize_timestamp(result.scalar_one())


def clamp_timestamp(record: Record, now: datetime) -> Record:
    return record.replace_fields(updated_at=now) if record.updated_at > now else record


async def apply_records(
    working_set: WorkingSet, merger: CollectionMerger, records: dict[int, Record]
) -> None:
    """Apply `records`, or raise an error that names every index that exceeds a record limit."""
    errors_by_index: dict[int, RecordLimitError] = {}
    for index, record in records.items():
        try:
            if merger.is_merged(record):
                merger.redirect_record(record)
            else:
                apply_record(working_set, record)
        except RecordLimitError as error:
            errors_by_index[index] = error

    try:
        await merger.merge_duplicates()
    except RecordLimitError as error:
        merged_indexes = [index for index, record in records.items() if merger.is_merged(record)]
        errors_by_index.update(dict.fromkeys(merged_indexes, error))

    if errors_by_index:
        indexes = sorted(errors_by_index)
        message = str(errors_by_index[indexes[0]])
        raise ApiError(ErrorCode.RECORD_LIMIT_EXCEEDED, message, mutation_indexes=indexes)
