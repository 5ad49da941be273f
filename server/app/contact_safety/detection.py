"""Finds personal contact details in text."""

import re

PHONE_OR_EMAIL_PATTERN = re.compile(r"\d(?:[ ._-]*\d){6,}|[\w.+-]{1,64}@[\w-]+\.[\w.]+")
URL_PATTERN = re.compile(r"(?:https?://|www\.)\S+")


def find_contact_spans(text: str) -> list[tuple[int, int]]:
    """Return the half-open code point ranges of `text` that hold contact details."""
    patterns = (PHONE_OR_EMAIL_PATTERN, URL_PATTERN)
    return sorted(match.span() for pattern in patterns for match in pattern.finditer(text))


def contains_phone_or_email(text: str) -> bool:
    """Check a social handle, which is exempt from the rules for links and handles."""
    return PHONE_OR_EMAIL_PATTERN.search(text) is not None
