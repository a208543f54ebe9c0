from enum import StrEnum

MAX_UPLOAD_BYTES = 15 * 1024 * 1024
MAX_UPLOAD_PIXELS = 64_000_000
MAX_STORED_EDGE_PIXELS = 1600


class PhotoPurpose(StrEnum):
    """What an upload is attached to. It decides who, besides the owner, may read the file."""

    SHOP = "shop"
    PROFILE = "profile"
    SCALE = "scale"
    DELIVERY = "delivery"
    CHAT = "chat"
    COMPLAINT = "complaint"
    TRANSFER_RECEIPT = "transfer_receipt"
