"""Search normalisation. common/fixtures/search.json tests it in both languages.

Every step has an exact JavaScript counterpart, which is why str.casefold and the Unicode classes \\s and \\d are
not used.
"""

import re
import unicodedata

SEPARATOR_RUN = re.compile(r"[\x00-\x20\x7f]+")
SYMBOLOGY_IDENTIFIER = re.compile(r"^\][a-z][0-9]")
APPLICATION_IDENTIFIER = re.compile(r"\(([0-9]{2,4})\)")
BARCODE_SEPARATOR = re.compile(r" |<gs>")
UPC_A = re.compile(r"[0-9]{12}")


def normalize_text(text: str) -> str:
    """Fold case and compatibility forms, and replace each run of spaces and control characters with one space."""
    lower_case = unicodedata.normalize("NFKC", text).lower()
    folded = lower_case.replace("ς", "\N{GREEK SMALL LETTER SIGMA}").replace("ß", "ss").replace("i\u0307", "i")
    return SEPARATOR_RUN.sub(" ", folded).strip(" ")


def normalize_barcode(barcode: str) -> str:
    """Return the form that Android scans, iOS scans and typed entries of one label have in common."""
    code = SYMBOLOGY_IDENTIFIER.sub("", normalize_text(barcode))
    code = APPLICATION_IDENTIFIER.sub(r"\1", code)
    code = BARCODE_SEPARATOR.sub("", code)
    return f"0{code}" if UPC_A.fullmatch(code) else code


def build_search_text(reference: str | None, barcode: str | None, notes: str | None) -> str:
    """Join the searchable forms with line feeds. No term contains one, so a match cannot span two fields."""
    forms = [
        normalize_text(reference or ""),
        normalize_barcode(barcode or ""),
        normalize_text(barcode or ""),
        normalize_text(notes or ""),
    ]
    return "\n".join(form for form in dict.fromkeys(forms) if form)


def build_search_terms(query: str) -> list[str]:
    """Return the substrings of which a matching search text contains at least one; none for a blank query."""
    text_term = normalize_text(query)
    barcode_term = normalize_barcode(query)
    if not text_term:
        return []
    return [text_term] if not barcode_term or text_term in barcode_term else [text_term, barcode_term]
