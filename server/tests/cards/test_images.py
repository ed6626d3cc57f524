import errno
import os
from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from PIL import ExifTags, Image

from flipstack.body_limits import MAX_UPLOAD_BYTES
from flipstack.cards.image_storage import get_image_path
from flipstack.cards.jobs import delete_orphaned_images
from flipstack.cards.service import remove_card
from flipstack.cards.states import CardStatus
from flipstack.database import get_utc_now
from tests.factories import create_card, encode_image


@pytest.fixture
def card(user):
    return create_card(user)


@pytest.fixture
def upload(client, card):
    def put_image(content, side="front"):
        form = {"image": (BytesIO(content), "photo")}
        return client.put(f"/cards/{card.id}/images/{side}", data=form)

    return put_image


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).data))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_upload_is_served_as_jpeg(anonymous_client, upload, image_format):
    url = upload(encode_image(image_format=image_format)).json["frontImageUrl"]

    image = download_image(anonymous_client, url)

    assert (image.format, image.size) == ("JPEG", (500, 700))


def test_upload_is_rotated_upright(anonymous_client, upload):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    url = upload(encode_image(size=(700, 500), exif=exif)).json["frontImageUrl"]

    assert download_image(anonymous_client, url).size == (500, 700)


def test_upload_loses_its_gps_position(anonymous_client, upload):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (40.0, 44.0, 0.0)

    url = upload(encode_image(exif=exif)).json["frontImageUrl"]

    assert not download_image(anonymous_client, url).getexif()


@pytest.mark.parametrize(
    ("create_content", "expected_code"),
    [
        (lambda: b"player,set\n", "unsupported_image"),
        (lambda: encode_image()[:2000], "damaged_image"),
        (lambda: encode_image(size=(100, 140)), "image_too_small"),
        (lambda: bytes(MAX_UPLOAD_BYTES + 1), "too_large"),
    ],
)
def test_refused_upload_leaves_no_file(upload, image_directory, create_content, expected_code):
    response = upload(create_content())

    assert response.json["code"] == expected_code
    assert list_files(image_directory) == []


def test_full_volume_gives_a_retryable_error(upload, image_directory, monkeypatch):
    def fail_sync(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", fail_sync)

    response = upload(encode_image())

    assert (response.status_code, response.json["code"]) == (503, "storage_unavailable")
    assert list_files(image_directory) == []


def test_replayed_upload_keeps_the_version(upload):
    assert upload(encode_image()).json["version"] == upload(encode_image()).json["version"]


def test_retake_deletes_the_previous_photo(upload):
    previous_key = upload(encode_image("navy")).json["frontImageKey"]

    upload(encode_image("red"))

    assert not get_image_path(previous_key).exists()


def test_retake_keeps_a_photo_that_the_other_side_uses(upload):
    upload(encode_image("navy"), "front")
    back_key = upload(encode_image("navy"), "back").json["backImageKey"]

    upload(encode_image("red"), "front")

    assert get_image_path(back_key).exists()


def test_listed_card_refuses_a_new_photo(client, user):
    card = create_card(user, status=CardStatus.LISTED)
    form = {"image": (BytesIO(encode_image()), "photo")}

    assert client.put(f"/cards/{card.id}/images/front", data=form).json["code"] == "card_locked"


def test_signature_is_bound_to_its_photo(anonymous_client, upload):
    card = upload(encode_image()).json
    url = card["frontImageUrl"].replace(".jpg", "-thumbnail.jpg")

    assert anonymous_client.get(url).status_code == 404


def test_signed_url_expires(anonymous_client, upload):
    url = upload(encode_image()).json["frontImageUrl"]

    with time_machine.travel(get_utc_now() + timedelta(days=15)):
        assert anonymous_client.get(url).status_code == 404


def test_deleting_a_card_deletes_its_photos(user, image_directory):
    remove_card(create_card(user, has_images=True))

    assert list_files(image_directory) == []


def test_cleanup_deletes_only_unreferenced_files(user, image_directory):
    card = create_card(user, has_images=True)
    expected_files = set(list_files(image_directory))
    get_image_path(card.front_image_key).with_name("orphan.jpg").touch()

    with time_machine.travel(get_utc_now() + timedelta(days=2)):
        delete_orphaned_images()

    assert set(list_files(image_directory)) == expected_files


def test_cleanup_keeps_a_recent_unreferenced_file(user):
    card = create_card(user, has_images=True)
    recent_path = get_image_path(card.front_image_key).with_name("uploading.jpg")
    recent_path.touch()

    delete_orphaned_images()

    assert recent_path.exists()
