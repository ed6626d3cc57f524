"""The real identifier on the project's own rendered cards."""

from io import BytesIO
from pathlib import Path

import pytest
from PIL import Image, ImageDraw, ImageFilter

from flipstack.cards.attributes import Sport
from flipstack.cards.states import MIN_CONFIDENCE
from flipstack.identification.ocr_identifier import OcrIdentifier

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "dev" / "sampleCards"
OKAFOR_IDENTITY = ["Jalen Okafor", 2022, "Apex Court", "114"]


@pytest.fixture(scope="module")
def identify():
    identifier = OcrIdentifier()
    yield lambda front, back: identifier.identify_card(encode_jpeg(front), encode_jpeg(back))
    identifier.close()


def encode_jpeg(image):
    output = BytesIO()
    image.save(output, "JPEG", quality=90)
    return output.getvalue()


def open_sample(sample_id):
    return [Image.open(SAMPLE_DIRECTORY / f"{sample_id}_{side}.jpg") for side in ("front", "back")]


def draw_table():
    table = Image.new("RGB", (1400, 1400), "saddlebrown")
    for offset in range(0, 2800, 70):
        ImageDraw.Draw(table).line((offset, 0, offset - 1400, 1400), "tan", 9)
    return table


def photograph(card, degrees):
    photo = draw_table()
    turned = card.convert("RGBA").resize((640, 896)).rotate(degrees, Image.BICUBIC, expand=True)
    photo.paste(turned, ((1400 - turned.width) // 2, (1400 - turned.height) // 2), turned)
    return photo


def get_identity(result):
    return [reading.value for reading in result.identity]


def test_scan_of_an_unknown_brand_is_identified_with_confidence(identify):
    result = identify(*open_sample("jalen-okafor"))

    assert get_identity(result) == OKAFOR_IDENTITY
    assert (result.sport.value, result.team.value) == (Sport.BASKETBALL, "Capital Monarchs")
    assert result.confidence >= MIN_CONFIDENCE


@pytest.mark.parametrize("back_degrees", [97, 174])
def test_turned_card_on_a_busy_background_is_identified(identify, back_degrees):
    front, back = open_sample("jalen-okafor")

    result = identify(photograph(front, -8), photograph(back, back_degrees))

    assert get_identity(result) == OKAFOR_IDENTITY


@pytest.mark.parametrize("front_degrees", [90, 180])
def test_serial_number_of_a_turned_front_is_read(identify, front_degrees):
    front, back = open_sample("tomas-ferreira")

    assert identify(front.rotate(front_degrees, expand=True), back).print_run.value == 50


def test_swapped_sides_are_identified(identify):
    front, back = open_sample("jalen-okafor")

    assert get_identity(identify(back, front)) == OKAFOR_IDENTITY


def test_numbered_gold_card_is_read_as_a_gold_parallel(identify):
    result = identify(*open_sample("tomas-ferreira"))

    assert (result.parallel.value, result.print_run.value) == ("Gold", 50)


def test_unnamed_silver_parallel_needs_review_with_silver_offered(identify):
    result = identify(*open_sample("mateo-vargas"))

    assert result.confidence < MIN_CONFIDENCE
    assert "Silver" in result.parallel.alternatives


def test_blurred_back_is_reported(identify):
    front, back = open_sample("jalen-okafor")

    result = identify(front, back.filter(ImageFilter.GaussianBlur(9)))

    assert "back is blurry" in result.problem


def test_photo_without_a_card_is_reported(identify):
    assert "doesn't look like a sports card" in identify(draw_table(), draw_table()).problem


def test_black_photo_is_reported(identify):
    black = Image.new("RGB", (600, 800))

    assert "too dark" in identify(black, black).problem
