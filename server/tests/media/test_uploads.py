import errno
import os
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from uuid import uuid4

import pytest
from PIL import Image

from palier.database import open_transaction
from palier.media.models import Media
from palier.media.segments import SEGMENT_BYTE_COUNT, FileCipher, generate_key
from palier.settings import get_settings
from palier.sync.cursor import save_synced_row
from tests.auth.steps import get_refusal
from tests.media.factories import DeviceFile, build_jpeg, build_video, download_file, encode_image


@pytest.fixture
def video():
    return DeviceFile(build_video(segment_count=3), "video/mp4")


def get_status(client, user, file):
    return client.get(f"/media/{file.id}/status", headers=user.headers).json()


def list_stored_paths(user, file):
    return sorted((get_settings().media_directory / f"{user.team_id}/{file.id}").glob("*"))


def create_media_row(user, file):
    media = Media(id=file.id, team_id=user.team_id, report_id=uuid4(), kind="photo")
    with open_transaction() as session:
        save_synced_row(session, media)
    return media


def test_a_team_member_downloads_what_another_uploaded(client, owner, member, video):
    video.upload(client, owner)

    assert download_file(client, member, video.id) == video.content


def test_the_volume_holds_no_plaintext(client, owner):
    photo = DeviceFile().upload(client, owner)

    contents = [path.read_bytes() for path in list_stored_paths(owner, photo)]

    assert len(contents) == 2
    assert not any(b"JFIF" in content or photo.key in content for content in contents)


def test_the_last_segment_sets_the_remote_key_of_an_existing_row(client, owner):
    photo = DeviceFile()
    media = create_media_row(owner, photo)

    response = photo.put_segment(client, owner)

    with open_transaction() as session:
        updated = session.get_one(Media, photo.id)
    assert updated.remote_key == response.json()["remoteKey"] == f"{owner.team_id}/{photo.id}"
    assert updated.cursor > media.cursor


def test_the_status_names_the_segment_to_resume_from(client, owner, video):
    video.put_segment(client, owner, 0)

    assert get_status(client, owner, video) == {"receivedSegmentCount": 1, "remoteKey": None}


def test_a_partial_file_is_not_served(client, owner, video):
    video.put_segment(client, owner, 0)

    assert get_refusal(client.get(f"/media/{video.id}", headers=owner.headers)) == (
        404,
        "file_not_found",
    )


def test_concurrent_retries_of_a_segment_have_one_effect(client, owner, video):
    with ThreadPoolExecutor(4) as pool:
        responses = list(pool.map(lambda _: video.put_segment(client, owner, 0), range(4)))

    assert [response.json()["receivedSegmentCount"] for response in responses] == [1, 1, 1, 1]


def test_a_skipped_segment_is_refused(client, owner, video):
    assert get_refusal(video.put_segment(client, owner, 1)) == (409, "segment_out_of_order")


@pytest.mark.parametrize("change", [{"content": build_jpeg(colour="red")}, {"key": generate_key()}])
def test_a_complete_file_cannot_be_replaced(client, owner, change):
    photo = DeviceFile().upload(client, owner)

    response = replace(photo, **change).put_segment(client, owner)

    assert get_refusal(response) == (409, "file_mismatch")
    assert download_file(client, owner, photo.id) == photo.content


def test_a_segment_lost_from_the_volume_can_be_sent_again(client, owner, video):
    video.upload(client, owner)
    list_stored_paths(owner, video)[1].unlink()

    status = get_status(client, owner, video)
    video.put_segment(client, owner, status["receivedSegmentCount"])

    assert download_file(client, owner, video.id) == video.content


def test_another_team_can_neither_read_nor_write_the_file(client, owner, other_team_owner):
    photo = DeviceFile().upload(client, owner)

    download = client.get(f"/media/{photo.id}", headers=other_team_owner.headers)

    assert get_refusal(download) == (404, "file_not_found")
    assert get_refusal(photo.put_segment(client, other_team_owner)) == (404, "file_not_found")
    assert get_status(client, other_team_owner, photo)["code"] == "file_not_found"


def test_another_team_cannot_take_the_id_of_a_pending_upload(client, owner, other_team_owner):
    photo = DeviceFile()
    create_media_row(owner, photo)

    assert get_refusal(photo.put_segment(client, other_team_owner)) == (404, "file_not_found")
    assert photo.put_segment(client, owner).status_code == 200


def test_the_status_of_an_unknown_file_has_no_segment(client, owner):
    assert get_status(client, owner, DeviceFile()) == {"receivedSegmentCount": 0, "remoteKey": None}


def test_a_download_without_a_token_is_refused(client, owner):
    photo = DeviceFile().upload(client, owner)

    assert client.get(f"/media/{photo.id}").status_code == 401


@pytest.mark.parametrize("body", [b"", b"short", os.urandom(100)], ids=["empty", "short", "random"])
def test_a_body_that_does_not_decrypt_is_refused(client, owner, body):
    photo = DeviceFile()

    response = client.put(f"/media/{photo.id}", content=body, headers=photo.build_headers(owner, 0))

    assert get_refusal(response) == (422, "invalid_segment")


def test_a_short_segment_before_the_last_is_refused(client, owner, video):
    body = FileCipher(video.id, video.key, 3).encrypt_segment(0, video.content[:100])

    response = client.put(f"/media/{video.id}", content=body, headers=video.build_headers(owner, 0))

    assert get_refusal(response) == (422, "invalid_segment")


@pytest.mark.parametrize(
    ("content", "mime_type"),
    [
        (b"<html>", "image/jpeg"),
        (build_jpeg((800, 600))[:2000], "image/jpeg"),
        (build_jpeg(), "image/png"),
        (build_jpeg(), "video/mp4"),
        (build_video(1), "video/webm"),
    ],
    ids=["text", "truncated", "jpeg-as-png", "jpeg-as-mp4", "mp4-as-webm"],
)
def test_content_that_is_not_of_the_declared_type_is_refused(client, owner, content, mime_type):
    file = DeviceFile(content, mime_type)

    assert get_refusal(file.put_segment(client, owner)) == (422, "invalid_media")
    assert list_stored_paths(owner, file) == []


def test_a_device_cannot_upload_a_pdf(client, owner):
    response = DeviceFile(b"%PDF-1.7", "application/pdf").put_segment(client, owner)

    assert get_refusal(response) == (422, "invalid_request")


def test_an_image_over_50_megapixels_is_refused(client, owner):
    photo = DeviceFile(encode_image(Image.new("1", (8000, 6300)), "PNG"), "image/png")

    assert get_refusal(photo.put_segment(client, owner)) == (413, "photo_too_large")


def test_a_video_over_1_gb_is_refused_at_its_first_segment(client, owner, video):
    response = video.put_segment(client, owner, 0, {"X-Segment-Count": "257"})

    assert get_refusal(response) == (413, "video_too_large")


def test_an_oversized_segment_is_refused(client, owner, video):
    body = bytes(SEGMENT_BYTE_COUNT + 29)

    response = client.put(f"/media/{video.id}", content=body, headers=video.build_headers(owner, 0))

    assert get_refusal(response) == (413, "segment_too_large")


def test_a_full_volume_is_reported_and_keeps_earlier_segments(client, owner, video, monkeypatch):
    def fail_with_full_volume(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    video.put_segment(client, owner, 0)
    monkeypatch.setattr(os, "fsync", fail_with_full_volume)

    response = video.put_segment(client, owner, 1)

    assert get_refusal(response) == (507, "storage_full")
    assert [path.name for path in list_stored_paths(owner, video)] == ["0"]
