from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.contact_safety.validation import NoContactDetails
from app.core.schemas import ApiModel, Text

NoteText = Annotated[Text, Field(max_length=2000)]
BaseVersion = Annotated[
    int | None,
    Field(
        ge=0,
        le=2**31 - 1,
        description="The version on which the text is based. If it is outdated, the answer is 409.",
    ),
]


class SessionNoteUpdate(ApiModel):
    """An omitted text is unchanged. A text without its version is saved unconditionally."""

    private_notes: NoteText | None = None
    private_notes_version: BaseVersion = None
    recommended_products: Annotated[NoteText, NoContactDetails] | None = None
    recommended_products_version: BaseVersion = None


class OwnSessionNote(ApiModel):
    id: UUID | None = Field(default=None, description="Null until the first save.")
    booking_id: UUID
    private_notes: str = ""
    private_notes_version: int = 0
    recommended_products: str = ""
    recommended_products_version: int = 0
    previous_notes: str = Field(description="The latest notes from the client's earlier sessions.")
    previous_products: str = Field(description="The latest products from those sessions.")
