"""Room interiors drawn in code, so that samples and screenshots need no third-party photo."""

from collections.abc import Callable
from random import Random

from dev.sample_reports.canvas import HEIGHT, WIDTH, Canvas

LEFT, TOP, RIGHT, FLOOR = 190, 110, 1410, 880
"""Edges of the back wall."""
OAK_COLOURS = ("#c79a66", "#bd8f5b", "#cfa471", "#b98a57")
TILE_COLOURS = ("#d9d6d0", "#d2cfc9", "#dedbd5")
WHITE, BRASS, STEEL, CHARCOAL = "#fbfaf7", "#c2a05a", "#aeb6bd", "#2d3238"


def draw_shell(wall: str, floor_colours: tuple[str, ...], board_width: int) -> Canvas:
    """Draw an empty room in one-point perspective."""
    canvas, random = Canvas(wall), Random(1)
    for x in range(LEFT - 8 * board_width, RIGHT + 8 * board_width, board_width):
        for depth in range(-(x // board_width % 2), 6, 2):
            scales = [1 + 0.17 * max(0, depth + step) for step in (0, 2)]
            corners = [(x, scales[0]), (x + board_width, scales[0])]
            corners += [(x + board_width, scales[1]), (x, scales[1])]
            board = [(800 + (u - 800) * scale, 480 + 400 * scale) for u, scale in corners]
            canvas.draw.polygon(board, random.choice(floor_colours), "#00000022", 2)
    for edge, corner, shade in ((0, LEFT, "#00000014"), (WIDTH, RIGHT, "#00000024")):
        side = [(edge, 0), (corner, TOP), (corner, FLOOR), (edge, 1005)]
        canvas.draw.polygon(side, wall)
        canvas.draw.polygon([(edge, 955), (corner, FLOOR - 38), *side[2:]], WHITE)
        canvas.draw.polygon(side, shade)
    canvas.draw.polygon([(0, 0), (WIDTH, 0), (RIGHT, TOP), (LEFT, TOP)], "#f6f4ef")
    canvas.fill_raised_box((LEFT, TOP, RIGHT, TOP + 26), WHITE, 0)
    canvas.fill_box((LEFT, FLOOR - 38, RIGHT, FLOOR), WHITE)
    return canvas


def draw_window(canvas: Canvas, left: int, width: int = 280, bottom: int = 690) -> None:
    top, right = 210, left + width
    canvas.fill_raised_box((left - 22, top - 22, right + 22, bottom + 22), WHITE)
    canvas.fill_gradient((left, top, right, bottom), "#8fc1ea", "#eef6fb")
    for index, x in enumerate(range(left, right, 70)):
        roof, end = bottom - 110 - (x * 7) % 90, min(x + 70, right)
        canvas.fill_box((x, roof, end, bottom), ("#ecd3b4", "#e3bfa0")[index % 2])
        canvas.fill_box((x, roof, end, roof + 20), "#c4785a")
        canvas.fill_box((x + 24, roof + 46, x + 44, roof + 82), "#8798a8")
    canvas.draw_line([(left + width / 2, top), (left + width / 2, bottom)], WHITE, 22)
    for y in (top + (bottom - top) / 3, top + (bottom - top) * 2 / 3):
        canvas.draw_line([(left, y), (right, y)], WHITE, 9)
    light = [(left, FLOOR + 40), (right, FLOOR + 40), (right + 190, HEIGHT), (left + 70, HEIGHT)]
    canvas.fill_blurred(light, "#fff6dc", 95, 14)


def draw_radiator(canvas: Canvas, left: int) -> None:
    canvas.fill_raised_box((left + 4, 752, left + 236, 838), "#cfcdc7")
    for x in range(left, left + 240, 24):
        canvas.fill_box((x, 738, x + 19, 856), WHITE, 9)


def draw_door(canvas: Canvas, left: int, colour: str, width: int = 290) -> None:
    right = left + width
    canvas.fill_raised_box((left - 22, 228, right + 22, FLOOR - 2), WHITE, 0)
    canvas.fill_box((left, 250, right, FLOOR), colour)
    for top, bottom in ((292, 580), (630, 836)):
        canvas.draw.rectangle((left + 44, top, right - 44, bottom), "#00000010", "#00000030", 5)
    canvas.fill_disc(right - 24, 604, 13, BRASS)


def draw_pendant(canvas: Canvas, x: int, colour: str) -> None:
    canvas.draw_line([(x, 40), (x, 200)], CHARCOAL, 4)
    canvas.fill_disc(x, 262, 20, "#ffe9ae")
    canvas.draw.pieslice((x - 72, 190, x + 72, 330), 180, 360, colour)


def draw_plant(canvas: Canvas, x: int, y: int) -> None:
    for dx, dy in ((-62, -190), (58, -215), (-22, -275), (30, -150), (-48, -125), (18, -235)):
        canvas.draw_line([(x, y - 70), (x + dx, y + dy)], "#3f6b4a", 5)
        leaf = (x + dx - 28, y + dy - 48, x + dx + 28, y + dy + 34)
        canvas.draw.ellipse(leaf, "#4f8a5e" if dx < 0 else "#3f7550")
    canvas.fill_raised_box((x - 46, y - 84, x + 46, y), "#c8764f", 16)


def draw_living_room() -> Canvas:
    canvas = draw_shell("#ece5d8", OAK_COLOURS, 62)
    for left in (270, 1050):
        draw_window(canvas, left)
        draw_radiator(canvas, left + 22)
    canvas.fill_raised_box((680, 250, 920, 585), BRASS, 26)
    canvas.fill_gradient((696, 266, 904, 585), "#e9f0f2", "#bccbd2")
    canvas.fill_raised_box((650, 610, 950, FLOOR + 12), "#e6e3de")
    canvas.fill_box((708, 690, 892, FLOOR + 12), CHARCOAL, 14)
    canvas.fill_raised_box((626, 585, 974, 616), WHITE)
    draw_pendant(canvas, 800, "#204079")
    draw_plant(canvas, 1440, 1060)
    return canvas


def draw_kitchen() -> Canvas:
    canvas = draw_shell("#f1ede4", TILE_COLOURS, 150)
    canvas.fill_box((LEFT, 430, RIGHT, 650), "#dfe6e4")
    canvas.draw_tiles((LEFT, 430, RIGHT, 650), 90, 44)
    draw_window(canvas, 300, 280, 520)
    canvas.fill_raised_box((LEFT, 660, RIGHT, 935), "#2b3d35", 0)
    for index, x in enumerate(range(LEFT + 4, RIGHT - 100, 203)):
        canvas.fill_box((x, 672, x + 197, 910), CHARCOAL if index == 4 else "#5d7f70", 5)
        canvas.fill_box((x + 55, 696, x + 142, 705), BRASS, 4)
        if index in (3, 5):
            canvas.fill_raised_box((x, 190, x + 197, 430), WHITE)
            canvas.fill_box((x + 55, 398, x + 142, 406), BRASS, 4)
    canvas.fill_box((1026, 740, 1183, 880), "#55606b", 10)
    canvas.fill_raised_box((1068, 136, 1140, 380), STEEL, 0)
    canvas.draw.polygon([(1068, 350), (1140, 350), (1200, 430), (1008, 430)], "#c3cacf")
    canvas.fill_raised_box((LEFT - 8, 636, RIGHT + 8, 666), "#cfa471")
    canvas.fill_box((1016, 628, 1192, 638), CHARCOAL, 4)
    canvas.fill_box((330, 630, 550, 640), STEEL, 4)
    canvas.draw.arc((440, 540, 520, 620), 180, 360, CHARCOAL, 11)
    canvas.draw_line([(445, 578), (445, 632)], CHARCOAL, 11)
    draw_pendant(canvas, 700, BRASS)
    return canvas


def draw_bedroom() -> Canvas:
    canvas = draw_shell("#c9d6df", OAK_COLOURS, 62)
    draw_window(canvas, 330, 350)
    canvas.fill_raised_box((316, 186, 694, 310), "#e8dcc4")
    draw_radiator(canvas, 386)
    draw_door(canvas, 860, "#f0ede6", 220)
    draw_door(canvas, 1110, "#f0ede6", 220)
    draw_pendant(canvas, 775, "#e8dcc4")
    return canvas


def draw_bathroom() -> Canvas:
    canvas = draw_shell("#f3f1ec", TILE_COLOURS, 120)
    canvas.fill_box((LEFT, 330, RIGHT, FLOOR), "#8fb5b5")
    canvas.draw_tiles((LEFT, 330, RIGHT, FLOOR), 110, 55)
    canvas.draw_line([(330, 700), (330, 250), (430, 250), (430, 280)], STEEL, 12)
    canvas.fill_box((376, 278, 484, 294), STEEL, 8)
    canvas.fill_raised_box((230, 715, 830, 950), WHITE, 56)
    canvas.fill_raised_box((210, 696, 850, 734), "#ffffff", 18)
    canvas.fill_disc(1050, 400, 132, BRASS)
    canvas.fill_disc(1050, 400, 122, "#dde9ee")
    canvas.draw_line([(990, 420), (1070, 330)], "#ffffff90", 16)
    canvas.draw_line([(1050, 640), (1050, 580), (1086, 580)], CHARCOAL, 11)
    canvas.fill_raised_box((910, 680, 1190, 850), "#bd8f5b", 8)
    canvas.draw_line([(910, 765), (1190, 765)], "#00000040", 4)
    canvas.fill_raised_box((950, 622, 1150, 680), "#ffffff", 22)
    for y in range(400, 760, 40):
        canvas.fill_box((1250, y, 1380, y + 14), WHITE, 7)
    canvas.fill_raised_box((1272, 518, 1358, 690), "#e2b98a")
    return canvas


def draw_entrance() -> Canvas:
    canvas = draw_shell("#e9e0d2", OAK_COLOURS, 62)
    draw_door(canvas, 640, "#27456f", 320)
    canvas.fill_raised_box((1030, 470, 1086, 590), WHITE, 12)
    canvas.fill_raised_box((1150, 240, 1340, 400), WHITE)
    canvas.fill_box((1172, 290, 1318, 330), "#8798a8", 4)
    canvas.fill_raised_box((280, 400, 540, 430), "#bd8f5b")
    for x in range(315, 540, 64):
        canvas.fill_disc(x, 415, 9, CHARCOAL)
    canvas.draw.polygon([(660, 905), (940, 905), (972, 990), (628, 990)], "#7c6247")
    draw_pendant(canvas, 420, BRASS)
    draw_plant(canvas, 1260, 950)
    return canvas


ROOM_DRAWINGS: dict[str, Callable[[], Canvas]] = {
    "entrance": draw_entrance,
    "living_room": draw_living_room,
    "kitchen": draw_kitchen,
    "bedroom": draw_bedroom,
    "bathroom": draw_bathroom,
}


def draw_room(room_type: str) -> bytes:
    """Return a JPEG. A type without its own drawing gets the living room."""
    return ROOM_DRAWINGS.get(room_type, draw_living_room)().encode_jpeg()
