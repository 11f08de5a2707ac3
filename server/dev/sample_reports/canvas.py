"""Drawing primitives on a 1600 × 1200 picture."""

from collections.abc import Sequence
from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter, ImageFont

from palier.documents.typography import FONT_DIRECTORY

WIDTH, HEIGHT = 1600, 1200

Point = tuple[float, float]
Box = tuple[float, float, float, float]


def load_font(size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / "Inter-SemiBold.otf", size)


def encode_image(image: Image.Image, image_format: str) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=88)
    return output.getvalue()


class Canvas:
    def __init__(self, colour: str) -> None:
        self.image = Image.new("RGB", (WIDTH, HEIGHT), colour)
        self.draw = ImageDraw.Draw(self.image, "RGBA")

    def fill_box(self, box: Box, colour: str, radius: int = 0) -> None:
        self.draw.rounded_rectangle(box, radius, colour)

    def fill_gradient(self, box: tuple[int, int, int, int], top: str, bottom: str) -> None:
        size = (box[2] - box[0], box[3] - box[1])
        self.image.paste(top, box)
        self.image.paste(bottom, box, Image.linear_gradient("L").resize(size))

    def fill_blurred(self, points: Sequence[Point], colour: str, opacity: int, blur: int) -> None:
        """Paint a shadow or a patch of light."""
        scale = 4
        mask = Image.new("L", (WIDTH // scale, HEIGHT // scale))
        ImageDraw.Draw(mask).polygon([(x / scale, y / scale) for x, y in points], opacity)
        mask = mask.filter(ImageFilter.GaussianBlur(blur / scale)).resize((WIDTH, HEIGHT))
        self.image.paste(colour, mask=mask)

    def fill_raised_box(self, box: Box, colour: str, radius: int = 6) -> None:
        left, top, right, bottom = box[0] - 2, box[1] + 12, box[2] + 10, box[3] + 14
        shadow = [(left, top), (right, top), (right, bottom), (left, bottom)]
        self.fill_blurred(shadow, "#2a2018", 80, 14)
        self.fill_box(box, colour, radius)

    def fill_disc(self, x: float, y: float, radius: float, colour: str) -> None:
        self.draw.ellipse((x - radius, y - radius, x + radius, y + radius), colour)

    def draw_line(self, points: Sequence[Point], colour: str, width: int) -> None:
        self.draw.line(points, colour, width, joint="curve")

    def draw_text(self, point: Point, text: str, size: int, colour: str) -> None:
        self.draw.text(point, text, colour, load_font(size), anchor="mm")

    def draw_tiles(self, box: tuple[int, int, int, int], width: int, height: int) -> None:
        for row, y in enumerate(range(box[1], box[3], height)):
            self.draw_line([(box[0], y), (box[2], y)], "#ffffffb0", 4)
            for x in range(box[0] + row % 2 * width // 2, box[2], width):
                self.draw_line([(x, y), (x, min(y + height, box[3]))], "#ffffffb0", 4)

    def encode_jpeg(self) -> bytes:
        return encode_image(self.image.filter(ImageFilter.GaussianBlur(0.8)), "JPEG")
