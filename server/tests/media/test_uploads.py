import errno
import hashlib
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from cubemark.limits import MAX_SNAPSHOT_POINT_COUNT, MAX_UPLOAD_BYTES
from dev.server.media_storage import MediaFaults
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_image,
    build_measurement,
    build_ply,
    post_upload,
    read_error,
    read_json,
    upload_file,
)
from tests.support.media import list_stored_files

HEIC_BYTES = b"\0\0\0\x18ftypheic\0\0\0\0mif1heic" + bytes(100)


def upload(user, content):
    return post_upload(user, user.personal_workspace_id, content)


def download_image(user, content, size):
    file_key = upload_file(user, user.personal_workspace_id, content)
    return Image.open(BytesIO(user.get(f"/media/{file_key}", params={"size": size}).content))


def encode_png(image):
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


@pytest.mark.parametrize(
    ("content", "content_type"),
    [(build_image(), "image/jpeg"), (build_image(image_format="PNG"), "image/png"), (build_ply(), "application/x-ply")],
    ids=["jpeg", "png", "ply"],
)
def test_original_is_served_unchanged_with_the_type_of_its_signature(user, content, content_type):
    response = user.get(f"/media/{read_json(upload(user, content))['fileKey']}")

    assert (response.content, response.headers["Content-Type"]) == (content, content_type)


def test_response_has_the_size_and_digest(user):
    content = build_image((64, 48))

    file = read_json(upload(user, content))

    assert (file["width"], file["height"], file["byteCount"]) == (64, 48, len(content))
    assert file["sha256"] == hashlib.sha256(content).hexdigest()


@pytest.mark.parametrize(("size", "expected_size"), [("thumbnail", (320, 240)), ("report", (1200, 900))])
def test_resized_copy_keeps_the_aspect_ratio(user, size, expected_size):
    assert download_image(user, build_image((2048, 1536)), size).size == expected_size


def test_rotated_photo_is_measured_and_resized_upright(user):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = build_image((640, 480), exif=exif)

    file = read_json(upload(user, content))

    assert (file["width"], file["height"]) == (480, 640)
    assert download_image(user, content, "thumbnail").size == (240, 320)


def test_transparent_png_gets_a_white_background(user):
    assert download_image(user, encode_png(Image.new("RGBA", (8, 8))), "thumbnail").getpixel((4, 4)) == (255, 255, 255)


def test_snapshot_has_no_thumbnail(user):
    file_key = upload_file(user, user.personal_workspace_id, build_ply())

    assert user.get(f"/media/{file_key}", params={"size": "thumbnail"}).status_code == 404


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(HEIC_BYTES, id="heic"),
        pytest.param(b"<svg onload='alert(1)'/>", id="svg"),
        pytest.param(build_image(image_format="GIF"), id="gif"),
        pytest.param(b"\xff\xd8\xff<script>", id="jpeg signature only"),
        pytest.param(build_image((640, 480))[:2000], id="truncated jpeg"),
        pytest.param(build_ply().replace(b"binary_little_endian", b"ascii"), id="ascii ply"),
        pytest.param(build_ply()[:-1], id="truncated ply"),
    ],
)
def test_other_content_labelled_as_jpeg_is_refused(user, content):
    assert read_error(upload(user, content)) == (422, "unsupported_media")


@pytest.mark.parametrize(
    "build_content",
    [
        pytest.param(lambda: build_image().ljust(MAX_UPLOAD_BYTES + 1, b"\0"), id="one byte over"),
        pytest.param(lambda: bytes(MAX_UPLOAD_BYTES + 2**20), id="one megabyte over"),
        pytest.param(lambda: encode_png(Image.new("1", (5001, 5000))), id="pixel count"),
        pytest.param(lambda: build_ply(MAX_SNAPSHOT_POINT_COUNT + 1), id="point count"),
    ],
)
def test_oversized_upload_is_refused(user, build_content):
    assert read_error(upload(user, build_content())) == (413, "file_too_large")


def test_concurrent_uploads_of_the_same_bytes_get_one_key(user):
    workspace_id, content = user.personal_workspace_id, build_image()

    assert len(set(run_concurrently(*[lambda: upload_file(user, workspace_id, content)] * 3))) == 1


def test_same_bytes_in_another_workspace_get_another_key(user, team):
    content = build_image()

    assert upload_file(user, user.personal_workspace_id, content) != upload_file(team.owner, team.workspace_id, content)


def test_snapshot_cannot_be_attached_as_a_photo(user):
    photo = {"fileKey": upload_file(user, user.personal_workspace_id, build_ply())}

    response = user.post("/measurements", json=build_measurement(user.personal_workspace_id, photos=[photo]))

    assert read_error(response) == (422, "unsupported_media")


def test_upload_succeeds_on_retry_after_storage_failures(context, user):
    context.media_storage.set_faults(MediaFaults(workspace_id=user.personal_workspace_id, failure_count=2))
    content = build_image()

    responses = [upload(user, content) for _ in range(3)]

    assert [response.status_code for response in responses] == [503, 503, 201]
    assert user.get(f"/media/{responses[-1].json()['fileKey']}").content == content


@pytest.mark.parametrize("failing_function", ["os.fsync", "tempfile.SpooledTemporaryFile.write"])
def test_full_volume_is_reported_and_leaves_no_partial_file(context, user, monkeypatch, failing_function):
    def raise_no_space(*arguments):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(failing_function, raise_no_space)

    assert read_error(upload(user, build_image())) == (507, "storage_full")
    assert list_stored_files(context, user.personal_workspace_id) == []


def test_unreadable_volume_gives_a_retryable_error(context, user, monkeypatch):
    def raise_io_error(*arguments):
        raise OSError(errno.EIO, "Input/output error")

    file_key = upload_file(user, user.personal_workspace_id)
    monkeypatch.setattr(context.media_storage, "read_file", raise_io_error)

    assert read_error(user.get(f"/media/{file_key}")) == (503, "service_unavailable")
