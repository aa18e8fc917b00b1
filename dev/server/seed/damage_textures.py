"""Damage marks that are drawn over a cardboard texture."""

import math
from collections.abc import Callable
from random import Random

from PIL import Image, ImageChops, ImageDraw, ImageFilter

from dev.server.seed.scene import Pixel

CAVITY_COLOR = (30, 22, 16, 255)
FIBRE_COLOR = (226, 198, 156, 255)


def create_jagged_outline(random: Random, centre: Pixel, radii: Pixel, roughness: float) -> list[Pixel]:
    vertices = []
    for step in range(26):
        angle, scale = step * math.tau / 26, 1 + random.uniform(-roughness, roughness)
        vertices.append(
            (centre[0] + math.cos(angle) * radii[0] * scale, centre[1] + math.sin(angle) * radii[1] * scale)
        )
    return vertices


def draw_creases(texture: Image.Image, random: Random, centre: Pixel, length: float) -> None:
    """Draw folds that radiate from `centre`, each with a shaded facet and a highlighted ridge."""
    draw = ImageDraw.Draw(texture, "RGBA")
    for step in range(13):
        angle = step * math.tau / 13 + random.uniform(-0.2, 0.2)
        path = [centre]
        for _ in range(4):
            angle += random.uniform(-0.35, 0.35)
            distance = length * random.uniform(0.12, 0.34)
            path.append((path[-1][0] + math.cos(angle) * distance, path[-1][1] + math.sin(angle) * distance))
        draw.polygon([*path, (path[2][0] + length * 0.1, path[2][1] + length * 0.13)], fill=(50, 32, 14, 52))
        draw.line([(x - 2, y - 2) for x, y in path], fill=(245, 222, 182, 110), width=2)
        draw.line(path, fill=(58, 38, 18, 150), width=2)


def draw_hole(texture: Image.Image, random: Random, centre: Pixel, radii: Pixel) -> None:
    draw = ImageDraw.Draw(texture, "RGBA")
    draw.polygon(create_jagged_outline(random, centre, (radii[0] * 1.2, radii[1] * 1.35), 0.2), fill=FIBRE_COLOR)
    draw.polygon(create_jagged_outline(random, centre, radii, 0.25), fill=CAVITY_COLOR)


def draw_crush(texture: Image.Image, random: Random) -> None:
    centre = (texture.width * 0.8, texture.height * 0.24)
    shade = Image.new("L", texture.size, 255)
    outline = create_jagged_outline(random, centre, (texture.width * 0.24, texture.height * 0.28), 0.2)
    ImageDraw.Draw(shade).polygon(outline, fill=150)
    texture.paste(ImageChops.multiply(texture, shade.filter(ImageFilter.GaussianBlur(16)).convert("RGB")))
    draw_creases(texture, random, centre, texture.height * 0.7)
    draw_hole(texture, random, centre, (texture.width * 0.07, texture.height * 0.015))


def draw_tear(texture: Image.Image, random: Random) -> None:
    centre = (texture.width * 0.7, texture.height * 0.42)
    draw_creases(texture, random, centre, texture.height * 0.3)
    draw_hole(texture, random, centre, (texture.width * 0.2, texture.height * 0.07))


def draw_puncture(texture: Image.Image, random: Random) -> None:
    centre = (texture.width * 0.66, texture.height * 0.48)
    draw_creases(texture, random, centre, texture.height * 0.38)
    draw_hole(texture, random, centre, (texture.height * 0.1, texture.height * 0.085))


def draw_water_stain(texture: Image.Image, random: Random) -> None:
    stain = Image.new("RGB", texture.size, "white")
    centre, radii = (texture.width * 0.68, texture.height), (texture.width * 0.5, texture.height * 0.55)
    outline = create_jagged_outline(random, centre, radii, 0.13)
    ImageDraw.Draw(stain).polygon(outline, fill=(160, 146, 134), outline=(112, 94, 80), width=7)
    texture.paste(ImageChops.multiply(texture, stain.filter(ImageFilter.GaussianBlur(5))))


DAMAGE_PAINTERS: dict[str, Callable[[Image.Image, Random], None]] = {
    "crushed": draw_crush,
    "torn": draw_tear,
    "punctured": draw_puncture,
    "wet": draw_water_stain,
}
