"""The 15 export columns and their unit conversions. common/fixtures/csv.json tests them in both languages."""

import re
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from cubemark.models.accounts import LengthUnit, WeightUnit

COLUMN_NAMES = (
    *("id", "capturedAt", "mode", "L", "W", "H", "unit", "volume"),
    *("actual", "dim", "chargeable", "barcode", "reference", "branch", "createdBy"),
)

CENTIMETRE_HUNDREDTHS_PER_INCH = 254
MILLIGRAM_HUNDREDTHS_PER_POUND = 45_359_237
SYMBOLOGY_IDENTIFIER = re.compile(r"^\][A-Za-z][0-9]")
CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f]")
NON_WHITESPACE_CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]")


class ExportRecord(NamedTuple):
    """A measurement with its lengths in hundredths of a centimetre and its weights in grams."""

    id_hex: str
    captured_at_unix_seconds: int
    mode: str
    length: int
    width: int
    height: int
    actual_weight: int | None
    dim_weight: int
    chargeable_weight: int
    barcode: str | None
    reference: str | None
    branch_name: str | None
    created_by_name: str


class ExportRow(NamedTuple):
    """The cells of one row, in the order of COLUMN_NAMES."""

    id: str
    captured_at: datetime
    mode: str
    length: float
    width: float
    height: float
    unit: str
    volume: float
    actual_weight: float | None
    dim_weight: float
    chargeable_weight: float
    barcode: str
    reference: str
    branch_name: str
    created_by_name: str


@dataclass(frozen=True)
class ExportLocale:
    time_zone: ZoneInfo
    length_unit: LengthUnit
    weight_unit: WeightUnit


def build_row(record: ExportRecord, locale: ExportLocale) -> ExportRow:
    length_scale = 100 if locale.length_unit is LengthUnit.CM else CENTIMETRE_HUNDREDTHS_PER_INCH
    convert_weight = convert_to_kilograms if locale.weight_unit is WeightUnit.KG else convert_to_pounds
    return ExportRow(
        format_uuid(record.id_hex),
        datetime.fromtimestamp(record.captured_at_unix_seconds, locale.time_zone),
        record.mode,
        divide_to_hundredths(record.length, length_scale),
        divide_to_hundredths(record.width, length_scale),
        divide_to_hundredths(record.height, length_scale),
        f"{locale.length_unit}/{locale.weight_unit}",
        divide_to_hundredths(record.length * record.width * record.height, length_scale**3),
        None if record.actual_weight is None else convert_weight(record.actual_weight),
        convert_weight(record.dim_weight),
        convert_weight(record.chargeable_weight),
        format_barcode(record.barcode or ""),
        replace_control_characters(record.reference or ""),
        replace_control_characters(record.branch_name or ""),
        replace_control_characters(record.created_by_name),
    )


def format_uuid(digits: str) -> str:
    """Give the result of `str(UUID(digits))` without building the object."""
    return f"{digits[:8]}-{digits[8:12]}-{digits[12:16]}-{digits[16:20]}-{digits[20:]}"


def divide_to_hundredths(dividend: int, divisor: int) -> float:
    """Round the quotient half up to two decimals. The rounding is done in integers, so it is exact."""
    return (dividend * 100 + divisor // 2) // divisor / 100


def convert_to_kilograms(grams: int) -> float:
    return grams / 1000


def convert_to_pounds(grams: int) -> float:
    return divide_to_hundredths(grams * 100_000, MILLIGRAM_HUNDREDTHS_PER_POUND)


def format_barcode(barcode: str) -> str:
    """Drop the scanner's prefix, which is not on the label, and show the GS1 separator as <GS>."""
    return CONTROL_CHARACTER.sub(" ", SYMBOLOGY_IDENTIFIER.sub("", barcode).replace("\x1d", "<GS>"))


def replace_control_characters(text: str) -> str:
    return NON_WHITESPACE_CONTROL_CHARACTER.sub(" ", text)
