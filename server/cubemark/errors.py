"""Domain errors. Each class fixes an HTTP status; each instance carries a stable code that clients map to text."""


class DomainError(Exception):
    status_code: int

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields
        self.headers: dict[str, str] = {}


class BadRequestError(DomainError):
    status_code = 400


class UnauthorizedError(DomainError):
    status_code = 401

    def __init__(self, code: str = "unauthorized", message: str = "The session token is missing or invalid.") -> None:
        super().__init__(code, message)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(DomainError):
    status_code = 403

    def __init__(self, code: str = "forbidden", message: str = "Your role does not allow this action.") -> None:
        super().__init__(code, message)


class NotFoundError(DomainError):
    status_code = 404

    def __init__(self, code: str = "not_found", message: str = "The record does not exist.") -> None:
        super().__init__(code, message)


class ConflictError(DomainError):
    status_code = 409


class GoneError(DomainError):
    status_code = 410


class PayloadTooLargeError(DomainError):
    status_code = 413


class InvalidInputError(DomainError):
    status_code = 422

    def __init__(self, code: str, message: str, field: str | None = None) -> None:
        super().__init__(code, message, {field: message} if field else None)


class RateLimitError(DomainError):
    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", f"Too many attempts. Try again in {retry_after_seconds} seconds.")
        self.headers["Retry-After"] = str(retry_after_seconds)


class InternalError(DomainError):
    status_code = 500

    def __init__(self) -> None:
        super().__init__("internal_error", "The server failed to handle the request.")


class ServiceUnavailableError(DomainError):
    status_code = 503

    def __init__(self, message: str) -> None:
        super().__init__("service_unavailable", message)
        self.headers["Retry-After"] = "2"


class StorageFullError(DomainError):
    status_code = 507

    def __init__(self) -> None:
        super().__init__("storage_full", "The server's media storage is full.")
