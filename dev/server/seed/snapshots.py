"""Binary PLY point clouds of a load, in metres, with the origin at the centre of its base."""

import struct
from random import Random

from dev.server.seed.photos import split_irregular_load
from dev.server.seed.scene import Point

POINT_COUNT = 4000
NOISE_METRES = 0.002


def build_snapshot(mode: str, size: Point) -> bytes:
    random = Random(f"{mode} {size}")
    parts = split_irregular_load(size) if mode == "irregular" else [((-size[0] / 2, 0.0, -size[2] / 2), size)]
    points = (sample_surface(random, *random.choice(parts)) for _ in range(POINT_COUNT))
    header = (
        f"ply\nformat binary_little_endian 1.0\nelement vertex {POINT_COUNT}\n"
        "property float x\nproperty float y\nproperty float z\nend_header\n"
    )
    return header.encode() + b"".join(struct.pack("<3f", *point) for point in points)


def sample_surface(random: Random, origin: Point, size: Point) -> list[float]:
    """Return a noisy point on one of the three faces that a sensor sees from a corner."""
    fractions = [random.random() for _ in size]
    [normal_axis] = random.choices(range(3), weights=[1 / extent for extent in size])
    fractions[normal_axis] = 1
    return [
        start + fraction * extent + random.gauss(0, NOISE_METRES)
        for start, fraction, extent in zip(origin, fractions, size, strict=True)
    ]
