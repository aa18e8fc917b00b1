"""Fixed-window rate limits, counted in the database so that all processes share them.

A warehouse of phones shares one IP address, so the limits per address are high. The strict limits apply to one
email from one address, so a stranger exhausts their own allowance before the account's.
"""

import hashlib
import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from cubemark.clock import get_utc_now
from cubemark.context import Context
from cubemark.errors import RateLimitError
from cubemark.models.accounts import RateLimitCounter, User

DEFAULT_WINDOW = timedelta(minutes=15)
MAX_ATTEMPTS_PER_EMAIL_AND_IP = 10
MAX_PASSWORD_ATTEMPTS_PER_EMAIL = 50
MAX_MAGIC_LINKS_PER_EMAIL = 30

CODE_WINDOW = timedelta(days=1)
MAX_CODE_ATTEMPTS_PER_EMAIL = 30

INVITE_WINDOW = timedelta(hours=1)
MAX_INVITES_PER_INVITER = 200
MAX_INVITES_PER_RECIPIENT = 10


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_attempt_count: int
    window: timedelta = DEFAULT_WINDOW

    @property
    def key_digest(self) -> bytes:
        return hashlib.sha256(self.key.encode()).digest()


@dataclass(frozen=True)
class ClientLimits:
    """The limits of each action for one IP address."""

    ip_address: str
    ip_rate_limit: int

    def get_sign_up_limits(self) -> list[RateLimit]:
        return [self._build_ip_limit("signup")]

    def get_token_limits(self) -> list[RateLimit]:
        return [self._build_ip_limit("token")]

    def get_password_limits(self, email: str) -> list[RateLimit]:
        return self._build_email_limits("password", email, MAX_PASSWORD_ATTEMPTS_PER_EMAIL, DEFAULT_WINDOW)

    def get_magic_link_limits(self, email: str) -> list[RateLimit]:
        return self._build_email_limits("magic", email, MAX_MAGIC_LINKS_PER_EMAIL, DEFAULT_WINDOW)

    def get_code_limits(self, email: str) -> list[RateLimit]:
        """Codes are short, so guesses count for a day. The link and the password work regardless."""
        return self._build_email_limits("code", email, MAX_CODE_ATTEMPTS_PER_EMAIL, CODE_WINDOW)

    def _build_ip_limit(self, action: str) -> RateLimit:
        return RateLimit(f"{action} ip={self.ip_address}", self.ip_rate_limit)

    def _build_email_limits(self, action: str, email: str, max_count: int, window: timedelta) -> list[RateLimit]:
        return [
            self._build_ip_limit(action),
            RateLimit(f"{action} ip={self.ip_address} email={email}", MAX_ATTEMPTS_PER_EMAIL_AND_IP),
            RateLimit(f"{action} email={email}", max_count, window),
        ]


async def get_client_limits(request: Request, context: Context) -> ClientLimits:
    return ClientLimits(request.client.host if request.client else "unknown", context.settings.ip_rate_limit)


Limits = Annotated[ClientLimits, Depends(get_client_limits)]


def get_invite_limits(inviter: User, email: str) -> list[RateLimit]:
    return [
        RateLimit(f"invite user={inviter.id}", MAX_INVITES_PER_INVITER, INVITE_WINDOW),
        RateLimit(f"invite user={inviter.id} email={email}", MAX_INVITES_PER_RECIPIENT, INVITE_WINDOW),
    ]


def record_attempt(session: Session, limits: Sequence[RateLimit]) -> None:
    """Count an attempt and commit, so that it counts even if the request fails. Call it before any other write.

    A refused attempt counts against none of the limits.
    """
    for limit in limits:
        increment_counter(session, limit)
    session.commit()


def refund_attempt(session: Session, limits: Sequence[RateLimit]) -> None:
    """Undo `record_attempt` and commit, for limits that count only failures."""
    for limit in limits:
        session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key_digest == limit.key_digest, RateLimitCounter.attempt_count > 0)
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )
    session.commit()


def increment_counter(session: Session, limit: RateLimit) -> None:
    now = get_utc_now()
    is_expired = RateLimitCounter.expires_at <= now
    statement = insert(RateLimitCounter).values(
        key_digest=limit.key_digest, attempt_count=1, expires_at=now + limit.window
    )
    # MySQL assigns in order, so attempt_count must come first to see the old expires_at.
    assignments = [
        ("attempt_count", case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1)),
        ("expires_at", case((is_expired, statement.inserted.expires_at), else_=RateLimitCounter.expires_at)),
    ]
    session.execute(statement.on_duplicate_key_update(assignments))
    attempt_count, expires_at = session.execute(
        select(RateLimitCounter.attempt_count, RateLimitCounter.expires_at).where(
            RateLimitCounter.key_digest == limit.key_digest
        )
    ).one()
    if attempt_count > limit.max_attempt_count:
        raise RateLimitError(math.ceil((expires_at - now).total_seconds()))
