"""Phones that keep writing during a fault and retry as the app does, and the check of what the server acknowledged."""

import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from threading import Event
from uuid import uuid4

import httpx2

from dev.server.harness.api_process import wait_until
from tests.support.factories import build_image, build_measurement, read_json
from tests.support.measurements import get_measurement, query_workspace, read_all_pages, read_history

PHONE_COUNT = 8
RETRY_DELAY_SECONDS = 0.2
RETRY_TIMEOUT_SECONDS = 120


@dataclass
class Parcel:
    """What the server acknowledged for one parcel: an upload, a create, an edit and a damage report."""

    photo_content: bytes
    measurement: dict
    inspection: dict


class Workload:
    def __init__(self, team):
        self.parcels = []
        self.failures = []
        self._team = team
        self._stopping = Event()

    def __enter__(self):
        self._executor = ThreadPoolExecutor(PHONE_COUNT)
        self._tasks = [self._executor.submit(self._run_phone) for _ in range(PHONE_COUNT)]
        return self

    def __exit__(self, *_):
        self._stopping.set()
        self._executor.shutdown()
        for task in self._tasks:
            task.result()

    def wait_for_progress(self):
        expected_count = len(self.parcels) + PHONE_COUNT
        wait_until(lambda: len(self.parcels) >= expected_count, "the phones to finish more parcels")

    def wait_for_failures(self):
        expected_count = len(self.failures) + PHONE_COUNT
        wait_until(lambda: len(self.failures) >= expected_count, "the phones' requests to fail")

    def _run_phone(self):
        while not self._stopping.is_set():
            self.parcels.append(self._process_parcel())

    def _process_parcel(self):
        workspace_id, content = self._team.workspace_id, build_image((1600, 1200))
        upload = self._send("POST", "/media", data={"workspaceId": workspace_id}, files={"file": content})
        photos = [{"id": str(uuid4()), "fileKey": upload["fileKey"]}]
        created = self._send(
            "POST", "/measurements", json=build_measurement(workspace_id, id=str(uuid4()), photos=photos)
        )
        edited = self._send("PATCH", f"/measurements/{created['id']}", json={"changeId": str(uuid4()), "heightCm": 60})
        item = {"type": "wet", "severity": "minor", "responsibleParty": "carrier", "photos": photos}
        report = {"id": str(uuid4()), "workspaceId": workspace_id, "shipmentRef": "SHP-1", "items": [item]}
        return Parcel(content, edited, self._send("POST", "/inspections", json=report))

    def _send(self, method, path, **options):
        """Repeat the request after a network error or a 5xx response. Any other refusal fails the check."""
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            try:
                response = self._team.owner.request(method, path, **options)
            except httpx2.TransportError:
                self.failures.append("network_error")
            else:
                if not response.is_server_error:
                    return read_json(response)
                self.failures.append(response.json()["code"])
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} still failed after {RETRY_TIMEOUT_SECONDS} s.")


def assert_stored_exactly_once(team, parcels):
    for parcel in parcels:
        [photo] = parcel.measurement["photos"]
        assert team.owner.get(f"/media/{photo['fileKey']}").content == parcel.photo_content
        assert team.owner.get(f"/media/{photo['fileKey']}", params={"size": "report"}).status_code == 200
        assert read_json(get_measurement(team.owner, parcel.measurement)) == parcel.measurement
        assert [version["kind"] for version in read_history(team.owner, parcel.measurement)] == ["edited", "created"]
        assert read_json(team.owner.get(f"/inspections/{parcel.inspection['id']}")) == parcel.inspection

    actions = Counter(event["action"] for event in read_all_pages(team, "/activity"))
    assert actions == dict.fromkeys(["measurement_created", "measurement_edited", "inspection_submitted"], len(parcels))
    assert len(read_all_pages(team, "/measurements")) == len(read_all_pages(team, "/inspections")) == len(parcels)
    totals = read_json(query_workspace(team, "/measurements/summary"))
    assert totals == {"count": len(parcels), "chargeableWeightKg": 24 * len(parcels)}
