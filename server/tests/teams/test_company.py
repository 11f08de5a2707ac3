from hashlib import sha256
from io import BytesIO
from tempfile import SpooledTemporaryFile

import pytest
from PIL import Image

from palier.teams.company import MAX_LOGO_BYTE_COUNT
from tests.auth.steps import get_refusal
from tests.media.factories import download_file, encode_image
from tests.teams.steps import get_team, upload_logo


def build_image(image_format):
    output = BytesIO()
    Image.effect_noise((64, 64), 50).save(output, image_format)
    return output.getvalue()


def upload_logo_form(client, user, content):
    return client.put("/team/logo", files={"file": ("logo.png", content)}, headers=user.headers)


def test_company_details_get_a_new_cursor(client, owner):
    previous_cursor = get_team(owner).cursor

    client.put("/team", json={"name": "Dupont & fils", "address": "Lyon"}, headers=owner.headers)

    team = get_team(owner)
    assert (team.name, team.address) == ("Dupont & fils", "Lyon")
    assert team.cursor > previous_cursor


@pytest.mark.parametrize("image_format", ["PNG", "JPEG"])
def test_member_downloads_the_owners_logo(client, owner, member, image_format):
    content = build_image(image_format)

    upload_logo(client, owner, content).raise_for_status()

    team = get_team(owner)
    assert download_file(client, member, team.logo_file_id) == content
    assert team.logo_sha256 == sha256(content).hexdigest()


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_image("GIF"), build_image("PNG")[:500]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_invalid_logo_keeps_the_previous_one(client, owner, content):
    upload_logo(client, owner, build_image("PNG"))
    previous_file_id = get_team(owner).logo_file_id

    response = upload_logo(client, owner, content)

    assert response.status_code == 422
    assert get_team(owner).logo_file_id == previous_file_id


@pytest.mark.parametrize("upload", [upload_logo, upload_logo_form])
def test_logo_of_two_megabytes_is_stored_without_a_plaintext_file(
    client, owner, upload, monkeypatch
):
    monkeypatch.delattr(SpooledTemporaryFile, "rollover")
    content = build_image("PNG").ljust(MAX_LOGO_BYTE_COUNT, b"\0")

    upload(client, owner, content).raise_for_status()

    assert get_team(owner).logo_sha256 == sha256(content).hexdigest()


@pytest.mark.parametrize("content", [b"--x--\r\n", b"malformed"])
def test_form_without_a_file_is_refused(client, owner, content):
    headers = owner.headers | {"Content-Type": "multipart/form-data; boundary=x"}

    response = client.put("/team/logo", content=content, headers=headers)

    assert get_refusal(response) == (422, "invalid_request")


def test_small_logo_file_of_over_50_megapixels_is_refused(client, owner):
    response = upload_logo(client, owner, encode_image(Image.new("1", (8000, 6300)), "PNG"))

    assert get_refusal(response) == (413, "photo_too_large")


@pytest.mark.parametrize("upload", [upload_logo, upload_logo_form])
def test_logo_over_two_megabytes_is_refused(client, owner, upload):
    response = upload(client, owner, bytes(MAX_LOGO_BYTE_COUNT + 1))

    assert get_refusal(response) == (413, "logo_too_large")


def test_owner_removes_the_logo(client, owner):
    upload_logo(client, owner, build_image("PNG"))

    client.delete("/team/logo", headers=owner.headers)

    assert get_team(owner).logo_file_id is None
