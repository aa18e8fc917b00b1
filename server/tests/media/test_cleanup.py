from datetime import timedelta

import pytest

from cubemark.clock import get_utc_now
from cubemark.media import cleanup
from cubemark.models.media import MediaFile
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_image,
    build_measurement,
    build_photo,
    build_ply,
    create_inspection,
    create_measurement,
    read_error,
    update_row,
    upload_file,
)
from tests.support.media import list_stored_files


@pytest.fixture
def run_cleanup_after(context, monkeypatch):
    def run_cleanup(days):
        monkeypatch.setattr(cleanup, "get_utc_now", lambda: get_utc_now() + timedelta(days=days))
        cleanup.delete_expired_files(context)

    return run_cleanup


def is_served(user, file_key):
    return user.get(f"/media/{file_key}").status_code == 200


@pytest.mark.parametrize(("days", "is_kept"), [(29, True), (30, False)])
def test_unattached_upload_is_kept_for_30_days(context, user, run_cleanup_after, days, is_kept):
    file_key = upload_file(user, user.personal_workspace_id)

    run_cleanup_after(days)

    assert is_served(user, file_key) is is_kept
    assert bool(list_stored_files(context, user.personal_workspace_id)) is is_kept


def test_attached_uploads_are_kept(user, run_cleanup_after):
    workspace_id = user.personal_workspace_id
    photo, model_file_key = build_photo(user, workspace_id), upload_file(user, workspace_id, build_ply())
    create_measurement(user, workspace_id, photos=[photo], modelFileKey=model_file_key)
    damage_photo = create_inspection(user, workspace_id)["items"][0]["photos"][0]

    run_cleanup_after(31)

    assert all(is_served(user, key) for key in (photo["fileKey"], model_file_key, damage_photo["fileKey"]))


def test_photo_removed_from_its_record_expires(user, run_cleanup_after):
    photo = build_photo(user, user.personal_workspace_id)
    measurement = create_measurement(user, user.personal_workspace_id, photos=[photo])
    run_cleanup_after(31)

    user.patch(f"/measurements/{measurement['id']}", json={"photos": []})
    run_cleanup_after(31)

    assert not is_served(user, photo["fileKey"])


def test_repeated_upload_restarts_the_30_days(session, user, run_cleanup_after):
    content = build_image()
    file_key = upload_file(user, user.personal_workspace_id, content)
    update_row(session, MediaFile, file_key, expires_at=get_utc_now())

    upload_file(user, user.personal_workspace_id, content)
    run_cleanup_after(29)

    assert is_served(user, file_key)


def test_expired_key_tells_the_phone_to_upload_again(user, run_cleanup_after):
    body = build_measurement(user.personal_workspace_id, photos=[build_photo(user, user.personal_workspace_id)])

    run_cleanup_after(30)

    assert read_error(user.post("/measurements", json=body)) == (422, "unknown_file_key")


def test_four_processes_delete_each_file_once(context, session, user, monkeypatch):
    file_keys = [upload_file(user, user.personal_workspace_id) for _ in range(6)]
    for file_key in file_keys:
        update_row(session, MediaFile, file_key, expires_at=get_utc_now())
    deleted_keys = []
    monkeypatch.setattr(context.media_storage, "delete_files", lambda file: deleted_keys.append(str(file.file_key)))
    monkeypatch.setattr(cleanup, "BATCH_SIZE", 1)

    run_concurrently(*[lambda: cleanup.delete_expired_files(context)] * 4)

    assert [deleted_keys.count(file_key) for file_key in file_keys] == [1] * 6
