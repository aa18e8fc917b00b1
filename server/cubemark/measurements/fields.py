"""Numeric request fields. A value is checked against its limits, then rounded to the stored precision."""

from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated

from pydantic import AfterValidator, Field, WithJsonSchema

from cubemark import limits
from cubemark.schemas import JsonDecimal

# A sensor reading may be outside the limits of a dimension, if the operator then corrected it.
MAX_SENSOR_READING_CM = Decimal("999.99")


def round_length(length_cm: Decimal) -> Decimal:
    return length_cm.quantize(Decimal("0.01"), ROUND_HALF_UP)


def round_weight(weight_kg: Decimal) -> Decimal:
    return weight_kg.quantize(Decimal("0.001"), ROUND_HALF_UP)


def describe_range(minimum: Decimal, maximum: Decimal) -> WithJsonSchema:
    return WithJsonSchema({"type": "number", "minimum": float(minimum), "maximum": float(maximum)})


Dimension = Annotated[
    JsonDecimal,
    Field(ge=limits.MIN_DIMENSION_CM, le=limits.MAX_DIMENSION_CM),
    AfterValidator(round_length),
    describe_range(limits.MIN_DIMENSION_CM, limits.MAX_DIMENSION_CM),
]
SensorReading = Annotated[
    JsonDecimal,
    Field(ge=0, le=MAX_SENSOR_READING_CM),
    AfterValidator(round_length),
    describe_range(Decimal(0), MAX_SENSOR_READING_CM),
]
Weight = Annotated[
    JsonDecimal,
    Field(ge=limits.MIN_WEIGHT_KG, le=limits.MAX_WEIGHT_KG),
    AfterValidator(round_weight),
    describe_range(limits.MIN_WEIGHT_KG, limits.MAX_WEIGHT_KG),
]
ChargeableWeight = Annotated[Decimal, Field(max_digits=8, decimal_places=3)]
