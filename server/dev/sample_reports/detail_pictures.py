"""Close-ups, meters, a logo and signatures, drawn in code."""

import math
from random import Random

from PIL import Image, ImageDraw

from dev.sample_reports.canvas import HEIGHT, WIDTH, Canvas, encode_image, load_font
from dev.sample_reports.room_pictures import CHARCOAL, OAK_COLOURS, STEEL, WHITE

METER_COLOURS = {"electricity": "#b5cf3e", "gas": "#e9d27a"}


def draw_boards(canvas: Canvas, top: int) -> None:
    random = Random(2)
    for y in range(top, HEIGHT, 150):
        for x in range(-random.randrange(700), WIDTH, 760):
            board = (x, y, x + 760, y + 150)
            canvas.draw.rectangle(board, random.choice(OAK_COLOURS), "#00000030", 2)
            for _ in range(14):
                grain_y, start = y + random.randrange(8, 142), x + random.randrange(300)
                canvas.draw_line([(start, grain_y), (start + 440, grain_y + 4)], "#6b421818", 3)


def draw_surface(item_key: str) -> Canvas:
    canvas = Canvas("#8fb5b5")
    if item_key == "floor":
        draw_boards(canvas, 0)
    elif item_key == "worktop":
        canvas.draw_tiles((0, 0, WIDTH, 300), 300, 150)
        draw_boards(canvas, 300)
        canvas.fill_raised_box((-40, 380, 480, 1060), CHARCOAL, 20)
        for y in (560, 880):
            canvas.draw.ellipse((130, y - 120, 370, y + 120), outline=STEEL, width=5)
    elif item_key == "bathtub":
        canvas.draw_tiles((0, 0, WIDTH, 500), 330, 165)
        canvas.fill_gradient((0, 700, WIDTH, HEIGHT), "#cfd6d9", WHITE)
        canvas.fill_raised_box((-60, 490, WIDTH + 60, 740), "#ffffff", 50)
    else:
        canvas.fill_gradient((0, 0, WIDTH, HEIGHT), "#f1ebe0", "#d9d0c0")
        canvas.fill_raised_box((-20, 1080, WIDTH + 20, HEIGHT), WHITE)
        canvas.fill_raised_box((1280, 840, 1430, 990), WHITE, 18)
        canvas.fill_disc(1355, 915, 48, "#dedbd5")
        for x in (1335, 1375):
            canvas.fill_disc(x, 915, 7, CHARCOAL)
    return canvas


def draw_close_up(item_key: str, defects: list[str]) -> bytes:
    """Return a JPEG with the defects at its centre."""
    canvas = draw_surface(item_key)
    if "scratch" in defects:
        canvas.draw_line([(580, 690), (720, 625), (880, 590), (1020, 530)], "#f6e7c9", 10)
        canvas.draw_line([(660, 700), (900, 625)], "#f6e7c9", 5)
    if "crack" in defects:
        crack = [(560 + 42 * step, 860 - 36 * step + 30 * (step % 2)) for step in range(11)]
        canvas.draw_line(crack, "#6f6555", 7)
    if "plug_holes" in defects:
        for x, y in ((620, 510), (980, 510), (620, 710), (980, 710)):
            canvas.fill_disc(x, y, 26, "#c9bfae")
            canvas.fill_disc(x, y, 15, "#3b342b")
    if "burn" in defects:
        canvas.fill_disc(800, 640, 185, "#4a2a1040")
        canvas.draw.ellipse((625, 465, 975, 815), outline="#3d2210c0", width=30)
    if "chip" in defects:
        canvas.draw.polygon([(765, 590), (815, 572), (846, 612), (808, 650), (772, 632)], "#4b4f55")
    return canvas.encode_jpeg()


def draw_meter(kind: str, value: float, unit: str, meter_number: str) -> bytes:
    canvas = Canvas(WHITE)
    canvas.fill_gradient((0, 0, WIDTH, HEIGHT), "#dcdad4", "#b9b6ae")
    for x in (600, 1000):
        canvas.fill_raised_box((x - 36, 900, x + 36, HEIGHT + 20), "#b9814f")
    canvas.fill_raised_box((330, 170, 1270, 960), METER_COLOURS.get(kind, "#5f93c9"), 70)
    canvas.fill_raised_box((410, 270, 1190, 720), WHITE, 30)
    digits = f"{value:08.2f}".replace(".", "")
    for index, digit in enumerate(digits):
        x = 456 + index * 100
        canvas.fill_box((x, 360, x + 90, 520), "#b3261e" if index > 4 else CHARCOAL, 10)
        canvas.draw_text((x + 45, 440), digit, 104, WHITE)
    canvas.draw_text((800, 620), unit, 76, CHARCOAL)
    canvas.draw_text((800, 840), meter_number, 56, CHARCOAL)
    return canvas.encode_jpeg()


def draw_logo(name: str, trade: str) -> bytes:
    image = Image.new("RGBA", (1100, 300))
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((0, 30, 240, 270), 44, "#14284b")
    draw.rounded_rectangle((66, 76, 174, 290), 54, "#d9b56a")
    draw.rectangle((60, 232, 180, 270), "#14284b")
    draw.rectangle((0, 271, 240, 300), "#00000000")
    draw.line([(120, 76), (120, 232)], "#14284b", 8)
    draw.text((286, 162), name, "#14284b", load_font(124), anchor="ls")
    draw.text((292, 240), " ".join(trade.upper()), "#9a7526", load_font(50), anchor="ls")
    return encode_image(image, "PNG")


def draw_signature(seed: int) -> bytes:
    random = Random(seed)
    loop_heights = [150, *(random.choice((35, 45, 60, 125)) for _ in range(7)), 20, 10]
    points = []
    for step in range(800):
        index, fraction = divmod(step / 100, 1)
        angle = 2 * math.pi * fraction
        rise = loop_heights[int(index)] * (1 - math.cos(angle))
        x = 170 + step * 1.05 + 42 * math.sin(angle) + rise * 0.3
        points.append((x, 400 - rise - step * 0.07))
    points += [(1010 - step * 8, 344 + 26 * math.log1p(step)) for step in range(100)]
    image = Image.new("RGBA", (1200, 540))
    ImageDraw.Draw(image).line(points, "#14284b", 8, joint="curve")
    return encode_image(image.resize((800, 360)), "PNG")
