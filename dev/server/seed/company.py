"""The company's workspace, branches and people."""

import json
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from sqlalchemy.orm import Session

from cubemark.accounts.service import create_user
from cubemark.auth.passwords import hash_password
from cubemark.branches.schemas import BranchCreate
from cubemark.branches.service import create_branch
from cubemark.models.accounts import User
from cubemark.models.workspaces import Membership, Role
from cubemark.settings import Settings
from cubemark.workspaces.schemas import WorkspaceCreate
from cubemark.workspaces.service import create_workspace

TEST_LOGINS = json.loads((Path(__file__).parents[2] / "testLogins.json").read_text())
WORKSPACE_NAME = "Northgate Freight"
TIME_ZONE = "Europe/Amsterdam"
BRANCH_NAMES = ["Rotterdam", "Hamburg", "Antwerp", "Lyon"]
# Operator A, who has a test login, works in Rotterdam too.
OTHER_OPERATOR_BRANCHES = {"B": "Hamburg", "C": "Antwerp", "D": "Lyon", "E": "Rotterdam", "F": "Hamburg"}


@dataclass(frozen=True)
class Company:
    workspace_id: UUID
    admin: Membership
    operators: list[Membership]


def create_company(session: Session, settings: Settings) -> Company:
    password_hash = hash_password(settings, TEST_LOGINS["password"])

    def add_user(email: str, display_name: str) -> User:
        user = User(email=email, display_name=display_name, email_verified=True, password_hash=password_hash)
        create_user(session, user, TIME_ZONE)
        return user

    users = {Role(login["role"]): add_user(login["email"], login["displayName"]) for login in TEST_LOGINS["logins"]}
    values = WorkspaceCreate(name=WORKSPACE_NAME, time_zone=TIME_ZONE)
    workspace_id = create_workspace(session, users[Role.OWNER], values).workspace_id
    branch_ids = {
        name: create_branch(session, BranchCreate(workspace_id=workspace_id, name=name)).id for name in BRANCH_NAMES
    }

    def add_member(user: User, role: Role, branch_id: UUID | None = None) -> Membership:
        membership = Membership(workspace_id=workspace_id, user=user, role=role, branch_id=branch_id)
        session.add(membership)
        session.flush()
        return membership

    add_member(users[Role.VIEWER], Role.VIEWER)
    operators = [add_member(users[Role.MEMBER], Role.MEMBER, branch_ids["Rotterdam"])]
    for letter, branch_name in OTHER_OPERATOR_BRANCHES.items():
        user = add_user(f"operator-{letter.lower()}@example.com", f"Operator {letter}")
        operators.append(add_member(user, Role.MEMBER, branch_ids[branch_name]))
    return Company(workspace_id, add_member(users[Role.ADMIN], Role.ADMIN), operators)
