from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from app.core.errors import InvalidInputError
from app.images.processing import process_image
from tests.helpers.images import encode_image

RED, GREEN, BLUE, WHITE = (255, 0, 0), (0, 255, 0), (0, 0, 255), (255, 255, 255)
# The transposition that a camera applied to store each EXIF orientation.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def open_result(content):
    return Image.open(BytesIO(process_image(content).content))


def build_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (40.0, 44.0, 54.0)}
    return exif


def approximate_color(color):
    return pytest.approx(color, abs=4)


@pytest.mark.parametrize(("orientation", "transposition"), STORED_TRANSPOSITIONS.items())
def test_applies_each_exif_orientation(orientation, transposition):
    upright = Image.new("RGB", (64, 96), BLUE)
    upright.paste(RED, (0, 0, 32, 48))

    result = open_result(
        encode_image(upright.transpose(transposition), exif=build_exif(orientation))
    )

    assert result.size == (64, 96)
    assert result.getpixel((8, 8)) == approximate_color(RED)


def test_stores_a_rotated_camera_photo_upright_without_metadata():
    photo = encode_image(
        Image.new("RGB", (4032, 3024)), exif=build_exif(6), comment="At home", xmp=b"<x:xmpmeta/>"
    )

    processed = process_image(photo)

    assert (processed.width, processed.height) == (1536, 2048)
    for content, size in [
        (processed.content, (1536, 2048)),
        (processed.thumbnail_content, (540, 720)),
    ]:
        stored = Image.open(BytesIO(content))
        assert stored.size == size
        assert [marker for marker, _ in stored.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("image", "image_format", "options", "expected_color"),
    [
        (Image.new("CMYK", (16, 16), (0, 255, 255, 0)), "JPEG", {}, RED),
        (Image.new("RGB", (16, 16), GREEN), "JPEG", {"progressive": True}, GREEN),
        (Image.new("RGB", (16, 16), GREEN), "WEBP", {"lossless": True}, GREEN),
        (Image.new("I;16", (16, 16), 128 * 257), "PNG", {}, (128, 128, 128)),
        (Image.new("RGBA", (16, 16), (0, 0, 0, 0)), "PNG", {}, WHITE),
        (Image.new("RGB", (16, 16), BLUE).convert("P"), "PNG", {}, BLUE),
        (Image.new("RGB", (16, 16), RED), "JPEG", {"icc_profile": b"unreadable"}, RED),
        (
            Image.new("RGB", (16, 16), RED),
            "MPO",
            {"save_all": True, "append_images": [Image.new("RGB", (16, 16), BLUE)]},
            RED,
        ),
    ],
    ids=["cmyk", "progressive", "webp", "16-bit", "alpha", "palette", "invalid-profile", "mpo"],
)
def test_keeps_the_colors_of_each_encoding(image, image_format, options, expected_color):
    result = open_result(encode_image(image, image_format, **options))

    assert (result.format, result.mode, result.size) == ("JPEG", "RGB", (16, 16))
    assert result.getpixel((8, 8)) == approximate_color(expected_color)


def test_converts_an_embedded_color_profile_to_srgb():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = (
        srgb_profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )

    result = open_result(encode_image(Image.new("RGB", (16, 16), RED), icc_profile=swapped_profile))

    assert result.getpixel((8, 8)) == approximate_color(BLUE)
    assert "icc_profile" not in result.info


@pytest.mark.filterwarnings("ignore")
@given(
    image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]),
    mutations=st.dictionaries(st.integers(0, 220), st.integers(0, 255), min_size=1, max_size=6),
)
def test_a_corrupted_file_is_either_processed_or_refused(image_format, mutations):
    content = bytearray(encode_image(image_format=image_format, exif=build_exif(6)))
    for index, value in mutations.items():
        content[index % len(content)] = value

    try:
        outcome = open_result(bytes(content)).format
    except InvalidInputError:
        outcome = "refused"

    assert outcome in ("JPEG", "refused")
