"""Finds personal contact details in text, in time linear in its length."""

import re
from collections.abc import Iterable

from app.contact_safety.addresses import ACCOUNT_RULES, EMAIL_RULES, LINK_RULES
from app.contact_safety.normalization import Span, normalize_text
from app.contact_safety.phone_numbers import PHONE_NUMBER_RULES, find_separated_numbers


def find_contact_spans(text: str) -> list[Span]:
    """Return the sorted, disjoint code point ranges of `text` that hold contact details."""
    normalized = normalize_text(text)
    spans = find_phone_and_email_spans(normalized.text)
    spans += match_rules(LINK_RULES + ACCOUNT_RULES, normalized.text)
    return [normalized.get_source_span(span) for span in merge_spans(spans)]


def contains_phone_or_email(text: str) -> bool:
    """Check a social handle, which is exempt from the rules for links and accounts."""
    return bool(find_phone_and_email_spans(normalize_text(text).text))


def find_phone_and_email_spans(text: str) -> list[Span]:
    return find_separated_numbers(text) + match_rules(PHONE_NUMBER_RULES + EMAIL_RULES, text)


def match_rules(rules: Iterable[re.Pattern[str]], text: str) -> list[Span]:
    return [match.span() for rule in rules for match in rule.finditer(text)]


def merge_spans(spans: Iterable[Span]) -> list[Span]:
    merged_spans: list[Span] = []
    for start, end in sorted(spans):
        if merged_spans and start <= merged_spans[-1][1]:
            previous_start, previous_end = merged_spans[-1]
            merged_spans[-1] = (previous_start, max(previous_end, end))
        else:
            merged_spans.append((start, end))
    return merged_spans
