"""RFC 4180 text for export rows. common/fixtures/csv.json tests it in both languages."""

import csv
import io
from collections.abc import Iterable, Iterator
from functools import lru_cache

from cubemark.exports.rows import COLUMN_NAMES, ExportRow

BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")


def encode_csv(batches: Iterable[Iterable[ExportRow]]) -> Iterator[bytes]:
    """Yield the header, then one chunk per batch."""
    yield (BYTE_ORDER_MARK + format_lines([COLUMN_NAMES])).encode()
    for rows in batches:
        yield format_lines(map(format_cells, rows)).encode()


def format_lines(lines: Iterable[tuple[str, ...]]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(lines)
    return buffer.getvalue()


def format_cells(row: ExportRow) -> tuple[str, ...]:
    return (
        row.id,
        row.captured_at.isoformat(timespec="seconds"),
        row.mode,
        format_number(row.length),
        format_number(row.width),
        format_number(row.height),
        row.unit,
        format_number(row.volume),
        "" if row.actual_weight is None else format_number(row.actual_weight),
        format_number(row.dim_weight),
        format_number(row.chargeable_weight),
        escape_formula(row.barcode),
        escape_formula(row.reference),
        escape_formula(row.branch_name),
        escape_formula(row.created_by_name),
    )


@lru_cache(maxsize=32_768)
def format_number(number: float) -> str:
    return repr(number).removesuffix(".0")


def escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text
