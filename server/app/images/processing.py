"""Converts an uploaded file to an upright sRGB JPEG without metadata, and its thumbnail."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, ImageOps, UnidentifiedImageError

from app.core.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
MAX_SIDE_PIXELS = 2048
THUMBNAIL_SIDE_PIXELS = 720
JPEG_QUALITY = 88
THUMBNAIL_JPEG_QUALITY = 80

ERROR_MESSAGES = {
    "image_empty": "This file is empty. Choose another picture.",
    "image_unsupported": "This file isn't a JPEG, PNG or WebP picture. Choose another one.",
    "image_damaged": "This picture is damaged or incomplete. Choose another one.",
    "image_too_many_pixels": "This picture is larger than 50 megapixels. Choose a smaller one.",
}


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def build_image_error(code: str) -> InvalidInputError:
    return InvalidInputError("file", ERROR_MESSAGES[code], code)


def apply_orientation(image: Image.Image) -> None:
    # exif_transpose serializes the remaining tags, and fails on a malformed one.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def decode_image(content: bytes) -> Image.Image:
    """Return the upright pixels. The dimensions are checked before any pixel is decoded."""
    if not content:
        raise build_image_error("image_empty")
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise build_image_error("image_too_many_pixels")
        image.draft(None, (MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
        image.load()
        apply_orientation(image)
    except UnidentifiedImageError:
        raise build_image_error("image_unsupported") from None
    except Image.DecompressionBombError:
        raise build_image_error("image_too_many_pixels") from None
    except (OSError, ValueError, SyntaxError, EOFError, struct.error):
        raise build_image_error("image_damaged") from None
    return image


def normalize_mode(image: Image.Image) -> Image.Image:
    """Return an opaque image with 8 bits per channel, in mode L, RGB or CMYK."""
    if image.mode == "I;16":
        # A plain conversion clips every value above 255 to white.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode in ("L", "RGB", "CMYK") else image.convert("RGB")


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if icc_profile:
        # Viewers ignore a profile that is unreadable or is for another mode.
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
            )
            return transform.apply(image)
    return image.convert("RGB")


def encode_jpeg(image: Image.Image, quality: int) -> bytes:
    # The encoder would copy a comment from `info`.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=quality)
    return output.getvalue()


def process_image(content: bytes) -> ProcessedImage:
    """Blocks; call it in a thread. Raises InvalidInputError with the cause of a refusal."""
    source = decode_image(content)
    image = normalize_mode(source)
    image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS), Image.Resampling.LANCZOS)
    image = convert_to_srgb(image, source.info.get("icc_profile"))
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    return ProcessedImage(
        content=encode_jpeg(image, JPEG_QUALITY),
        thumbnail_content=encode_jpeg(thumbnail, THUMBNAIL_JPEG_QUALITY),
        width=image.width,
        height=image.height,
    )
