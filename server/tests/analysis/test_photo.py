from io import BytesIO

import numpy as np
import pytest
from PIL import ExifTags, Image

from palier.analysis.photo.colours import describe_colour
from palier.analysis.photo.service import decode_photo


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


BLANK_JPEG = encode_image(Image.new("RGB", (64, 48), "white"))


@pytest.fixture
def post_photo(client, owner):
    def post(content, **parameters):
        headers = {**owner.headers, "Content-Type": "image/jpeg"}
        parameters = {"language": "en", **parameters}
        return client.post("/ai/photo", content=content, params=parameters, headers=headers)

    return post


@pytest.fixture
def analyze_sample(post_photo, model_directory, photo_directory):
    def analyze(name, **parameters):
        response = post_photo((photo_directory / name).read_bytes(), **parameters)
        return {item["name"]: item for item in response.json()["items"]}

    return analyze


def test_recognises_a_kitchen(analyze_sample):
    items = analyze_sample("houses/311_kitchen.jpg", roomType="kitchen", language="fr")

    assert {"Sol", "Murs", "Meubles", "Réfrigérateur"} <= items.keys()
    assert items["Réfrigérateur"]["description"] == "Coloris noir"


def test_never_assesses_a_condition(analyze_sample):
    items = analyze_sample("houses/311_kitchen.jpg").values()

    assert {(item["condition"], item["conditionAssessed"]) for item in items} == {("good", False)}


def test_filters_by_room_type(analyze_sample):
    assert "Refrigerator" not in analyze_sample("houses/311_kitchen.jpg", roomType="bedroom")


def test_names_a_bathroom_sink_a_washbasin(analyze_sample):
    items = analyze_sample("houses/42_bathroom.jpg", roomType="bathroom")

    assert "Washbasin" in items
    assert "Sink" not in items


def test_counts_separate_objects(analyze_sample):
    assert analyze_sample("coco/000000458054.jpg")["Toilet bowl"]["quantity"] > 1


@pytest.mark.usefixtures("model_directory")
@pytest.mark.parametrize("colour", ["black", "white"])
def test_a_uniform_image_gives_no_item(post_photo, colour):
    content = encode_image(Image.new("RGB", (640, 480), colour))

    assert post_photo(content).json() == {"items": []}


@pytest.mark.usefixtures("model_directory")
@pytest.mark.parametrize("size", [(1, 1), (1600, 2), (2, 1600)])
def test_accepts_extreme_dimensions(post_photo, size):
    assert post_photo(encode_image(Image.effect_noise(size, 90))).status_code == 200


def test_applies_the_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert decode_photo(encode_image(Image.new("RGB", (40, 20)), exif=exif)).size == (20, 40)


@pytest.mark.parametrize(
    "content",
    [b"", BLANK_JPEG[:-20], encode_image(Image.new("RGB", (8, 8)), "PNG")],
    ids=["empty", "truncated", "png"],
)
def test_refuses_what_is_not_a_complete_jpeg(post_photo, content):
    assert post_photo(content).json()["code"] == "invalid_photo"


def test_refuses_more_than_50_megapixels(post_photo):
    response = post_photo(encode_image(Image.new("L", (8000, 6300))))

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")


def test_reports_absent_models(post_photo, override_settings, tmp_path):
    override_settings(model_directory=tmp_path)

    assert post_photo(BLANK_JPEG).json()["code"] == "analysis_unavailable"


def test_names_no_colour_when_none_dominates():
    pixels = np.array([[255, 255, 255], [0, 0, 0], [0, 0, 255]], np.uint8)

    assert describe_colour(pixels, "en") == ""
