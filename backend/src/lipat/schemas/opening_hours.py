from datetime import datetime

from lipat.schemas.base import Schema


class OpeningStatusResponse(Schema):
    is_within_hours: bool
    changes_at: datetime | None
    """When the shop next closes or opens; null when it is always open or never."""
