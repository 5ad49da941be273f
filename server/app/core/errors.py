"""Domain errors. `message` is the sentence that the user sees."""

from typing import ClassVar


class DomainError(Exception):
    status_code: ClassVar[int]

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields
        self.headers: dict[str, str] = {}


class UnauthorizedError(DomainError):
    status_code = 401


class ForbiddenError(DomainError):
    status_code = 403


class NotFoundError(DomainError):
    status_code = 404

    def __init__(self, subject: str) -> None:
        super().__init__("not_found", f"We couldn't find that {subject}.")


class ConflictError(DomainError):
    status_code = 409


class PayloadTooLargeError(DomainError):
    status_code = 413


class InvalidInputError(DomainError):
    status_code = 422

    def __init__(self, field_name: str, message: str, code: str = "invalid_input") -> None:
        """`field_name` is the camelCase key of the request field."""
        super().__init__(code, message, {field_name: message})


class RateLimitError(DomainError):
    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", "Too many attempts. Wait a few minutes and try again.")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class UnavailableError(DomainError):
    status_code = 503
