"""The link token and the typed code that magic-link and invite mails carry."""

import hashlib
import hmac
import secrets
from dataclasses import dataclass
from typing import TypeVar

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from cubemark.auth.rate_limits import ClientLimits, record_attempt, refund_attempt
from cubemark.errors import BadRequestError
from cubemark.models.accounts import MailedCredentials
from cubemark.settings import Settings

RowT = TypeVar("RowT", bound=MailedCredentials)

CODE_LENGTH = 6
MAX_CODE_ATTEMPT_COUNT = 5
# A guess is compared with this many of the newest codes, so requesting more mails does not improve the odds.
MAX_CANDIDATE_COUNT = 3


class InvalidLinkError(BadRequestError):
    def __init__(self) -> None:
        super().__init__("invalid_link", "This link is not valid, has expired or was already used.")


class InvalidCodeError(BadRequestError):
    def __init__(self) -> None:
        super().__init__("invalid_code", "This code is wrong, has expired or was tried too many times.")


@dataclass(frozen=True)
class Credentials:
    token: str
    code: str


def digest_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def digest_code(settings: Settings, row: MailedCredentials, code: str) -> bytes:
    """Use a keyed digest: a million codes could be tried against a plain hash from a database dump."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), row.id.bytes + code.encode(), "sha256")


def issue_credentials(settings: Settings, row: MailedCredentials) -> Credentials:
    """Generate a token and a code, and store their digests in place of any earlier ones."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    credentials = Credentials(token=secrets.token_urlsafe(32), code=code)
    row.token_digest = digest_token(credentials.token)
    row.code_digest = digest_code(settings, row, credentials.code)
    row.code_attempt_count = 0
    return credentials


@dataclass(frozen=True)
class CredentialVerifier:
    """Resolves a token or code to its row. Both methods commit, so call them before any other write."""

    session: Session
    settings: Settings
    limits: ClientLimits

    def verify_token(self, model: type[RowT], token: str) -> RowT:
        limits = self.limits.get_token_limits()
        record_attempt(self.session, limits)
        row = self.session.scalar(select(model).where(model.token_digest == digest_token(token)))
        if row is None:
            raise InvalidLinkError
        refund_attempt(self.session, limits)
        return row

    def verify_code(self, model: type[RowT], email: str, code: str, condition: ColumnElement[bool]) -> RowT:
        """Return the row of `email` that satisfies `condition` and has this code."""
        limits = self.limits.get_code_limits(email)
        record_attempt(self.session, limits)
        for row in self._consume_code_attempt(model, email, condition):
            if row.code_digest and hmac.compare_digest(row.code_digest, digest_code(self.settings, row, code)):
                refund_attempt(self.session, limits)
                return row
        raise InvalidCodeError

    def _consume_code_attempt(self, model: type[RowT], email: str, condition: ColumnElement[bool]) -> list[RowT]:
        statement = (
            select(model)
            .where(model.email == email, model.code_attempt_count < MAX_CODE_ATTEMPT_COUNT, condition)
            .order_by(model.expires_at.desc())
            .limit(MAX_CANDIDATE_COUNT)
            .with_for_update()
            .execution_options(populate_existing=True)
        )
        candidates = list(self.session.scalars(statement))
        for row in candidates:
            row.code_attempt_count += 1
        self.session.commit()
        return candidates
