"""Finds personal contact details in text."""

import re

CONTACT_PATTERN = re.compile(
    r"\d(?:[ -]*\d){6,}|[\w.+-]{1,64}@[\w-]+\.[\w.]+|(?:https?://|www\.)\S+"
)


def find_contact_spans(text: str) -> list[tuple[int, int]]:
    """Return the half-open code point ranges of `text` that hold contact details."""
    return [match.span() for match in CONTACT_PATTERN.finditer(text)]
