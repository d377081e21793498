"""The record types that are synchronised. A tombstone has `deleted` set and keeps its fields."""

from collections.abc import Hashable
from typing import Annotated, ClassVar, Literal, NamedTuple, Self
from uuid import UUID

from pydantic import Field, StrictBool, StrictInt
from typing_extensions import TypeAliasType

from labelight.schemas import Schema, StorableText, Timestamp

Barcode = Annotated[str, Field(pattern=r"^[0-9]{8,14}$")]
Name = Annotated[StorableText, Field(min_length=1, max_length=40)]
MemberId = UUID | Literal["owner"]
ProductKind = Literal["food", "cosmetic"]
Diet = Literal["vegan", "vegetarian", "keto", "palm_free"]
Allergen = Literal[
    "gluten",
    "crustaceans",
    "eggs",
    "fish",
    "peanuts",
    "soy",
    "milk",
    "nuts",
    "celery",
    "mustard",
    "sesame",
    "sulphites",
    "lupin",
    "molluscs",
]

# The record's class, followed by the values of its `key_fields`.
RecordKey = tuple[Hashable, ...]


class ProductSummary(Schema):
    name: Annotated[StorableText, Field(max_length=300)] | None
    brand: Annotated[StorableText, Field(max_length=300)] | None
    image_url: Annotated[StorableText, Field(max_length=1000)] | None
    kind: ProductKind
    light: Literal["green", "orange", "red", "grey"]
    score: Annotated[StrictInt, Field(ge=0, le=100)] | None
    additives: list[Annotated[StorableText, Field(max_length=16)]] = Field(max_length=100)


class ParentReference(NamedTuple):
    """Names the field of a child record that holds its parent's id."""

    record_class: type["Record"]
    id_field: str


class Record(Schema):
    key_fields: ClassVar[tuple[str, ...]]
    parent: ClassVar[ParentReference | None] = None

    type: str
    updated_at: Timestamp
    deleted: StrictBool

    @property
    def key(self) -> RecordKey:
        return (self.__class__, *(getattr(self, name) for name in self.key_fields))

    @property
    def parent_key(self) -> RecordKey | None:
        if self.parent is None:
            return None
        return (self.parent.record_class, getattr(self, self.parent.id_field))

    def replace_fields(self, **values: object) -> Self:
        return self.model_copy(update=values)


class MemberRecord(Record):
    key_fields = ("id",)

    type: Literal["member"]
    id: UUID
    name: Name
    created_at: Timestamp


class AllergenRecord(Record):
    """Each addition has a new `id`, so a removal cancels only the additions that it names."""

    key_fields = ("id",)
    parent = ParentReference(MemberRecord, "member_id")

    type: Literal["allergen"]
    id: UUID
    member_id: MemberId
    allergen: Allergen


class DietRecord(Record):
    key_fields = ("member_id", "diet")

    type: Literal["diet"]
    member_id: MemberId
    diet: Diet


class AvoidTermRecord(Record):
    key_fields = ("member_id", "term")

    type: Literal["avoidTerm"]
    member_id: MemberId
    term: StorableText = Field(min_length=2, max_length=40)


class HistoryEntryRecord(Record):
    key_fields = ("barcode",)

    type: Literal["historyEntry"]
    barcode: Barcode
    scanned_at: Timestamp
    product: ProductSummary


class CollectionRecord(Record):
    key_fields = ("id",)

    type: Literal["collection"]
    id: UUID
    name: Name
    created_at: Timestamp


class CollectionItemRecord(Record):
    key_fields = ("collection_id", "barcode")
    parent = ParentReference(CollectionRecord, "collection_id")

    type: Literal["collectionItem"]
    collection_id: UUID
    barcode: Barcode
    added_at: Timestamp
    product: ProductSummary


class LabelResultRecord(Record):
    key_fields = ("barcode",)

    type: Literal["labelResult"]
    barcode: Barcode
    ingredients_text: StorableText = Field(max_length=20_000)
    kind: ProductKind
    name: Name | None
    has_database_record: StrictBool


SyncRecord = TypeAliasType(
    "SyncRecord",
    Annotated[
        MemberRecord
        | AllergenRecord
        | DietRecord
        | AvoidTermRecord
        | HistoryEntryRecord
        | CollectionRecord
        | CollectionItemRecord
        | LabelResultRecord,
        Field(discriminator="type"),
    ],
)
