"""The volume and weight rule. common/fixtures/weights.json tests it in both languages."""

from dataclasses import dataclass
from decimal import ROUND_CEILING, Decimal

DIM_WEIGHT_STEP_KG = Decimal("0.1")


@dataclass(frozen=True)
class Weights:
    volume_cm3: Decimal
    dim_weight_kg: Decimal
    chargeable_weight_kg: Decimal


def compute_weights(
    length_cm: Decimal, width_cm: Decimal, height_cm: Decimal, dim_divisor: int, actual_weight_kg: Decimal | None
) -> Weights:
    volume_cm3 = length_cm * width_cm * height_cm
    dim_weight_kg = (volume_cm3 / dim_divisor).quantize(DIM_WEIGHT_STEP_KG, rounding=ROUND_CEILING)
    chargeable_weight_kg = dim_weight_kg if actual_weight_kg is None else max(actual_weight_kg, dim_weight_kg)
    return Weights(volume_cm3, dim_weight_kg, chargeable_weight_kg)
