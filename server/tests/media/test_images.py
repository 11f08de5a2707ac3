import os
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from palier.database import open_transaction
from palier.media import files
from palier.media.images import MAX_PRINT_BYTE_COUNT, render_print_jpeg
from tests.media.factories import DeviceFile, build_jpeg, encode_image, store_file

EXIF_HEADER_BYTE_COUNT = 14
# How a camera stores an upright scene under each EXIF orientation.
SENSOR_TRANSFORMS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


@pytest.mark.parametrize("orientation", range(1, 9))
def test_the_print_copy_is_upright_and_has_no_exif(orientation):
    scene = Image.new("RGB", (80, 40), "black")
    scene.paste("white", (0, 0, 20, 20))
    stored = scene.transpose(SENSOR_TRANSFORMS[orientation]) if orientation > 1 else scene

    print_jpeg = render_print_jpeg(encode_image(stored, orientation=orientation), "image/jpeg")

    image = Image.open(BytesIO(print_jpeg))
    assert image.size == (80, 40)
    assert image.convert("L").getpixel((10, 10)) > 200
    assert not image.getexif()


def test_a_photo_of_pure_noise_fits_the_print_budget():
    noise = Image.frombytes("RGB", (2048, 1536), os.urandom(2048 * 1536 * 3))

    assert len(render_print_jpeg(encode_image(noise), "image/jpeg")) <= MAX_PRINT_BYTE_COUNT


def test_transparency_prints_as_white():
    png = encode_image(Image.new("RGBA", (8, 8)), "PNG")

    image = Image.open(BytesIO(render_print_jpeg(png, "image/png")))

    assert image.getpixel((4, 4)) == (255, 255, 255)


def test_sixteen_bit_grey_keeps_its_tone():
    png = encode_image(Image.new("I;16", (8, 8), 2**15), "PNG")

    image = Image.open(BytesIO(render_print_jpeg(png, "image/png")))

    assert image.getpixel((4, 4)) == (128, 128, 128)


@pytest.mark.filterwarnings("ignore::UserWarning")
@given(data=st.data())
def test_a_damaged_exif_tag_does_not_refuse_the_image(data):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Maker"})
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (48.0, 51.0, 24.0)
    damaged_exif = bytearray(exif.tobytes())
    index = data.draw(st.integers(EXIF_HEADER_BYTE_COUNT, len(damaged_exif) - 1))
    damaged_exif[index] = data.draw(st.integers(0, 12))
    png = BytesIO()
    Image.new("RGB", (8, 8)).save(png, "PNG", exif=bytes(damaged_exif))

    print_jpeg = render_print_jpeg(png.getvalue(), "image/png")

    assert Image.open(BytesIO(print_jpeg)).size == (8, 8)


def test_an_upload_prepares_the_print_copy(client, owner, monkeypatch):
    photo = DeviceFile(build_jpeg((2048, 1536))).upload(client, owner)
    monkeypatch.delattr(files, "render_print_jpeg")

    with open_transaction() as session:
        print_jpeg = files.read_print_jpeg(files.get_file(session, owner.team_id, photo.id))

    assert Image.open(BytesIO(print_jpeg)).size == (1200, 900)


def test_an_image_that_the_server_wrote_has_a_print_copy(owner):
    file = store_file(owner, build_jpeg((2400, 1200)), "image/jpeg")

    assert Image.open(BytesIO(files.read_print_jpeg(file))).size == (1200, 600)
