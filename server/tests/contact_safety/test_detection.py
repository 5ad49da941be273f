import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.contact_safety.detection import contains_phone_or_email, find_contact_spans

BLOCKED_DETAILS = [
    "555 123 4567",
    "2027-03-14",
    "555\n867\n5309",
    "415.555.0117",
    "867/5309",
    "06.48.15.16.23",
    "+1 (415) 555-0117",
    "030 / 481516",
    "415—555—0117",
    "415, 555, 0117",
    "415💄555💄0117",
    "4, 1, 5, 5, 5, 5, 0, 1, 1, 7",
    "८६७ ५३०९",
    "８６７－５３０９",
    "8️⃣6️⃣7️⃣5️⃣3️⃣0️⃣9️⃣",
    "867\u200b53\u200b09",
    "4l5 555 O1l7",
    "eight six seven, five three oh nine",
    "oh seven double seven triple nine",
    "eightsixsevenfivethreeohnine",
    "ocho seis siete 5309",
    "mia.rose+glam@example.co.uk",
    "mia at gmail dot com",
    "mia (at) example (dot) net",
    "mia@hotmail",
    "https://example.com/book?day=2",
    "www.mia-glam.example",
    "miaglam.com",
    "Miaglam.Com",
    "miaglam.studio",
    "miaglam.co.nz",
    "youtu.be/abc",
    "miaglam dot com",
    "@mia.glam",
    "insta mia_glam",
    "add me on snapchat as miaglam",
]

ORDINARY_TEXTS = [
    "I wear NC42",
    "NC42/NC44/NW43/NW45",
    "shades 110/115/125",
    "Brushes 217, 239, 224, 242",
    "Shades 01, 02, 03, 04, 05",
    "Dr.Jart+ first, then e.l.f. primer",
    "1.7 fl.oz/50 ml",
    "Lashes in 8/10/12/14 mm",
    "14/03/2027 at 10:30",
    "14.03.2027 10.15-11.00",
    "Tue 9:00-12:00/14:00-18:00",
    "12.99/14.99/19.99",
    "thanks.See you",
    "lovely.Shop around first",
    "awww.So pretty",
    "Put a dot in the inner corner, then dot it on",
    "I'm @home from 5, see you @6pm",
    "Oh, one more thing: two coats",
    "My Instagram is full of bridal looks",
    "1. Skin tint 220\n2. 217 brush\n3. NC42 (30 ml) - $39.00\n4. Liner #02\n5. SPF 50",
    "• Lipstick 999\n• 217 / 239 / 224 brushes\n• Gloss 2.0",
    "",
]


def list_matched_texts(text):
    return [text[start:end] for start, end in find_contact_spans(text)]


@pytest.mark.parametrize("detail", BLOCKED_DETAILS)
def test_span_covers_exactly_the_contact_detail(detail):
    assert list_matched_texts(f"Hi 👋🏽 use {detail}, thanks") == [detail]


@pytest.mark.parametrize("text", ORDINARY_TEXTS)
def test_ordinary_text_has_no_span(text):
    assert list_matched_texts(text) == []


def test_each_detail_has_its_own_span():
    assert list_matched_texts("mia@example.com or 867-5309") == ["mia@example.com", "867-5309"]


@pytest.mark.parametrize(
    ("handle", "expected"),
    [
        ("miaglam.com", False),
        ("@mia_glam_1990", False),
        ("https://tiktok.com/@mia.glam", False),
        ("mia_415_555_0117", True),
        ("mia@example.com", True),
    ],
)
def test_handle_is_checked_for_phone_and_email_only(handle, expected):
    assert contains_phone_or_email(handle) is expected


DIGIT_RUNS = st.from_regex(r"\d(?:[ -]{0,4}\d){6,12}", fullmatch=True)
EMAIL_ADDRESSES = st.from_regex(
    r"[A-Za-z0-9._%+-]{1,80}@[A-Za-z0-9][A-Za-z0-9.-]{0,20}\.[A-Za-z]{2,8}", fullmatch=True
)
URLS = st.from_regex(r"(?:https?://|HTTP://| www\.)[!-~]{1,30}", fullmatch=True)


@pytest.mark.parametrize("details", [DIGIT_RUNS, EMAIL_ADDRESSES, URLS], ids=["run", "mail", "url"])
@settings(max_examples=300)
@given(data=st.data(), prefix=st.text(max_size=20), suffix=st.text(max_size=20))
def test_digit_run_email_and_url_are_blocked_in_any_context(details, data, prefix, suffix):
    assert find_contact_spans(prefix + data.draw(details) + suffix)


@given(st.lists(st.sampled_from(BLOCKED_DETAILS) | st.text(max_size=5)).map("".join))
def test_spans_are_sorted_disjoint_and_inside_the_text(text):
    boundaries = [index for span in find_contact_spans(text) for index in span]

    assert boundaries == sorted(set(boundaries))
    assert all(0 <= index <= len(text) for index in boundaries)
