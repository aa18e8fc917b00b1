"""The base model and field types of all request and response schemas."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from cubemark import limits

ItemT = TypeVar("ItemT")

SURROGATE_PATTERN = re.compile("[\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class ErrorResponse(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def sanitize_text(value: object) -> object:
    """Remove NUL and replace lone surrogates, which UTF-8 cannot encode, instead of refusing the whole record."""
    if not isinstance(value, str):
        return value
    return SURROGATE_PATTERN.sub("\ufffd", value).replace("\0", "")


def collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def convert_empty_to_none(value: str | None) -> str | None:
    return value or None


def normalize_email(email: str) -> str:
    if "=?" in email:  # The start of an RFC 2047 encoded word, which a mail header would decode.
        raise ValueError("An email address cannot contain =?.")
    return email.lower()


def reject_unix_time(value: object) -> object:
    """Pydantic would read 20270110 as seconds since 1970."""
    if isinstance(value, int | float) or (isinstance(value, str) and value.isdecimal()):
        raise ValueError("Use ISO 8601: 2027-01-10 for a date, and 2027-01-10T14:30:00+01:00 for a time.")
    return value


def check_year(value: date) -> date:
    if not limits.MIN_YEAR <= value.year <= limits.MAX_YEAR:
        raise ValueError(f"The year must be between {limits.MIN_YEAR} and {limits.MAX_YEAR}.")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


Sanitized = BeforeValidator(sanitize_text)
EmptyAsNone = AfterValidator(convert_empty_to_none)


def limit_text(max_length: int, min_length: int | None = None) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


Name = Annotated[str, limit_text(limits.MAX_NAME_LENGTH, min_length=1), BeforeValidator(collapse_whitespace), Sanitized]
Reference = Annotated[str, limit_text(limits.MAX_REFERENCE_LENGTH, min_length=1), Sanitized]
Email = Annotated[EmailStr, Field(max_length=limits.MAX_EMAIL_LENGTH), Sanitized, AfterValidator(normalize_email)]

# Blank optional text is stored as NULL.
OptionalReference = Annotated[Annotated[str, limit_text(limits.MAX_REFERENCE_LENGTH)] | None, Sanitized, EmptyAsNone]
OptionalBarcode = Annotated[Annotated[str, limit_text(limits.MAX_BARCODE_LENGTH)] | None, Sanitized, EmptyAsNone]
OptionalBarcodeType = Annotated[
    Annotated[str, limit_text(limits.MAX_BARCODE_TYPE_LENGTH)] | None, Sanitized, EmptyAsNone
]
OptionalNotes = Annotated[Annotated[str, limit_text(limits.MAX_NOTES_LENGTH)] | None, Sanitized, EmptyAsNone]
OptionalSearch = Annotated[Annotated[str, limit_text(limits.MAX_SEARCH_LENGTH)] | None, Sanitized, EmptyAsNone]

IsoFormat = BeforeValidator(reject_unix_time)
UtcDatetime = Annotated[AwareDatetime, IsoFormat, AfterValidator(check_year), AfterValidator(convert_to_utc)]
LocalDate = Annotated[date, IsoFormat, AfterValidator(check_year)]

WorkspaceIdQuery = Annotated[UUID, Query(alias="workspaceId")]

# Pydantic's default is a JSON string.
JsonDecimal = Annotated[Decimal, PlainSerializer(float, return_type=float, when_used="json")]
