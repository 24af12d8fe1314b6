from typing import Any, Generic, Literal, Self, TypeVar
from uuid import UUID

from pydantic import Field, model_validator

from versine.schemas import ApiModel
from versine.sync.content import LiveSetupContent, PresetContent

# The largest integer that JavaScript represents exactly.
MAX_REVISION = 2**53 - 1

ContentT = TypeVar("ContentT", bound=ApiModel)


class DocumentWrite(ApiModel, Generic[ContentT]):
    base_revision: int = Field(
        ge=0,
        le=MAX_REVISION,
        strict=True,
        description="The revision that this edit started from; 0 for a new document.",
    )
    deleted: bool = Field(strict=True)
    content: ContentT | None = Field(description="Ignored when `deleted` is true.")

    @model_validator(mode="before")
    @classmethod
    def discard_deleted_content(cls, body: Any) -> Any:
        """A document that the server would reject can still be deleted."""
        if isinstance(body, dict) and body.get("deleted") is True:
            return {**body, "content": None}
        return body

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if self.content is None and not self.deleted:
            raise ValueError("content must not be null when deleted is false")
        return self


class DocumentRecord(ApiModel, Generic[ContentT]):
    id: UUID
    revision: int
    deleted: bool
    content: ContentT | None = Field(description="Null when `deleted` is true.")


RecordT = TypeVar("RecordT", bound=ApiModel)


class DocumentPage(ApiModel, Generic[RecordT]):
    records: list[RecordT]
    next_cursor: int = Field(description="The `since` of the next request.")
    has_more: bool


class ConflictDetail(ApiModel, Generic[RecordT]):
    code: Literal["revision_conflict"]
    message: str
    current: RecordT


class PresetWrite(DocumentWrite[PresetContent]):
    pass


class PresetRecord(DocumentRecord[PresetContent]):
    pass


class PresetPage(DocumentPage[PresetRecord]):
    pass


class PresetConflictResponse(ApiModel):
    error: ConflictDetail[PresetRecord]


class LiveSetupWrite(DocumentWrite[LiveSetupContent]):
    pass


class LiveSetupRecord(DocumentRecord[LiveSetupContent]):
    pass


class LiveSetupPage(DocumentPage[LiveSetupRecord]):
    pass


class LiveSetupConflictResponse(ApiModel):
    error: ConflictDetail[LiveSetupRecord]
