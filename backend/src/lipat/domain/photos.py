from datetime import timedelta
from enum import StrEnum

MAX_UPLOAD_BYTES = 15 * 1024 * 1024
MAX_UPLOAD_PIXELS = 64_000_000
MAX_STORED_EDGE_PIXELS = 1600
MAX_UPLOADS_PER_DAY = 300
UNATTACHED_UPLOAD_LIFETIME = timedelta(days=30)
"""Longer than an order and its chat, to which the app's drafts and outbox may still attach an upload."""


class PhotoPurpose(StrEnum):
    """What an upload is attached to. It decides who, besides the owner, may read the file."""

    SHOP = "shop"
    PROFILE = "profile"
    SCALE = "scale"
    DELIVERY = "delivery"
    CHAT = "chat"
    COMPLAINT = "complaint"
    TRANSFER_RECEIPT = "transfer_receipt"
