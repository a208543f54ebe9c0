"""Typed errors. `middleware.error_handlers` converts them to HTTP responses."""


class LipatError(Exception):
    """A refusal that the user can read.

    `code` is the key under `[errors]` in the locale catalogs and `parameters` fill its placeholders. `field` is the
    camelCase request field beside which the app shows the message.
    """

    def __init__(self, code: str, /, *, field: str | None = None, **parameters: object) -> None:
        super().__init__(code)
        self.code = code
        self.field = field
        self.parameters = parameters


class UnauthenticatedError(LipatError):
    pass


class ForbiddenError(LipatError):
    pass


class NotFoundError(LipatError):
    """The record does not exist, or belongs to another user."""


class ConflictError(LipatError):
    """The request is valid, but the current state does not allow it."""


class PriceChangedError(ConflictError):
    def __init__(self, current_total: int) -> None:
        super().__init__("price_changed", total=current_total)
        self.current_total = current_total


class ContentTooLargeError(LipatError):
    pass


class InvalidInputError(LipatError):
    pass


class RateLimitedError(LipatError):
    pass


class UnavailableError(LipatError):
    """A dependency, such as the mail server or the disk, failed. The request can be repeated."""
