"""The kinds of load that the company handles, and random measurements of them."""

from dataclasses import dataclass
from random import Random
from typing import Any

from dev.server.seed.scene import Point


@dataclass(frozen=True)
class Load:
    mode: str
    length_cm: int
    width_cm: int
    height_cm: int
    frequency: float

    @property
    def size(self) -> Point:
        return self.length_cm / 100, self.height_cm / 100, self.width_cm / 100


LARGE_CARTON = Load("box", 60, 40, 40, 14)
LOADS = [
    Load("box", 22, 16, 8, 2),
    Load("box", 30, 22, 15, 17),
    Load("box", 40, 30, 20, 19),
    Load("box", 50, 40, 30, 18),
    LARGE_CARTON,
    Load("box", 80, 60, 45, 7),
    Load("irregular", 92, 44, 58, 6),
    Load("irregular", 135, 38, 42, 4),
    Load("pallet", 120, 80, 112, 5),
    Load("pallet", 120, 80, 146, 5),
    Load("pallet", 120, 100, 84, 3),
]
NOTES = [
    "Fragile, do not stack",
    "Retaped at goods-in",
    "Label partly covered by tape",
    "Hold for customs check",
    "Customer asked for a re-measure",
    "Consignee: Müller Werkzeuge GmbH",
    "Second of two pieces",
]


def choose_load(random: Random) -> Load:
    return random.choices(LOADS, [load.frequency for load in LOADS])[0]


def generate_values(random: Random, load: Load) -> dict[str, Any]:
    """Return the fields of a `MeasurementCreate` that describe one piece of `load`."""
    sides = {"length": load.length_cm, "width": load.width_cm, "height": load.height_cm}
    volume_litres = load.length_cm * load.width_cm * load.height_cm / 1000
    values: dict[str, Any] = {
        "mode": load.mode,
        "reference": f"{random.choice(['PO-4', 'SO-7'])}{random.randrange(10_000):04}",
        "actual_weight_kg": round(volume_litres * random.uniform(0.08, 0.3), 1) if random.random() < 0.85 else None,
        "notes": random.choice(NOTES) if random.random() < 0.12 else None,
        **(generate_barcode(random, load) if random.random() < 0.9 else {}),
    }
    if random.random() < 0.09:
        return {**values, "source": "manual", **{f"{name}_cm": side for name, side in sides.items()}}

    [tracking_quality] = random.choices(["good", "fair", "poor"], [84, 13, 3])
    uncertainty_cm = {"good": 0.5, "fair": 0.9, "poor": 2.4}[tracking_quality] * (2 if load.mode == "pallet" else 1)
    for name, side in sides.items():
        values[f"{name}_cm"] = values[f"sensor_{name}_cm"] = round(side + random.uniform(-1, 1) * uncertainty_cm, 1)
    if random.random() < 0.035:
        values["height_cm"] = round(values["height_cm"] * random.uniform(0.9, 0.97))
    return {**values, "source": "lidar", "tracking_quality": tracking_quality, "uncertainty_cm": uncertainty_cm}


def generate_barcode(random: Random, load: Load) -> dict[str, str]:
    if load.mode == "box" and random.random() < 0.4:
        return {"barcode": append_check_digit(f"200{random.randrange(10**9):09}"), "barcode_type": "ean13"}
    return {"barcode": "00" + append_check_digit(f"10614141{random.randrange(10**9):09}"), "barcode_type": "code128"}


def append_check_digit(digits: str) -> str:
    weighted_sum = sum(int(digit) * (1 if index % 2 else 3) for index, digit in enumerate(reversed(digits)))
    return f"{digits}{-weighted_sum % 10}"
