from enum import StrEnum


class Role(StrEnum):
    CUSTOMER = "customer"
    PARTNER = "partner"
    COURIER = "courier"
    OPERATOR = "operator"


class UserStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    SUSPENDED = "suspended"


class NotificationSound(StrEnum):
    DEFAULT = "default"
    CHIME = "chime"
    BELL = "bell"
    SILENT = "silent"
