"""Factories that create test data through the API."""

import itertools
import struct
from dataclasses import dataclass
from functools import cached_property, partialmethod
from io import BytesIO
from uuid import UUID, uuid4

from fastapi.testclient import TestClient
from PIL import Image

from cubemark.models.workspaces import Membership, Role

PASSWORD = "pallet jack 42"

image_counter = itertools.count()


@dataclass
class Actor:
    """A signed-in user. Its HTTP methods send the session token."""

    client: TestClient
    token: str
    id: str
    email: str

    def request(self, method, path, **options):
        return self.client.request(method, path, headers={"Authorization": f"Bearer {self.token}"}, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    @cached_property
    def personal_workspace_id(self):
        return read_items(self.get("/workspaces"))[0]["id"]


@dataclass
class Team:
    """The users other than the owner, and the branch, are created on first use."""

    owner: Actor
    workspace_id: str

    @cached_property
    def admin(self):
        return self.add_member("admin")

    @cached_property
    def member(self):
        return self.add_member("member")

    @cached_property
    def viewer(self):
        return self.add_member("viewer")

    @cached_property
    def branch_id(self):
        return create_branch(self.owner, self.workspace_id, "Harbour")["id"]

    def add_member(self, role):
        actor = sign_up(self.owner.client, displayName=f"Test {role}")
        with actor.client.app.state.context.session_factory.begin() as session:
            session.add(Membership(workspace_id=UUID(self.workspace_id), user_id=UUID(actor.id), role=Role(role)))
        return actor

    def get_member_path(self, actor):
        return f"/workspaces/{self.workspace_id}/members/{actor.id}"


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def read_items(response):
    return read_json(response)["items"]


def read_error(response):
    """Return the status and the error code."""
    return response.status_code, response.json().get("code")


def generate_email():
    return f"user-{uuid4().hex[:12]}@example.com"


def build_actor(client, response):
    body = read_json(response)
    return Actor(client, body["token"], body["user"]["id"], body["user"]["email"])


def post_sign_up(client, **fields):
    body = {"email": generate_email(), "password": PASSWORD, "displayName": "Test user", **fields}
    return client.post("/auth/signup", json=body)


def sign_up(client, **fields):
    return build_actor(client, post_sign_up(client, **fields))


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def create_team(client, **workspace_fields):
    owner = sign_up(client, displayName="Test owner")
    workspace = read_json(owner.post("/workspaces", json={"name": "Test Freight", **workspace_fields}))
    return Team(owner, workspace["id"])


def create_branch(actor, workspace_id, name):
    return read_json(actor.post("/branches", json={"workspaceId": workspace_id, "name": name}))


def post_invite(actor, workspace_id, **fields):
    return actor.post("/invites", json={"workspaceId": workspace_id, "email": generate_email(), **fields})


def create_invite(actor, workspace_id, **fields):
    return read_json(post_invite(actor, workspace_id, **fields))


def build_image(size=(64, 48), image_format="JPEG", **save_options):
    """Return different bytes on every call."""
    output = BytesIO()
    Image.new("RGB", size, "peru").save(output, image_format, comment=str(next(image_counter)), **save_options)
    return output.getvalue()


def build_ply(point_count=3):
    properties = "".join(f"property float {axis}\n" for axis in "xyz")
    header = f"ply\nformat binary_little_endian 1.0\nelement vertex {point_count}\n{properties}end_header\n"
    return header.encode() + struct.pack("<3f", 0.1, 0.2, 0.3) * point_count


def post_upload(actor, workspace_id, content):
    return actor.post("/media", data={"workspaceId": workspace_id}, files={"file": ("a.jpg", content, "image/jpeg")})


def upload_file(actor, workspace_id, content=None):
    """Upload `content`, or a new JPEG, and return its file key."""
    return read_json(post_upload(actor, workspace_id, content or build_image()))["fileKey"]


def build_photo(actor, workspace_id, **fields):
    return {"id": str(uuid4()), "fileKey": upload_file(actor, workspace_id), **fields}


def build_measurement(workspace_id, **fields):
    dimensions = {"lengthCm": 50, "widthCm": 40, "heightCm": 30}
    return {"workspaceId": workspace_id, "mode": "box", "source": "manual", **dimensions, **fields}


def create_measurement(actor, workspace_id, **fields):
    return read_json(actor.post("/measurements", json=build_measurement(workspace_id, **fields)))


def build_damage_item(actor, workspace_id, **fields):
    photos = [build_photo(actor, workspace_id)]
    return {"type": "crushed", "severity": "severe", "responsibleParty": "carrier", "photos": photos, **fields}


def build_inspection(actor, workspace_id, **fields):
    items = [build_damage_item(actor, workspace_id)]
    return {"id": str(uuid4()), "workspaceId": workspace_id, "shipmentRef": "SHP-1", "items": items, **fields}


def create_inspection(actor, workspace_id, **fields):
    return read_json(actor.post("/inspections", json=build_inspection(actor, workspace_id, **fields)))


def update_row(session, model, row_id, **values):
    """Set columns that the API cannot, such as an expiry time."""
    row = session.get_one(model, UUID(row_id), populate_existing=True)
    for name, value in values.items():
        setattr(row, name, value)
    session.commit()
