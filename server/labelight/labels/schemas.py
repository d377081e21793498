from pydantic import Field

from labelight.schemas import Schema


class LabelResponse(Schema):
    ingredients_text: str = Field(
        description="The ingredient list and its allergen statements. Empty if the photo has none."
    )
