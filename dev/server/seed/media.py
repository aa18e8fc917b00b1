"""Draws the seed's photos and snapshots and uploads them."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from cubemark.media.service import store_upload
from cubemark.media.storage import MediaStorage
from dev.server.seed.damage_textures import DAMAGE_PAINTERS
from dev.server.seed.loads import LARGE_CARTON, LOADS, Load
from dev.server.seed.photos import CAMERA_YAWS, draw_photo
from dev.server.seed.snapshots import build_snapshot


@dataclass(frozen=True)
class MediaKeys:
    photos: dict[Load, list[UUID]]
    snapshots: dict[Load, UUID]
    damage_photos: dict[str, list[UUID]]


def upload_media(session: Session, storage: MediaStorage, workspace_id: UUID) -> MediaKeys:
    """The bytes are the same on every run, so a second call rewrites the files under the same keys."""

    def upload(content: bytes) -> UUID:
        return store_upload(session, storage, workspace_id, content).file_key

    def draw_views(load: Load, damage_type: str | None = None) -> list[bytes]:
        return [draw_photo(load.mode, load.size, view_index, damage_type) for view_index in range(len(CAMERA_YAWS))]

    with ThreadPoolExecutor(max_workers=4) as executor:
        load_views = {load: executor.submit(draw_views, load) for load in LOADS}
        damage_views = {name: executor.submit(draw_views, LARGE_CARTON, name) for name in DAMAGE_PAINTERS}
        return MediaKeys(
            snapshots={load: upload(build_snapshot(load.mode, load.size)) for load in LOADS},
            photos={load: list(map(upload, views.result())) for load, views in load_views.items()},
            damage_photos={name: list(map(upload, views.result())) for name, views in damage_views.items()},
        )
