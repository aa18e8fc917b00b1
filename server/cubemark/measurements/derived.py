"""The values and rows that the server derives from a measurement's entered values."""

from hashlib import blake2b

from cubemark.measurements.search import build_search_text, normalize_barcode
from cubemark.measurements.weights import compute_weights
from cubemark.models.measurements import MAX_SEARCH_TEXT_BYTES, Measurement, MeasurementSearchText


def compute_barcode_digest(barcode: str) -> bytes:
    return blake2b(normalize_barcode(barcode).encode(), digest_size=16).digest()


def update_derived_columns(measurement: Measurement) -> None:
    weights = compute_weights(
        measurement.length_cm,
        measurement.width_cm,
        measurement.height_cm,
        measurement.dim_divisor,
        measurement.actual_weight_kg,
    )
    measurement.volume_cm3 = weights.volume_cm3
    measurement.dim_weight_kg = weights.dim_weight_kg
    measurement.chargeable_weight_kg = weights.chargeable_weight_kg
    measurement.barcode_digest = compute_barcode_digest(measurement.barcode) if measurement.barcode else None


def build_search_row(measurement: Measurement) -> MeasurementSearchText:
    search_text = build_search_text(measurement.reference, measurement.barcode, measurement.notes)
    return MeasurementSearchText(
        workspace_id=measurement.workspace_id,
        captured_at=measurement.captured_at,
        id=measurement.id,
        # Only text full of ligatures that NFKC expands many times over can exceed the column.
        search_text=search_text.encode()[:MAX_SEARCH_TEXT_BYTES],
    )
