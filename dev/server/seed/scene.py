"""A pinhole camera and a painter for textured cuboids. Units are metres: x is length, y is up and z is width."""

import math
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Literal

from PIL import Image, ImageChops, ImageDraw, ImageEnhance, ImageFilter

Point = tuple[float, float, float]
Pixel = tuple[float, float]
FaceName = Literal["top", "front", "side"]
TextureFactory = Callable[[FaceName, float, float], Image.Image]

IMAGE_SIZE = (1024, 768)
FOCAL_LENGTH_PIXELS = 1000
FACE_BRIGHTNESS: dict[FaceName, float] = {"top": 1.13, "front": 0.93, "side": 0.7}


@dataclass(frozen=True)
class Cuboid:
    """An axis-aligned solid. `create_texture` receives a face's name, width and height."""

    origin: Point
    size: Point
    create_texture: TextureFactory


@dataclass(frozen=True)
class Camera:
    """Looks at `target` from `distance`, rotated by `yaw` towards +x and raised by `pitch` (radians)."""

    target: Point
    distance: float
    yaw: float
    pitch: float

    def project(self, point: Point) -> Pixel:
        x, y, z = (coordinate - centre for coordinate, centre in zip(point, self.target, strict=True))
        right = x * math.cos(self.yaw) - z * math.sin(self.yaw)
        forward = x * math.sin(self.yaw) + z * math.cos(self.yaw)
        up = y * math.cos(self.pitch) - forward * math.sin(self.pitch)
        depth = self.distance - y * math.sin(self.pitch) - forward * math.cos(self.pitch)
        scale = FOCAL_LENGTH_PIXELS / depth
        return IMAGE_SIZE[0] / 2 + right * scale, IMAGE_SIZE[1] / 2 - up * scale


def list_faces(cuboid: Cuboid) -> list[tuple[FaceName, float, float, list[Point]]]:
    """Return the name, width, height and corners of the three faces that point towards +x, +y and +z."""
    x0, y0, z0 = cuboid.origin
    length, height, width = cuboid.size
    x1, y1, z1 = x0 + length, y0 + height, z0 + width
    return [
        ("top", length, width, [(x0, y1, z0), (x1, y1, z0), (x1, y1, z1), (x0, y1, z1)]),
        ("side", width, height, [(x1, y1, z1), (x1, y1, z0), (x1, y0, z0), (x1, y0, z1)]),
        ("front", length, height, [(x0, y1, z1), (x1, y1, z1), (x1, y0, z1), (x0, y0, z1)]),
    ]


def paint_cuboid(image: Image.Image, camera: Camera, cuboid: Cuboid) -> None:
    """Paint the visible faces. There is no depth buffer, so call it in back-to-front order."""
    for name, face_width, face_height, corners in list_faces(cuboid):
        pixels = [camera.project(corner) for corner in corners]
        if compute_signed_area(pixels) > 1:
            texture = cuboid.create_texture(name, face_width, face_height)
            paint_quadrilateral(image, ImageEnhance.Brightness(texture).enhance(FACE_BRIGHTNESS[name]), pixels)


def compute_signed_area(pixels: Sequence[Pixel]) -> float:
    """Return the polygon's area, which is negative for a face that points away from the camera."""
    edges = zip(pixels, [*pixels[1:], pixels[0]], strict=True)
    return sum(start[0] * end[1] - end[0] * start[1] for start, end in edges) / 2


def paint_quadrilateral(image: Image.Image, texture: Image.Image, corners: Sequence[Pixel]) -> None:
    """Map `texture` in perspective onto `corners`, which start at its top left and run clockwise."""
    xs, ys = zip(*corners, strict=True)
    left, top = max(0, math.floor(min(xs))), max(0, math.floor(min(ys)))
    right, bottom = min(image.width, math.ceil(max(xs))), min(image.height, math.ceil(max(ys)))
    if right <= left or bottom <= top:
        return
    coefficients = solve_homography([(x - left, y - top) for x, y in corners], texture.size)
    size = (right - left, bottom - top)
    warped = texture.convert("RGBA").transform(
        size, Image.Transform.PERSPECTIVE, coefficients, Image.Resampling.BILINEAR
    )
    image.paste(warped, (left, top), warped)


def solve_homography(corners: Sequence[Pixel], texture_size: tuple[int, int]) -> list[float]:
    """Return Pillow's eight coefficients that map `corners` to the texture's corners, by Gauss-Jordan elimination."""
    width, height = texture_size
    matrix: list[list[float]] = []
    for (x, y), (u, v) in zip(corners, [(0, 0), (width, 0), (width, height), (0, height)], strict=True):
        matrix += [[x, y, 1, 0, 0, 0, -u * x, -u * y, u], [0, 0, 0, x, y, 1, -v * x, -v * y, v]]
    for column in range(8):
        magnitudes = [abs(row[column]) for row in matrix[column:]]
        pivot_row = matrix.pop(column + magnitudes.index(max(magnitudes)))
        pivot_row = [value / pivot_row[column] for value in pivot_row]
        matrix = [[value - row[column] * pivot for value, pivot in zip(row, pivot_row, strict=True)] for row in matrix]
        matrix.insert(column, pivot_row)
    return [row[8] for row in matrix]


def paint_shadow(image: Image.Image, camera: Camera, size: Point) -> None:
    """Darken the floor around a load of `size` that is centred on the origin."""
    x, z = size[0] / 2, size[2] / 2
    for margin, offset, blur_radius, brightness in ((0.05, size[1] * 0.3, 26, 165), (0.012, 0.01, 6, 105)):
        mask = Image.new("L", image.size, 255)
        left, right, near, far = -x - margin, x + margin + offset, z + margin, -z - margin
        corners = [(left, 0.0, far), (right, 0.0, far), (right, 0.0, near), (left, 0.0, near)]
        ImageDraw.Draw(mask).polygon([camera.project(corner) for corner in corners], fill=brightness)
        image.paste(ImageChops.multiply(image, mask.filter(ImageFilter.BoxBlur(blur_radius)).convert("RGB")))
