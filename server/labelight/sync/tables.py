"""Maps each record type to its table and its limit."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Table

from labelight.sync import models, records
from labelight.sync.records import Record


@dataclass(frozen=True)
class RecordTable:
    record_type: str
    model: type[models.RecordRow]
    # Per user, tombstones included.
    max_records: int

    @property
    def table(self) -> Table:
        return self.model.metadata.tables[self.model.__tablename__]


RECORD_TABLES: dict[type[Record], RecordTable] = {
    records.MemberRecord: RecordTable("member", models.MemberRow, 1_000),
    records.AllergenRecord: RecordTable("allergen", models.AllergenRow, 20_000),
    records.DietRecord: RecordTable("diet", models.DietRow, 5_000),
    records.AvoidTermRecord: RecordTable("avoidTerm", models.AvoidTermRow, 20_000),
    records.HistoryEntryRecord: RecordTable("historyEntry", models.HistoryEntryRow, 200_000),
    records.CollectionRecord: RecordTable("collection", models.CollectionRow, 5_000),
    records.CollectionItemRecord: RecordTable("collectionItem", models.CollectionItemRow, 100_000),
    records.LabelResultRecord: RecordTable("labelResult", models.LabelResultRow, 10_000),
}


def convert_to_columns(record: Record) -> dict[str, Any]:
    """Return JSON values by column name. The fields of `product` are columns of their own."""
    values = record.model_dump(mode="json", by_alias=False, exclude={"type"})
    product_values = values.pop("product", {})
    return {**values, **product_values}


def convert_to_fields(record_type: str, columns: Mapping[Any, Any]) -> dict[str, Any]:
    """Reverse `convert_to_columns`. Validation ignores the keys that a schema does not declare."""
    return {**columns, "type": record_type, "product": columns}
