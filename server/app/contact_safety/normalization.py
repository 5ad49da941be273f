"""Reduces typographic variants to ASCII, so that each rule handles one form."""

import unicodedata
from dataclasses import dataclass
from functools import lru_cache

# A half-open range of code points.
Span = tuple[int, int]

# Zero-width characters, variation selectors, combining accents and keycaps.
IGNORED_CATEGORIES = ("Cf", "Mn", "Me")
ASCII_EQUIVALENTS = {"\N{MINUS SIGN}": "-", "\N{IDEOGRAPHIC FULL STOP}": "."}


@dataclass(frozen=True)
class NormalizedText:
    text: str
    # For each character of `text`, its index in the source; then the source's length.
    source_indexes: list[int]

    def get_source_span(self, span: Span) -> Span:
        start, end = span
        return self.source_indexes[start], self.source_indexes[end]


@lru_cache(maxsize=4096)
def normalize_character(character: str) -> str:
    """Return one character, or an empty string for a character that is ignored."""
    category = unicodedata.category(character)
    if category in IGNORED_CATEGORIES:
        return ""
    if character.isdigit():
        return str(unicodedata.digit(character))
    if category == "Pd":
        return "-"
    compatible_form = ASCII_EQUIVALENTS.get(character) or unicodedata.normalize("NFKC", character)
    return compatible_form if len(compatible_form) == 1 else character


def normalize_text(source: str) -> NormalizedText:
    characters = [normalize_character(character) for character in source]
    source_indexes = [index for index, character in enumerate(characters) if character]
    return NormalizedText("".join(characters), [*source_indexes, len(source)])
