"""Malformed and boundary values for each kind of input."""

import base64
import json
from io import BytesIO
from uuid import UUID

from PIL import Image

from tests.helpers.images import encode_image

NIL_ID = str(UUID(int=0))
WRONG_TYPES = [None, True, -1.5, "text", [None], {"\ud800": "\x00"}]
STRINGS = [
    "",
    " \n\t",
    "valid\x00text",
    "valid\ud800text",
    "a\r\nBcc: b",
    "{0} %s \\ ';--",
    "İß\u202e٣",
]
INTEGERS = [-1, 0, 2**31, 2**63, -(10**400), 1e308, float("nan"), float("inf"), "٣"]
YEARS = ["0000", "0001", "1999", "2000", "2200", "2201", "9999"]
FORMAT_VALUES = {
    "uuid": [NIL_ID, NIL_ID[1:], "\x00", "\ud800"],
    "date": [
        *(f"{year}-{day}" for year in YEARS for day in ("01-01", "12-31")),
        "2027-02-29",
        1e18,
    ],
    "date-time": [
        *(f"{year}-01-01T00:00:00+23:59" for year in YEARS),
        *(f"{year}-12-31T23:59:59.999999-23:59" for year in YEARS),
        *("2027-02-01T08:00:00", "2027-02-01T23:59:60Z", "2027-02-01", 1e18, "\x00"),
    ],
}

SORT_VALUES = [
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-02-01T08:00:00"),
    *("\x00", "\ud800", None, 2**31, 2**63, 1e999),
]
CURSORS = [
    base64.urlsafe_b64encode(json.dumps(sort_key).encode()).decode()
    for sort_key in [[], {}, [NIL_ID], *([value, NIL_ID] for value in SORT_VALUES)]
]
# Additional values for the inputs with these names.
NAMED_VALUES = {
    "cursor": [*CURSORS, "=", "A", "_w=="],
    "timeZone": ["Mars/Base", "../UTC", "America", "utc", "posixrules", "Factory", "Etc/GMT-14"],
    "email": ["@", "a@b", "a@\x00.com", "ü@ü.com", "a@xn--.com", f"{'a' * 300}@example.com"],
    "handle": [
        "@",
        "https://",
        "https://[",
        "instagram.com/",
        "instagram.com/%00",
        "x.com/%ed%a0%80",
    ],
    "storage_path": ["a/", "missing.jpg", "a" * 5000],
    "Idempotency-Key": [b"\xff\xfe"],
}

HEADER_VALUES = {
    "Authorization": ["Bearer", "Bearer a.b.c", b"Bearer \xff\xfe"],
    "Content-Type": ["", "text/plain", "multipart/form-data", "multipart/form-data; boundary=x"],
    "Host": [b"[\xff:port"],
    "Range": ["bytes=9-1", "bytes=99999999-"],
}
RAW_BODIES = [b"", b"{", b"\xff\xfe\x00", b"[" * 30_000, b"1" * 5000, b'"%s"' % (b"a" * 70_000)]


def encode_animation():
    output = BytesIO()
    frames = [Image.new("P", (8, 8), index) for index in range(2)]
    frames[0].save(output, "GIF", save_all=True, append_images=frames[1:])
    return output.getvalue()


FILES = [
    ("empty.jpg", b"", "image/jpeg"),
    ("truncated.jpg", encode_image()[:-200], "image/jpeg"),
    ("text.jpg", b"not an image", "image/jpeg"),
    ("line.png", encode_image(Image.new("1", (60_000, 1)), "PNG"), "image/png"),
    ("pixel.png", encode_image(Image.new("LA", (1, 1)), "PNG"), "text/plain"),
    ("animation.gif", encode_animation(), "image/gif"),
    ("exif.jpg", encode_image(exif=b"Exif\x00\x00II*\x00\xff\xff"), "image/jpeg"),
    ("profile.jpg", encode_image(icc_profile=b"not a profile"), "image/jpeg"),
    ("\x00/" + "ü" * 300, encode_image(), "image/jpeg"),
    (None, b"a field, not a file"),
]


def list_malformed_values(name, schema):
    """Return the values for the input `name`, whose JSON Schema is `schema`."""
    if "enum" in schema:
        return [*schema["enum"], "", "\x00"]
    if schema.get("format") in FORMAT_VALUES:
        return FORMAT_VALUES[schema["format"]]
    if schema.get("type") == "integer":
        bounds = [
            schema[key] for key in ("minimum", "maximum", "exclusiveMaximum") if key in schema
        ]
        return [*INTEGERS, *(int(bound) + offset for bound in bounds for offset in (-1, 0, 1))]
    if schema.get("type") == "string":
        max_length = schema.get("maxLength", 3000)
        # Distinct four-byte characters do not compress, so they test index size limits.
        longest_text = "".join(chr(0x20000 + index * 7 % 40_000) for index in range(max_length))
        return [*STRINGS, longest_text, "a" * (max_length + 1), *NAMED_VALUES.get(name, [])]
    return []
