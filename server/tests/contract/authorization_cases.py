"""Who may call each operation. Every operation of the OpenAPI document must appear in exactly one collection."""

from collections.abc import Callable
from dataclasses import dataclass

from tests.support.factories import (
    build_image,
    build_inspection,
    build_measurement,
    create_branch,
    create_inspection,
    create_invite,
    create_measurement,
    generate_email,
    upload_file,
)

PUBLIC_OPERATIONS = {
    "auth-log_in",
    "auth-request_magic_link",
    "auth-sign_up",
    "auth-verify_magic_link",
    "exports-download_export",
    "health-get_health",
    "invites-preview_invite",
}

# These act on the caller's own account or address, so a session is their only requirement.
ACCOUNT_OPERATIONS = {
    "account-delete_account",
    "account-get_account",
    "account-update_account",
    "auth-change_password",
    "auth-log_out",
    "invites-accept_invite",
    "invites-list_received_invites",
    "workspaces-create_workspace",
    "workspaces-list_workspaces",
}


@dataclass
class WorkspaceCase:
    """`build_options` takes a team and returns a valid request: httpx options, and "path" for the path parameters."""

    minimum_role: str
    build_options: Callable[..., dict]


def target_query(team):
    return {"params": {"workspaceId": team.workspace_id}}


def target_workspace(team):
    return {"path": {"workspace_id": team.workspace_id}}


def target_member(team):
    return {"path": {"workspace_id": team.workspace_id, "user_id": team.add_member("member").id}}


def target_branch(team):
    return {"path": {"branch_id": create_branch(team.owner, team.workspace_id, "Airport")["id"]}}


def target_invite(team):
    return {"path": {"invite_id": create_invite(team.owner, team.workspace_id)["id"]}}


def target_file(team):
    return {"path": {"file_key": upload_file(team.owner, team.workspace_id)}}


def target_inspection(team):
    return {"path": {"inspection_id": create_inspection(team.owner, team.workspace_id)["id"]}}


def target_colleague_measurement(team):
    return {"path": {"measurement_id": create_measurement(team.add_member("member"), team.workspace_id)["id"]}}


def build_export_options(team):
    create_measurement(team.owner, team.workspace_id)
    return {"json": {"workspaceId": team.workspace_id}}


def add_options(target, **options):
    return lambda team: {**target(team), **options}


WORKSPACE_CASES = {
    "workspaces-get_workspace": WorkspaceCase("viewer", target_workspace),
    "workspaces-update_workspace": WorkspaceCase("admin", add_options(target_workspace, json={"dimDivisor": 6000})),
    "workspaces-delete_workspace": WorkspaceCase(
        "owner", add_options(target_workspace, params={"confirmName": "Test Freight"})
    ),
    "workspaces-transfer_ownership": WorkspaceCase(
        "owner", lambda team: {**target_workspace(team), "json": {"userId": team.add_member("member").id}}
    ),
    "members-list_members": WorkspaceCase("viewer", target_workspace),
    "members-update_member": WorkspaceCase("admin", add_options(target_member, json={"role": "viewer"})),
    "members-remove_member": WorkspaceCase("admin", target_member),
    "branches-list_branches": WorkspaceCase("viewer", target_query),
    "branches-create_branch": WorkspaceCase(
        "admin", lambda team: {"json": {"workspaceId": team.workspace_id, "name": "Airport"}}
    ),
    "branches-update_branch": WorkspaceCase("admin", add_options(target_branch, json={"archived": True})),
    "invites-list_invites": WorkspaceCase("admin", target_query),
    "invites-create_invite": WorkspaceCase(
        "admin", lambda team: {"json": {"workspaceId": team.workspace_id, "email": generate_email()}}
    ),
    "invites-resend_invite": WorkspaceCase("admin", target_invite),
    "invites-revoke_invite": WorkspaceCase("admin", target_invite),
    "media-upload_media": WorkspaceCase(
        "member", lambda team: {"data": {"workspaceId": team.workspace_id}, "files": {"file": build_image()}}
    ),
    "media-download_media": WorkspaceCase("viewer", target_file),
    "inspections-submit_inspection": WorkspaceCase(
        "member", lambda team: {"json": build_inspection(team.owner, team.workspace_id)}
    ),
    "inspections-list_inspections": WorkspaceCase("viewer", target_query),
    "inspections-get_inspection": WorkspaceCase("viewer", target_inspection),
    "measurements-create_measurement": WorkspaceCase(
        "member", lambda team: {"json": build_measurement(team.workspace_id)}
    ),
    "measurements-list_measurements": WorkspaceCase("viewer", target_query),
    "measurements-get_summary": WorkspaceCase("viewer", target_query),
    "measurements-get_measurement": WorkspaceCase("viewer", target_colleague_measurement),
    "measurements-get_history": WorkspaceCase("viewer", target_colleague_measurement),
    "measurements-update_measurement": WorkspaceCase(
        "admin", add_options(target_colleague_measurement, json={"notes": "Edited"})
    ),
    "measurements-delete_measurement": WorkspaceCase("admin", target_colleague_measurement),
    "changes-list_changes": WorkspaceCase("viewer", target_query),
    "exports-create_export": WorkspaceCase("viewer", build_export_options),
    "activity-list_events": WorkspaceCase("admin", target_query),
    "panel-get_branch_counts": WorkspaceCase("admin", target_query),
    "panel-get_tiles": WorkspaceCase("admin", target_query),
    "panel-list_member_figures": WorkspaceCase("admin", target_query),
}
