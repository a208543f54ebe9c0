"""Draws the seed's photos."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

Box = tuple[int, int, int, int]

COVER_SIZE = (1560, 1000)
GROUND_Y = 880
CREAM = "#FBF8F3"
AMBER = "#FFBD4A"


def draw_shop_cover(name: str, hue: int, variant: int) -> bytes:
    """Draw a storefront in the color `hue`. `variant` changes its awning, machines and surroundings."""
    image = Image.new("RGB", COVER_SIZE, f"hsl({hue}, 45%, 87%)")
    draw = ImageDraw.Draw(image)
    dark_color = f"hsl({hue}, 32%, 28%)"
    _draw_surroundings(draw, hue, variant)
    draw.rectangle((380, 330, 1180, GROUND_Y), CREAM)
    draw.rounded_rectangle((350, 220, 1210, 345), 28, dark_color)
    draw.text((780, 282), name, CREAM, ImageFont.load_default(66), anchor="mm", stroke_width=1)
    awning_color = AMBER if variant % 3 == 0 else f"hsl({hue}, 62%, 56%)"
    _draw_awning(draw, awning_color, stripe_count=7 + 2 * (variant % 3))

    window_left, door_left = (430, 980) if variant % 2 == 0 else (630, 420)
    draw.rounded_rectangle((window_left, 560, window_left + 500, 830), 24, dark_color)
    machine_count = 2 + variant // 2 % 2
    machine_width = 470 // machine_count
    for index in range(machine_count):
        left = window_left + 25 + index * machine_width
        _draw_machine(draw, (left, 630, left + machine_width - 20, 830), f"hsl({hue}, 35%, 66%)")
    draw.rounded_rectangle((door_left, 560, door_left + 160, GROUND_Y), 16, f"hsl({hue}, 32%, 38%)")
    draw.rounded_rectangle((door_left + 25, 590, door_left + 135, 730), 12, f"hsl({hue}, 40%, 76%)")
    # Halving the size smooths the edges, which Pillow draws without antialiasing.
    return _encode_jpeg(image.reduce(2))


def draw_scale(weight_kg: float) -> bytes:
    image = Image.new("RGB", (640, 480), "#8A969D")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((90, 130, 550, 350), 44, "#1F2E36")
    draw.rounded_rectangle((120, 160, 520, 320), 22, "#BBDDB0")
    draw.text((320, 240), f"{weight_kg:.1f} kg", "#1F2E36", ImageFont.load_default(104), anchor="mm", stroke_width=2)
    return _encode_jpeg(image)


def draw_stained_shirt() -> bytes:
    image = Image.new("RGB", (1280, 960), "#A9B7BE")
    draw = ImageDraw.Draw(image)
    left_outline = [(640, 230), (540, 150), (400, 190), (230, 380), (340, 470), (430, 380), (430, 820)]
    draw.polygon(left_outline + [(1280 - x, y) for x, y in reversed(left_outline)], "white")
    for box in ((520, 420, 740, 600), (620, 520, 800, 700), (480, 640, 560, 710)):
        draw.ellipse(box, "#F3B6C4")
    return _encode_jpeg(image.reduce(2))


def _draw_surroundings(draw: ImageDraw.ImageDraw, hue: int, variant: int) -> None:
    draw.circle((1360 if variant % 2 == 0 else 200, 260 + 30 * (variant % 4)), 95, "#FFF3DC")
    draw.ellipse((-400, 520, 700, 1400), f"hsl({hue}, 34%, 78%)")
    draw.ellipse((900, 450, 2000, 1400), f"hsl({hue}, 34%, 78%)")
    for x, radius in ((190, 80 + 10 * (variant % 3)), (1370, 100 - 12 * (variant % 4))):
        draw.rectangle((x - 10, 640, x + 10, GROUND_Y), f"hsl({hue}, 32%, 34%)")
        draw.circle((x, 650), radius, "#6FA98C")
    draw.rectangle((0, GROUND_Y, *COVER_SIZE), f"hsl({hue}, 24%, 46%)")


def _draw_awning(draw: ImageDraw.ImageDraw, color: str, stripe_count: int) -> None:
    stripe_width = 880 / stripe_count
    for index in range(stripe_count):
        left = 340 + index * stripe_width
        fill = color if index % 2 == 0 else "white"
        draw.rectangle((left, 345, left + stripe_width, 455), fill)
        draw.circle((left + stripe_width / 2, 455), stripe_width / 2, fill)


def _draw_machine(draw: ImageDraw.ImageDraw, box: Box, glass_color: str) -> None:
    left, top, right, bottom = box
    draw.rounded_rectangle(box, 16, "white")
    draw.circle(((left + right) / 2, bottom - 85), 52, glass_color, outline="#3D6173", width=10)
    draw.circle((right - 26, top + 26), 9, AMBER)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=95, subsampling=0)
    return output.getvalue()
