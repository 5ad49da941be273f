"""Rules for phone numbers in normalized text."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from app.contact_safety.normalization import Span

MIN_DIGIT_COUNT = 7

# Seven digits with only spaces and dashes between them. This rule has no exemption.
DIGIT_RUN = re.compile(r"\+?\d(?:[\s-]*+\d){6,}")

# Groups of 3, 3 and 4 digits with any separator: "202x555x0134", "202, 555, 0134".
GROUP_SEPARATOR = r"(?:[^\w$€£¥]{1,5}|[x_])"
TEN_DIGIT_GROUPS = re.compile(
    rf"(?<!\d)\d{{3}}{GROUP_SEPARATOR}\d{{3}}{GROUP_SEPARATOR}\d{{4}}(?!\d)"
)

# Ten digits, one at a time: "2, 0, 2, 5, 5, 5, 0, 1, 3, 4".
SINGLE_DIGIT_LIST = re.compile(r"\b\d(?:\W{1,3}\d\b){9,}")

PHONE_NUMBER_RULES = (DIGIT_RUN, TEN_DIGIT_GROUPS, SINGLE_DIGIT_LIST)

DAY_OR_MONTH = r"(?:[12]\d|3[01]|0?[1-9])"
YEAR = r"(?:19|20)\d\d"
TIME = r"(?:[01]?\d|2[0-3])[:h][0-5]\d"
DECIMAL = r"\d{1,3}\.\d{1,2}"
AMOUNT = r"\d{1,3}(?:[.,]\d{1,3})?"
# Numbers that are not part of a phone number, unless more digits are attached to them.
ORDINARY_NUMBER_FORMS = {
    "date": rf"{DAY_OR_MONTH}[./]{DAY_OR_MONTH}(?:[./](?:{YEAR}|\d\d))?",
    "year_first_date": rf"{YEAR}[./]{DAY_OR_MONTH}[./]{DAY_OR_MONTH}",
    "years": r"20[0-3]\d/20[0-3]\d",
    "times": rf"{TIME}(?:/{TIME}){{0,5}}",
    "price": rf"[$€£¥] ?{AMOUNT}",
    "quantities": rf"{AMOUNT}(?:/{AMOUNT}){{0,5}} ?(?:[%€]|(?:ml|g|oz|fl|mm|cm|mins?)\b)",
    "decimals": rf"{DECIMAL}(?:/{DECIMAL}){{0,5}}",
    "item_number": r"#\d{1,3}",
    "list_marker": r"^\d{1,2}[.)](?= +[a-z])",
    "shade_list": r"\b(?:shades?|sizes?|brush(?:es)?):? \d{1,3}(?:/\d{1,3}){1,5}",
}
ORDINARY_NUMBER = rf"(?<!\d)(?<!\d[./])(?:{'|'.join(ORDINARY_NUMBER_FORMS.values())})(?![./]?\d)"

# English, Spanish, French and German. No word is a prefix of another, so matching cannot backtrack.
DIGIT_WORD = re.compile(
    "zero|oh|one|two|three|four|five|six|seven|eight|nine"
    "|cero|uno|dos|tres|cuatro|cinco|seis|siete|ocho|nueve"
    "|zéro|deux|trois|quatre|cinq|sept|huit|neuf"
    "|null|eins|zwei|drei|vier|fünf|sechs|sieben|acht|neun",
    re.IGNORECASE,
)
MULTIPLIERS = {"double": 2, "triple": 3}

NUMBER_TOKEN = re.compile(
    rf"(?P<ordinary>{ORDINARY_NUMBER})"
    # The letters O, l and I stand for digits in a word that also has a digit: "2o2", "Ol2l".
    r"|(?P<digits>\b[oli]*+\d[\doli]*+\b|[+(]?\d+)"
    rf"|\b(?:(?P<multiplier>double|triple) )?(?P<words>(?:{DIGIT_WORD.pattern})+)\b",
    re.IGNORECASE | re.MULTILINE,
)
# What separates the groups of one number: "555.0134", "(202) 555".
GROUP_GAP = re.compile(r"\)?[ -]*|[\s-]+|(?:[^\w\s,]|_){1,3}")
# What may also separate the items of a list: "120, 128", "217 / 239".
LIST_GAP = re.compile(r"[\W_]{1,5}")


@dataclass(frozen=True)
class NumberToken:
    start: int
    end: int
    digit_count: int
    is_spelled: bool


def iterate_number_tokens(text: str) -> Iterator[NumberToken]:
    for match in NUMBER_TOKEN.finditer(text):
        if match["digits"]:
            yield NumberToken(*match.span(), len(match["digits"].lstrip("+(")), is_spelled=False)
        elif match["words"]:
            multiplier = MULTIPLIERS.get((match["multiplier"] or "").lower(), 1)
            word_count = len(DIGIT_WORD.findall(match["words"]))
            yield NumberToken(*match.span(), word_count * multiplier, is_spelled=True)


def is_same_number(text: str, tokens: list[NumberToken], next_token: NumberToken) -> bool:
    """A list gap continues a number only next to a spelled digit, or after a dialing prefix."""
    gap = text[tokens[-1].end : next_token.start]
    if GROUP_GAP.fullmatch(gap):
        return True
    has_dialing_prefix = text[tokens[0].start] in "+0" and "," not in gap
    is_spelled = tokens[-1].is_spelled or next_token.is_spelled
    return (has_dialing_prefix or is_spelled) and LIST_GAP.fullmatch(gap) is not None


def find_separated_numbers(text: str) -> list[Span]:
    """Find seven or more digits that are punctuated, spelled out or written with letters."""
    numbers: list[list[NumberToken]] = []
    for token in iterate_number_tokens(text):
        if numbers and is_same_number(text, numbers[-1], token):
            numbers[-1].append(token)
        else:
            numbers.append([token])
    return [
        (tokens[0].start, tokens[-1].end)
        for tokens in numbers
        if sum(token.digit_count for token in tokens) >= MIN_DIGIT_COUNT
    ]
