"""Surface textures for the seed's photos: cardboard with its labels, wood, concrete and painted steel."""

from random import Random

from PIL import Image, ImageChops, ImageDraw, ImageFont

from dev.server.seed.scene import FaceName

Color = tuple[int, int, int]

CARDBOARD_COLORS: list[Color] = [(190, 150, 104), (178, 136, 92), (200, 165, 120), (184, 146, 108)]
INK: Color = (48, 40, 34)


def add_noise(image: Image.Image, random: Random, cell_size: tuple[int, int], amplitude: int) -> Image.Image:
    """Add smooth brightness noise of at most `amplitude` levels, with features of about `cell_size` pixels."""
    size = (image.width // cell_size[0] + 2, image.height // cell_size[1] + 2)
    noise = Image.frombytes("L", size, random.randbytes(size[0] * size[1]))
    noise = noise.point([level * amplitude // 128 for level in range(256)]).resize(
        image.size, Image.Resampling.BILINEAR
    )
    return ImageChops.add(image, noise.convert("RGB"), offset=-amplitude)


def create_surface(color: Color, width: float, height: float, pixels_per_metre: float) -> Image.Image:
    return Image.new("RGB", (max(4, round(width * pixels_per_metre)), max(4, round(height * pixels_per_metre))), color)


def create_cardboard(
    random: Random, color: Color, pixels_per_metre: float, face: FaceName, width: float, height: float
) -> Image.Image:
    texture = create_surface(color, width, height, pixels_per_metre)
    texture = add_noise(add_noise(texture, random, (60, 60), 5), random, (2, 40), 4)
    draw = ImageDraw.Draw(texture, "RGBA")
    right, bottom = texture.size
    half_tape = 0.026 * pixels_per_metre
    tape_color = (150, 100, 45, 150)
    if face == "top":
        draw.line([(0, bottom / 2), (right, bottom / 2)], fill=(60, 40, 20, 220), width=2)
        draw.rectangle([0, bottom / 2 - half_tape, right, bottom / 2 + half_tape], fill=tape_color)
        draw.line([(0, bottom / 2 - half_tape / 2), (right, bottom / 2 - half_tape / 3)], (255, 240, 210, 45), 3)
    elif face == "side":
        draw.rectangle([right / 2 - half_tape, 0, right / 2 + half_tape, bottom * 0.28], fill=tape_color)
        draw_orientation_arrows(draw, right * 0.12, bottom * 0.66, min(texture.size) * 0.2)
    else:
        draw_shipping_label(draw, random, right * random.uniform(0.1, 0.16), bottom * 0.18, min(texture.size) * 0.42)
        draw_orientation_arrows(draw, right * 0.76, bottom * 0.68, min(texture.size) * 0.18)
    draw.rectangle([0, 0, right - 1, bottom - 1], outline=(70, 48, 26, 90), width=2)
    return texture


def draw_shipping_label(draw: ImageDraw.ImageDraw, random: Random, left: float, top: float, width: float) -> None:
    draw.rectangle([left, top, left + width, top + width * 1.2], fill=(246, 245, 240))
    unit = width / 20
    font = ImageFont.load_default(max(1, unit * 2.3))
    draw.text((left + unit * 1.5, top + unit), "NORTHGATE", fill=INK, font=font, stroke_width=unit / 14)
    for line_index in range(4):
        y = top + unit * (5.5 + line_index * 1.6)
        draw.rectangle([left + unit * 1.5, y, left + unit * random.uniform(9, 17), y + unit * 0.5], fill=(*INK, 150))
    x = left + unit * 1.5
    while x < left + width - unit * 2:
        bar_width = unit * random.choice([0.15, 0.15, 0.35, 0.6])
        draw.rectangle([x, top + unit * 13.5, x + bar_width, top + unit * 22], fill=INK)
        x += bar_width + max(2, unit * random.choice([0.3, 0.55]))


def draw_orientation_arrows(draw: ImageDraw.ImageDraw, left: float, top: float, size: float) -> None:
    outline = [(0.2, 0), (0.4, 0.32), (0.26, 0.32), (0.26, 0.8), (0.14, 0.8), (0.14, 0.32), (0, 0.32)]
    for offset in (0, 0.5):
        draw.polygon([(left + (x + offset) * size, top + y * size) for x, y in outline], fill=(*INK, 205))
    draw.rectangle([left, top + size * 0.88, left + size * 0.9, top + size * 0.98], fill=(*INK, 205))


def create_wood(random: Random, _face: FaceName, width: float, height: float) -> Image.Image:
    tint = random.randint(-14, 14)
    texture = create_surface((200 + tint, 172 + tint, 128 + tint), width, height, 400)
    texture = add_noise(texture, random, (70, 2) if width > height else (2, 70), 16)
    ImageDraw.Draw(texture, "RGBA").rectangle([0, 0, texture.width - 1, texture.height - 1], outline=(60, 40, 20, 110))
    return texture


def create_steel(color: Color, _face: FaceName, width: float, height: float) -> Image.Image:
    return create_surface(color, width, height, 60)


def create_concrete(random: Random) -> Image.Image:
    """Return a square of floor with expansion joints and a yellow aisle line."""
    texture = Image.new("RGB", (1400, 1400), (146, 147, 146))
    draw = ImageDraw.Draw(texture)
    draw.line([(0, 830), (1400, 830)], fill=(108, 108, 107), width=2)
    draw.line([(500, 0), (500, 1400)], fill=(108, 108, 107), width=2)
    draw.rectangle([0, 640, 1400, 656], fill=(216, 178, 48))
    for cell_size, amplitude in (((150, 90), 11), ((24, 16), 5), ((2, 2), 6)):
        texture = add_noise(texture, random, cell_size, amplitude)
    return texture
