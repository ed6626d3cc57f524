"""Turns an uploaded photo into upright JPEGs without metadata."""

from dataclasses import dataclass
from io import BytesIO
from threading import BoundedSemaphore
from typing import IO

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from flipstack.errors import ApiError

register_heif_opener()

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
MAX_PIXEL_COUNT = 52_000_000
# eBay refuses a photo whose longer side is below this.
MIN_LONG_SIDE_PIXELS = 500
PHOTO_SIZE = (2400, 2400)
THUMBNAIL_SIZE = (420, 420)
# A decoded photo takes up to 200 MB, and a process can receive hundreds of uploads at once.
MAX_CONCURRENT_DECODE_COUNT = 4

_decode_semaphore = BoundedSemaphore(MAX_CONCURRENT_DECODE_COUNT)


@dataclass(frozen=True)
class EncodedPhoto:
    full_size: bytes
    thumbnail: bytes


def encode_photo(upload: IO[bytes]) -> EncodedPhoto:
    with _decode_semaphore:
        image = _decode_image(upload)
        full_size = _encode_jpeg(image, quality=90)
        image.thumbnail(THUMBNAIL_SIZE)
        return EncodedPhoto(full_size, _encode_jpeg(image, quality=80))


def _decode_image(upload: IO[bytes]) -> Image.Image:
    try:
        image = Image.open(upload, formats=ACCEPTED_FORMATS)
        _validate_dimensions(image)
        image.thumbnail(PHOTO_SIZE, reducing_gap=1.0)
        return ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise _create_pixel_count_error() from error
    except UnidentifiedImageError as error:
        message = "This file isn't a photo. Use a JPEG, PNG, WebP or HEIC image."
        raise ApiError(415, "unsupported_image", message) from error
    except (OSError, ValueError, SyntaxError, EOFError) as error:
        message = "This photo is damaged or incomplete. Take it again."
        raise ApiError(422, "damaged_image", message) from error


def _validate_dimensions(image: Image.Image) -> None:
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise _create_pixel_count_error()
    if max(image.size) < MIN_LONG_SIDE_PIXELS:
        message = f"This photo is too small. eBay needs at least {MIN_LONG_SIDE_PIXELS} pixels."
        raise ApiError(422, "image_too_small", message)


def _create_pixel_count_error() -> ApiError:
    message = f"This photo is too large. The limit is {MAX_PIXEL_COUNT // 1_000_000} megapixels."
    return ApiError(413, "too_large", message)


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    # Pillow writes EXIF and XMP only when they are passed, but copies a comment by default.
    image.save(
        output, "JPEG", quality=quality, comment=b"", icc_profile=image.info.get("icc_profile")
    )
    return output.getvalue()
