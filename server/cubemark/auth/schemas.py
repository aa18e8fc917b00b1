import re
import unicodedata
from typing import Annotated, Self

from pydantic import AfterValidator, StringConstraints, model_validator

from cubemark.accounts.schemas import UserResponse
from cubemark.limits import MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH
from cubemark.models.accounts import ClientType
from cubemark.schemas import ApiModel, Email, Name, Sanitized, limit_text
from cubemark.workspaces.schemas import DEFAULT_TIME_ZONE, DeviceTimeZone

MAX_SECRET_LENGTH = 256


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send an accented letter as one code point or two."""
    return unicodedata.normalize("NFC", password)


def check_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"The password must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8.")
    return password


def remove_code_separators(code: str) -> str:
    return re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", code))


Password = Annotated[
    str, StringConstraints(max_length=MAX_SECRET_LENGTH), Sanitized, AfterValidator(normalize_password)
]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH),
    Sanitized,
    AfterValidator(normalize_password),
    AfterValidator(check_password_size),
]
LinkToken = Annotated[str, limit_text(MAX_SECRET_LENGTH), Sanitized]
TypedCode = Annotated[str, limit_text(MAX_SECRET_LENGTH), Sanitized, AfterValidator(remove_code_separators)]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: Name
    time_zone: DeviceTimeZone = DEFAULT_TIME_ZONE
    invite_token: LinkToken | None = None
    invite_code: TypedCode | None = None


class LoginRequest(ApiModel):
    email: Email
    password: Password


class MagicLinkRequest(ApiModel):
    email: Email
    client: ClientType = ClientType.APP


class MagicLinkVerification(ApiModel):
    token: LinkToken | None = None
    email: Email | None = None
    code: TypedCode | None = None
    time_zone: DeviceTimeZone = DEFAULT_TIME_ZONE

    @model_validator(mode="after")
    def require_token_or_code(self) -> Self:
        if self.token is None and (self.email is None or self.code is None):
            raise ValueError("Send either token, or email and code.")
        return self


class PasswordChange(ApiModel):
    current_password: Password | None = None
    new_password: NewPassword


class SessionResponse(ApiModel):
    token: str
    user: UserResponse
