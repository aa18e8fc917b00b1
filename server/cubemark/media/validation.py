"""Identification of an upload by its signature, and the resized copies of images."""

import re
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from cubemark.errors import InvalidInputError, PayloadTooLargeError
from cubemark.limits import MAX_IMAGE_PIXEL_COUNT, MAX_SNAPSHOT_POINT_COUNT, MAX_UPLOAD_BYTES
from cubemark.media.storage import MediaSize
from cubemark.models.media import ContentType

IMAGE_SIGNATURES = {b"\xff\xd8\xff": ContentType.JPEG, b"\x89PNG\r\n\x1a\n": ContentType.PNG}
REPORT_SIDE_PIXELS = 1200
THUMBNAIL_SIDE_PIXELS = 320
JPEG_QUALITY = 80
QUARTER_TURN_ORIENTATIONS = (5, 6, 7, 8)

PLY_HEADER_PATTERN = re.compile(
    rb"ply\r?\nformat binary_(?:little|big)_endian 1\.0\r?\n.*?^element vertex (\d{1,10})\r?\n.*?^end_header\r?\n",
    re.DOTALL | re.MULTILINE,
)
MAX_PLY_HEADER_BYTES = 4096
MIN_PLY_VERTEX_BYTES = 12


class UploadTooLargeError(PayloadTooLargeError):
    def __init__(self, limit: str = f"{MAX_UPLOAD_BYTES // 2**20} MB") -> None:
        super().__init__("file_too_large", f"The file exceeds the limit of {limit}.")


class TooManyPixelsError(UploadTooLargeError):
    def __init__(self) -> None:
        super().__init__(f"{MAX_IMAGE_PIXEL_COUNT // 10**6} megapixels")


class UnsupportedMediaError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__("unsupported_media", message, "file")


@dataclass(frozen=True)
class ValidatedUpload:
    content_type: ContentType
    content_by_size: dict[MediaSize, bytes]
    width: int | None = None
    height: int | None = None


def validate_upload(content: bytes) -> ValidatedUpload:
    if len(content) > MAX_UPLOAD_BYTES:
        raise UploadTooLargeError
    for signature, content_type in IMAGE_SIGNATURES.items():
        if content.startswith(signature):
            return validate_image(content, content_type)
    return validate_snapshot(content)


def validate_snapshot(content: bytes) -> ValidatedUpload:
    header = PLY_HEADER_PATTERN.match(content[:MAX_PLY_HEADER_BYTES])
    if header is None:
        raise UnsupportedMediaError("The file is not a JPEG, a PNG or a binary PLY.")
    point_count = int(header[1])
    if point_count > MAX_SNAPSHOT_POINT_COUNT:
        raise UploadTooLargeError(f"{MAX_SNAPSHOT_POINT_COUNT} points")
    if len(content) - header.end() < point_count * MIN_PLY_VERTEX_BYTES:
        raise UnsupportedMediaError("The PLY file is incomplete.")
    return ValidatedUpload(ContentType.PLY, {MediaSize.ORIGINAL: content})


def validate_image(content: bytes, content_type: ContentType) -> ValidatedUpload:
    try:
        image, (width, height) = decode_image(content)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except TooManyPixelsError:
        raise
    except Exception as error:  # Pillow's decoders raise many unrelated exception types for damaged input.
        raise UnsupportedMediaError("The image is damaged or incomplete.") from error
    content_by_size = {
        MediaSize.ORIGINAL: content,
        MediaSize.REPORT: shrink_and_encode(image, REPORT_SIDE_PIXELS),
        MediaSize.THUMBNAIL: shrink_and_encode(image, THUMBNAIL_SIDE_PIXELS),
    }
    return ValidatedUpload(content_type, content_by_size, width, height)


def decode_image(content: bytes) -> tuple[Image.Image, tuple[int, int]]:
    """Return the upright RGB image, possibly at a reduced resolution, and the upright size of the original."""
    image = Image.open(BytesIO(content), formats=["JPEG", "PNG"])
    width, height = image.size
    if width * height > MAX_IMAGE_PIXEL_COUNT:
        raise TooManyPixelsError
    image.draft("RGB", (REPORT_SIDE_PIXELS, REPORT_SIDE_PIXELS))
    if image.getexif().get(ExifTags.Base.Orientation) in QUARTER_TURN_ORIENTATIONS:
        width, height = height, width
    return flatten_to_rgb(ImageOps.exif_transpose(image)), (width, height)


def flatten_to_rgb(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image.convert("RGB")
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")


def shrink_and_encode(image: Image.Image, max_side_pixels: int) -> bytes:
    """Shrink `image` in place and return it as JPEG without metadata."""
    image.thumbnail((max_side_pixels, max_side_pixels))
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, comment="")
    return output.getvalue()
