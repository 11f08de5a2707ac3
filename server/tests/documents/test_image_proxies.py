from io import BytesIO
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pikepdf import Pdf, PdfImage

from palier.documents.image_proxies import ImageProxies, RenderingError, compute_proxy_size
from tests.documents.factories import build_example, render_pdf
from tests.media.factories import build_jpeg


@given(st.integers(300, 1200), st.integers(300, 1200))
def test_a_proxy_has_the_aspect_ratio_of_its_image(width, height):
    proxy_width, proxy_height = compute_proxy_size(width, height)

    assert proxy_width / proxy_height == pytest.approx(width / height, rel=0.005)


def test_a_proxy_of_a_very_narrow_image_has_pixels():
    assert compute_proxy_size(1200, 1) == (200, 1)


def test_each_photo_is_stored_unchanged():
    snapshot = build_example(room_count=2).snapshot
    photo_ids = [media["id"] for media in snapshot["rooms"][1]["media"] if not media["isVideo"]]
    photos = {id_: build_jpeg((400 + index, 300)) for index, id_ in enumerate(photo_ids)}

    content = render_pdf(snapshot, lambda id_: photos.get(str(id_), build_jpeg()))

    with Pdf.open(BytesIO(content)) as document:
        images = [image for page in document.pages for image in page.get_images().values()]
        sizes = {image.read_raw_bytes(): PdfImage(image).size for image in images}
    assert [sizes[photo] for photo in photos.values()] == [
        (400 + index, 300) for index in range(len(photos))
    ]


def test_a_truncated_image_is_refused():
    with pytest.raises(RenderingError, match="corrupt"):
        ImageProxies({uuid4()}, lambda _: build_jpeg((400, 300))[:-100])


def test_an_image_that_the_layout_left_out_fails_the_build():
    proxies = ImageProxies({uuid4()}, lambda _: build_jpeg())

    with pytest.raises(RenderingError, match="left out"):
        proxies.restore_originals(Pdf.new())
