"""The SQL of sync. Each function runs one statement, whatever the number of rows."""

from collections.abc import Iterable, Mapping
from datetime import timedelta
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CompoundSelect,
    Integer,
    Row,
    Table,
    any_,
    bindparam,
    cast,
    column,
    delete,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from labelight.sync.models import AppliedMutation, CollectionMerge
from labelight.sync.records import Record
from labelight.sync.tables import RECORD_TABLES, convert_to_fields

MUTATION_ID_RETENTION = timedelta(days=180)

RecordT = TypeVar("RecordT", bound=Record)


@cache
def build_changes_query() -> CompoundSelect[int, str, Any]:
    # A subquery hides the limit from the planner, which then always reads the revision indexes
    # in order. With a known limit, it sorts all rows of a user whose row count it underestimates.
    limit = select(bindparam("limit", type_=Integer)).scalar_subquery()
    selects = [
        select(
            entry.model.revision,
            literal(entry.record_type).label("record_type"),
            func.to_json(entry.table.table_valued()).label("columns"),
        )
        .where(entry.model.user_id == bindparam("user_id"))
        .where(entry.model.revision > bindparam("since"))
        .order_by(entry.model.revision)
        .limit(limit)
        for entry in RECORD_TABLES.values()
    ]
    return union_all(*selects).order_by("revision").limit(limit)


async def select_changes(
    session: AsyncSession, user_id: UUID, since: int, limit: int
) -> list[Row[int, str, Any]]:
    """Return the first rows after revision `since`, from one snapshot of all record tables."""
    parameters = {"user_id": user_id, "since": since, "limit": limit}
    return list(await session.execute(build_changes_query(), parameters))


async def select_records(
    session: AsyncSession,
    user_id: UUID,
    record_class: type[RecordT],
    allowed_values: Mapping[str, Iterable[object]],
) -> list[RecordT]:
    """Return the records in which each column of `allowed_values` has one of its values."""
    entry = RECORD_TABLES[record_class]
    query = select(entry.table).where(entry.model.user_id == user_id)
    for name, values in allowed_values.items():
        table_column = entry.table.columns[name]
        query = query.where(
            table_column == any_(cast([str(value) for value in values], ARRAY(table_column.type)))
        )
    result = await session.execute(query)
    return [
        record_class.model_validate(convert_to_fields(entry.record_type, row))
        for row in result.mappings()
    ]


@cache
def build_upsert(table: Table) -> Insert:
    """Build an upsert whose only parameter, `rows`, is a JSON array of objects."""
    rows = (
        func.jsonb_to_recordset(bindparam("rows", type_=JSONB))
        .table_valued(*(column(item.name, item.type) for item in table.columns))
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(table.columns.keys(), select(rows))
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={
            item: statement.excluded[item.name] for item in table.columns if not item.primary_key
        },
    )


async def upsert_rows(session: AsyncSession, table: Table, rows: list[dict[str, Any]]) -> None:
    await session.execute(build_upsert(table), {"rows": rows})


async def insert_mutation_ids(
    session: AsyncSession, user_id: UUID, mutation_ids: list[UUID]
) -> set[UUID]:
    """Mark `mutation_ids` as applied, and return those that were not marked before."""
    rows = select(
        literal(user_id), func.unnest(cast(mutation_ids, ARRAY(AppliedMutation.mutation_id.type)))
    )
    inserted_ids = await session.scalars(
        insert(AppliedMutation)
        .from_select(["user_id", "mutation_id"], rows)
        .on_conflict_do_nothing()
        .returning(AppliedMutation.mutation_id)
    )
    return set(inserted_ids)


async def delete_expired_mutation_ids(session: AsyncSession) -> None:
    is_expired = AppliedMutation.applied_at <= func.now() - MUTATION_ID_RETENTION
    await session.execute(delete(AppliedMutation).where(is_expired))


async def select_merges(session: AsyncSession, user_id: UUID) -> dict[UUID, UUID]:
    """Return the survivor's id for the id of each merged collection."""
    merges = await session.scalars(select(CollectionMerge).filter_by(user_id=user_id))
    return {merge.merged_id: merge.survivor_id for merge in merges}


async def insert_merges(session: AsyncSession, user_id: UUID, merges: dict[UUID, UUID]) -> None:
    rows = [
        {"user_id": user_id, "merged_id": merged_id, "survivor_id": survivor_id}
        for merged_id, survivor_id in merges.items()
    ]
    await session.execute(insert(CollectionMerge).values(rows))
