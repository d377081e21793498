"""Builders of valid sync records, in their JSON form."""

from uuid import uuid4

BARCODE = "3017620422003"
OTHER_BARCODE = "5449000000996"
PRODUCT = {
    "name": "Crema de cacao",
    "brand": None,
    "imageUrl": "https://images.example.com/front.jpg",
    "kind": "food",
    "light": "red",
    "score": 25,
    "additives": ["e322", "e450i"],
}


def format_time(minute):
    """Return a past timestamp that increases with `minute`."""
    return f"2025-03-01T10:{minute:02}:00.123Z"


def build_record(record_type, fields):
    return {"type": record_type, "updatedAt": format_time(0), "deleted": False, **fields}


def build_member(**fields):
    defaults = {"id": str(uuid4()), "name": "Lucía", "createdAt": format_time(0)}
    return build_record("member", defaults | fields)


def build_allergen(**fields):
    defaults = {"id": str(uuid4()), "memberId": "owner", "allergen": "milk"}
    return build_record("allergen", defaults | fields)


def build_diet(**fields):
    return build_record("diet", {"memberId": "owner", "diet": "vegan"} | fields)


def build_avoid_term(**fields):
    return build_record("avoidTerm", {"memberId": "owner", "term": "palma"} | fields)


def build_history_entry(**fields):
    defaults = {"barcode": BARCODE, "scannedAt": format_time(0), "product": PRODUCT}
    return build_record("historyEntry", defaults | fields)


def build_history(record_count, first_index=0):
    indexes = range(first_index, first_index + record_count)
    return [build_history_entry(barcode=f"{index:013}") for index in indexes]


def build_collection(**fields):
    defaults = {"id": str(uuid4()), "name": "Snacks", "createdAt": format_time(0)}
    return build_record("collection", defaults | fields)


def build_item(collection, **fields):
    defaults = {
        "collectionId": collection["id"],
        "barcode": BARCODE,
        "addedAt": format_time(0),
        "product": PRODUCT,
    }
    return build_record("collectionItem", defaults | fields)


def build_label_result(**fields):
    defaults = {
        "barcode": BARCODE,
        "ingredientsText": "Azúcar, leche.\nSal.",
        "kind": "food",
        "name": "Dulce de leche",
        "hasDatabaseRecord": False,
    }
    return build_record("labelResult", defaults | fields)


def build_one_record_per_type():
    member = build_member()
    collection = build_collection()
    return [
        member,
        build_allergen(memberId=member["id"]),
        build_diet(),
        build_avoid_term(memberId=member["id"]),
        build_history_entry(),
        collection,
        build_item(collection),
        build_label_result(),
    ]


def edit_record(record, minute, **fields):
    return {**record, "updatedAt": format_time(minute), **fields}


def build_tombstone(record, minute):
    return edit_record(record, minute, deleted=True)


def build_mutation(record):
    return {"mutationId": str(uuid4()), "record": record}
