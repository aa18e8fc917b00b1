"""Draws a load on a warehouse floor, in front of pallet racking, as a JPEG."""

import io
import math
from dataclasses import replace
from functools import cache, partial
from itertools import product
from random import Random

from PIL import Image, ImageChops, ImageFilter

from dev.server.seed.damage_textures import DAMAGE_PAINTERS
from dev.server.seed.scene import (
    IMAGE_SIZE,
    Camera,
    Cuboid,
    FaceName,
    Point,
    list_faces,
    paint_cuboid,
    paint_quadrilateral,
    paint_shadow,
)
from dev.server.seed.textures import CARDBOARD_COLORS, create_cardboard, create_concrete, create_steel, create_wood

PALLET_HEIGHT = 0.144
RACK_FRONT_Z = -1.7
CAMERA_YAWS = (0.6, 0.3)


def draw_photo(mode: str, size: Point, view_index: int, damage_type: str | None = None) -> bytes:
    """Return a JPEG of a load of `size` (length, height, width). Equal arguments give equal bytes."""
    random = Random(f"{mode} {size}")
    distance = math.hypot(*size) * 1.75
    camera = Camera((0, size[1] * 0.5, 0), distance, CAMERA_YAWS[view_index], 0.3 if mode == "pallet" else 0.42)
    image = draw_background(camera)
    paint_shadow(image, camera, size)
    cuboids = build_pallet(random, size) if mode == "pallet" else build_parcel(random, mode, size, damage_type)
    for cuboid in cuboids:
        paint_cuboid(image, camera, cuboid)
    image = ImageChops.multiply(image.filter(ImageFilter.GaussianBlur(0.6)), create_vignette())
    output = io.BytesIO()
    image.save(output, "JPEG", quality=82)
    return output.getvalue()


def draw_background(camera: Camera) -> Image.Image:
    image = Image.new("RGB", IMAGE_SIZE, (74, 78, 84))
    near = camera.distance * 0.6
    floor_corners = [(-9.0, 0.0, -9.0), (near + 2, 0.0, -9.0), (near, 0.0, near), (-9.0, 0.0, near + 2)]
    paint_quadrilateral(image, get_floor_texture(), [camera.project(corner) for corner in floor_corners])
    for cuboid in build_racking():
        paint_cuboid(image, camera, cuboid)
    return image.filter(ImageFilter.GaussianBlur(1.6))


@cache
def get_floor_texture() -> Image.Image:
    return create_concrete(Random(0))


@cache
def create_vignette() -> Image.Image:
    gradient = Image.radial_gradient("L").point([255 - level * level // 760 for level in range(256)])
    return gradient.resize(IMAGE_SIZE).convert("RGB")


@cache
def build_racking() -> list[Cuboid]:
    random = Random(1)
    upright_texture, beam_texture = partial(create_steel, (38, 84, 158)), partial(create_steel, (226, 112, 34))
    cuboids = []
    for bay_left in (-7.9, -6.0, -4.1, -2.2, -0.3):
        cuboids.append(Cuboid((bay_left, 0, RACK_FRONT_Z - 0.08), (0.08, 2.2, 0.08), upright_texture))
        for shelf_top in (0.14, 1.0):
            cuboids.append(
                Cuboid((bay_left + 0.08, shelf_top - 0.09, RACK_FRONT_Z - 0.8), (1.82, 0.09, 0.8), beam_texture)
            )
            for slot_index in range(3):
                texture = partial(create_cardboard, random, random.choice(CARDBOARD_COLORS), 160)
                origin = (bay_left + 0.14 + slot_index * 0.58, shelf_top, RACK_FRONT_Z - 0.62)
                cuboids.append(Cuboid(origin, (random.uniform(0.42, 0.54), random.uniform(0.34, 0.66), 0.58), texture))
    return [render_textures_once(cuboid) for cuboid in cuboids]


def render_textures_once(cuboid: Cuboid) -> Cuboid:
    textures = {name: cuboid.create_texture(name, width, height) for name, width, height, _ in list_faces(cuboid)}
    return replace(cuboid, create_texture=lambda name, _width, _height: textures[name])


def build_parcel(random: Random, mode: str, size: Point, damage_type: str | None) -> list[Cuboid]:
    """Return one carton, or for an irregular load a carton with a smaller one taped on top."""
    length, _, width = size
    color = random.choice(CARDBOARD_COLORS)

    def create_texture(face: FaceName, face_width: float, face_height: float) -> Image.Image:
        texture = create_cardboard(random, color, 730 / math.hypot(*size), face, face_width, face_height)
        if damage_type and face == "front":
            DAMAGE_PAINTERS[damage_type](texture, random)
        return texture

    if mode == "box":
        return [Cuboid((-length / 2, 0, -width / 2), size, create_texture)]
    return [Cuboid(origin, part_size, create_texture) for origin, part_size in split_irregular_load(size)]


def split_irregular_load(size: Point) -> list[tuple[Point, Point]]:
    """Return the origin and size of the two parts of an irregular load, lower part first."""
    length, height, width = size
    return [
        ((-length / 2, 0, -width / 2), (length, height * 0.55, width)),
        ((-length / 2, height * 0.55, -width * 0.4), (length * 0.5, height * 0.45, width * 0.75)),
    ]


def build_pallet(random: Random, size: Point) -> list[Cuboid]:
    length, height, width = size
    left, far = -length / 2, -width / 2
    wood = partial(create_wood, random)
    thirds = (0, 0.5, 1)
    runners = [Cuboid((left, 0, far + z * (width - 0.1)), (length, 0.022, 0.1), wood) for z in thirds]
    blocks = [
        Cuboid((left + x * (length - 0.145), 0.022, far + z * (width - 0.1)), (0.145, 0.1, 0.1), wood)
        for z, x in product(thirds, thirds)
    ]
    deck = [Cuboid((left, 0.122, far + z / 4 * (width - 0.12)), (length, 0.022, 0.12), wood) for z in range(5)]

    layer_count = max(1, round((height - PALLET_HEIGHT) / 0.33))
    pitch = (length / 3, (height - PALLET_HEIGHT) / layer_count, width / 2)
    cardboard = partial(create_cardboard, random, random.choice(CARDBOARD_COLORS), 400)
    cartons = [
        Cuboid(
            (left + x * pitch[0] + random.uniform(0, 0.012), PALLET_HEIGHT + y * pitch[1], far + z * pitch[2]),
            (pitch[0] - 0.012, pitch[1], pitch[2] - random.uniform(0.006, 0.02)),
            cardboard,
        )
        for y, z, x in product(range(layer_count), range(2), range(3))
    ]
    return [*runners, *blocks, *deck, *cartons]
