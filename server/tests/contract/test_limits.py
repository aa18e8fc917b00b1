import json
from decimal import Decimal

from cubemark import limits
from cubemark.settings import SERVER_DIRECTORY

FIXTURE_PATH = SERVER_DIRECTORY.parent / "common" / "fixtures" / "limits.json"


def test_limits_equal_those_of_the_clients():
    assert json.loads(FIXTURE_PATH.read_text(), parse_float=Decimal) == {
        "dimensionCm": {"min": limits.MIN_DIMENSION_CM, "max": limits.MAX_DIMENSION_CM},
        "weightKg": {"min": limits.MIN_WEIGHT_KG, "max": limits.MAX_WEIGHT_KG},
        "dimDivisor": {"min": limits.MIN_DIM_DIVISOR, "max": limits.MAX_DIM_DIVISOR},
        "minReliableSideCm": limits.MIN_RELIABLE_SIDE_CM,
        "nameLength": limits.MAX_NAME_LENGTH,
        "referenceLength": limits.MAX_REFERENCE_LENGTH,
        "barcodeLength": limits.MAX_BARCODE_LENGTH,
        "notesLength": limits.MAX_NOTES_LENGTH,
        "minPasswordLength": limits.MIN_PASSWORD_LENGTH,
        "maxPasswordBytes": limits.MAX_PASSWORD_BYTES,
        "photoCount": limits.MAX_PHOTO_COUNT,
        "damageItemCount": limits.MAX_DAMAGE_ITEM_COUNT,
    }
