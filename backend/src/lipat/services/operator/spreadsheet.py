"""CSV text that a spreadsheet opens without an import dialog."""

import csv
from collections.abc import Iterable
from io import StringIO

from lipat.locales import Language

BYTE_ORDER_MARK = "\ufeff"
"""Without it, Excel reads UTF-8 in the system's legacy code page."""

# Excel splits on the list separator of the locale, which is a semicolon wherever the comma is the decimal mark.
DELIMITER_BY_LANGUAGE = {Language.ENGLISH: ",", Language.INDONESIAN: ";"}
FORMULA_PREFIXES = ("=", "+", "-", "@")

Cell = str | int | None


def format_csv_rows(rows: Iterable[Iterable[Cell]], language: Language) -> str:
    output = StringIO()
    writer = csv.writer(output, delimiter=DELIMITER_BY_LANGUAGE[language], quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows(map(_neutralize_formula, row) for row in rows)
    return output.getvalue()


def _neutralize_formula(cell: Cell) -> Cell:
    return f"'{cell}" if isinstance(cell, str) and cell.lstrip().startswith(FORMULA_PREFIXES) else cell
