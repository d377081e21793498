"""One table for each record type. Columns have the names of the record's fields."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index, SmallInteger, Text, func
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from labelight.accounts.models import User
from labelight.database import Base


class UserOwnedRow(Base):
    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class RecordRow(UserOwnedRow):
    __abstract__ = True

    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    deleted: Mapped[bool]

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        return (Index(None, "user_id", "revision"),)


class ProductColumns:
    name: Mapped[str | None]
    brand: Mapped[str | None]
    image_url: Mapped[str | None]
    kind: Mapped[str]
    light: Mapped[str]
    score: Mapped[int | None] = mapped_column(SmallInteger)
    additives: Mapped[list[str]] = mapped_column(ARRAY(Text))


class MemberRow(RecordRow):
    __tablename__ = "members"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    created_at: Mapped[datetime]


class AllergenRow(RecordRow):
    __tablename__ = "allergens"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    member_id: Mapped[str]
    allergen: Mapped[str]


class DietRow(RecordRow):
    __tablename__ = "diets"

    member_id: Mapped[str] = mapped_column(primary_key=True)
    diet: Mapped[str] = mapped_column(primary_key=True)


class AvoidTermRow(RecordRow):
    __tablename__ = "avoid_terms"

    member_id: Mapped[str] = mapped_column(primary_key=True)
    term: Mapped[str] = mapped_column(primary_key=True)


class HistoryEntryRow(ProductColumns, RecordRow):
    __tablename__ = "history_entries"

    barcode: Mapped[str] = mapped_column(primary_key=True)
    scanned_at: Mapped[datetime]


class CollectionRow(RecordRow):
    __tablename__ = "collections"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    created_at: Mapped[datetime]


class CollectionItemRow(ProductColumns, RecordRow):
    __tablename__ = "collection_items"

    # Not a foreign key: an item is kept even when it arrives before its collection.
    collection_id: Mapped[UUID] = mapped_column(primary_key=True)
    barcode: Mapped[str] = mapped_column(primary_key=True)
    added_at: Mapped[datetime]


class LabelResultRow(RecordRow):
    __tablename__ = "label_results"

    barcode: Mapped[str] = mapped_column(primary_key=True)
    ingredients_text: Mapped[str]
    kind: Mapped[str]
    name: Mapped[str | None]
    has_database_record: Mapped[bool]


class CollectionMerge(UserOwnedRow):
    """Redirects the mutations of a merged collection to the one that received its items."""

    __tablename__ = "collection_merges"

    merged_id: Mapped[UUID] = mapped_column(primary_key=True)
    survivor_id: Mapped[UUID]


class AppliedMutation(UserOwnedRow):
    __tablename__ = "applied_mutations"

    mutation_id: Mapped[UUID] = mapped_column(primary_key=True)
    applied_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
