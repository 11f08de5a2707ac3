"""Gives each media of an example snapshot a picture that matches what it describes."""

import shutil
import subprocess
import tempfile
from io import BytesIO
from pathlib import Path

from PIL import Image

from dev.sample_reports.canvas import encode_image
from dev.sample_reports.detail_pictures import draw_close_up, draw_meter
from dev.sample_reports.examples import ExampleFile, ExampleReport, JsonObject
from dev.sample_reports.room_pictures import draw_room

THUMBNAIL_SIZE = (480, 360)


def draw_media(example: ExampleReport, room: JsonObject | None, media: JsonObject) -> bytes:
    if room is None:
        [meter] = [meter for meter in example.snapshot["meters"] if meter["mediaId"] == media["id"]]
        return draw_meter(meter["kind"], meter["value"], meter["unit"], meter["meterNumber"])
    for item in room["items"]:
        if item["id"] == media["itemId"]:
            state = item["moveIn"] if media["isFromMoveIn"] else item
            return draw_close_up(item["catalogKey"], state["defects"])
    return draw_room(room["roomType"])


def encode_video(jpeg: bytes) -> bytes:
    """Return a three-second pan across the picture."""
    with tempfile.TemporaryDirectory() as directory:
        input_path, output_path = Path(directory, "room.jpg"), Path(directory, "room.mp4")
        input_path.write_bytes(jpeg)
        command = ["ffmpeg", "-nostdin", "-v", "error", "-loop", "1", "-i", str(input_path)]
        filters = "crop=1280:960:100*t:120,scale=640:480,format=yuv420p"
        subprocess.run([*command, "-t", "3", "-vf", filters, str(output_path)], check=True)
        return output_path.read_bytes()


def illustrate_example(example: ExampleReport) -> None:
    """Without ffmpeg, a video becomes a photo."""
    for room, media in example.list_media():
        jpeg = draw_media(example, room, media)
        thumbnail = encode_image(Image.open(BytesIO(jpeg)).resize(THUMBNAIL_SIZE), "JPEG")
        example.attach_image(media["thumbnail"], ExampleFile(thumbnail))
        if media["isVideo"] and shutil.which("ffmpeg"):
            example.attach_media(media, ExampleFile(encode_video(jpeg), "video/mp4"))
        else:
            media.update(kind="photo", isVideo=False, mimeType="image/jpeg")
            example.attach_media(media, ExampleFile(jpeg))
