"""The Media API's image upload."""

import secrets
from datetime import timedelta
from io import BytesIO

from flask import Blueprint, request, url_for
from flask.typing import ResponseReturnValue
from PIL import Image, UnidentifiedImageError

from dev.fake_ebay.context import authenticate_seller, get_store
from dev.fake_ebay.state import get_current_time
from dev.fake_ebay.wire import EbayError, Json, format_time, require

# Listings need HTTPS image URLs. This host never resolves; the storefront serves the images.
IMAGE_URL_PREFIX = "https://images.fake-ebay.invalid/"
MAX_IMAGE_BYTES = 12 * 1024 * 1024
MAX_WIDTH_PLUS_HEIGHT = 15_000

blueprint = Blueprint("media", __name__, url_prefix="/commerce/media/v1_beta")


def read_image_size(content: bytes) -> tuple[int, int]:
    try:
        with Image.open(BytesIO(content)) as image:
            return image.size
    except UnidentifiedImageError as error:
        message = "The supplied image is in a format that is not supported."
        raise EbayError(400, 190203, message) from error


def describe_image(image_id: str) -> Json:
    return {
        "imageUrl": IMAGE_URL_PREFIX + image_id,
        "expirationDate": format_time(get_current_time() + timedelta(days=30)),
    }


@blueprint.post("/image/create_image_from_file")
def create_image_from_file() -> ResponseReturnValue:
    authenticate_seller("sell.inventory")
    require("image" in request.files, 190203, "The multipart field 'image' is required.")
    content = request.files["image"].read()
    require(len(content) <= MAX_IMAGE_BYTES, 190201, "The image is larger than the limit.")
    is_within_limit = sum(read_image_size(content)) <= MAX_WIDTH_PLUS_HEIGHT
    require(is_within_limit, 190202, "The supplied image dimensions exceed the limit.")
    image_id = secrets.token_hex(8)
    get_store().write_image(image_id, content)
    location = url_for(".get_image", image_id=image_id, _external=True)
    return describe_image(image_id), 201, {"Location": location}


@blueprint.get("/image/<image_id>")
def get_image(image_id: str) -> Json:
    authenticate_seller("sell.inventory")
    require(get_store().read_image(image_id), 190200, "The image was not found.", status=404)
    return describe_image(image_id)
