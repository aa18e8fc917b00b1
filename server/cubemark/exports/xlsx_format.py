"""XLSX workbooks for export rows. Text goes into text cells, so a spreadsheet neither rounds nor evaluates it."""

from collections.abc import Iterable, Iterator
from datetime import datetime
from functools import partial
from itertools import chain
from pathlib import Path
from tempfile import TemporaryDirectory

from xlsxwriter import Workbook

from cubemark.exports.rows import COLUMN_NAMES, ExportRow

MAX_XLSX_ROW_COUNT = 100_000
COLUMN_WIDTHS = (38, 20, 10, 8, 8, 8, 8, 13, 10, 10, 12, 26, 20, 16, 20)
RICH_TEXT_PREFIX = "<r>"
CHUNK_BYTES = 256 * 1024


def encode_xlsx(batches: Iterable[Iterable[ExportRow]]) -> Iterator[bytes]:
    """Yield the workbook's bytes. XLSX is a ZIP archive, so it is complete on disk before the first chunk."""
    with TemporaryDirectory() as directory:
        path = Path(directory) / "export.xlsx"
        write_workbook(path, chain.from_iterable(batches))
        with path.open("rb") as file:
            yield from iter(partial(file.read, CHUNK_BYTES), b"")


def write_workbook(path: Path, rows: Iterable[ExportRow]) -> None:
    with Workbook(path, {"constant_memory": True, "remove_timezone": True, "tmpdir": path.parent}) as workbook:
        text_format = workbook.add_format({"num_format": "@"})
        time_format = workbook.add_format({"num_format": "yyyy-mm-dd hh:mm:ss"})
        sheet = workbook.add_worksheet("Measurements")
        for column_index, width in enumerate(COLUMN_WIDTHS):
            sheet.set_column(column_index, column_index, width)
        sheet.freeze_panes(1, 0)
        sheet.write_row(0, 0, COLUMN_NAMES, workbook.add_format({"bold": True}))
        for row_index, row in enumerate(rows, start=1):
            for column_index, value in enumerate(row):
                if isinstance(value, float):
                    sheet.write_number(row_index, column_index, value)
                elif isinstance(value, datetime):
                    sheet.write_datetime(row_index, column_index, value, time_format)
                elif value and value.startswith(RICH_TEXT_PREFIX):
                    # XlsxWriter would copy such a string into the sheet as XML. It escapes the runs of rich text.
                    sheet.write_rich_string(row_index, column_index, value[0], value[1], value[2:], text_format)
                elif value:
                    sheet.write_string(row_index, column_index, value, text_format)
