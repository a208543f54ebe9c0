from datetime import timedelta
from enum import StrEnum

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
CODE_RESEND_INTERVAL = timedelta(seconds=60)
MAX_CODE_ATTEMPTS = 5

APPLICATION_REVIEW_TIME = timedelta(hours=24)


class ApplicationStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    REJECTED = "rejected"
    APPROVED = "approved"


class ApplicationStepKind(StrEnum):
    PHONE = "phone"
    PROFILE_PHOTO = "profile_photo"
    VEHICLE_PLATE = "vehicle_plate"
    SHOP_LOCATION = "shop_location"
    SHOP_HOURS = "shop_hours"
    SHOP_SERVICES = "shop_services"


class PersonAction(StrEnum):
    """What an operator can do with an account."""

    DECIDE_APPLICATION = "decide_application"
    SUSPEND = "suspend"
    REINSTATE = "reinstate"
    ISSUE_RESET_CODE = "issue_reset_code"


class DeletionBlockerKind(StrEnum):
    ACTIVE_ORDER = "active_order"
    BALANCE = "balance"
    PENDING_TRANSACTION = "pending_transaction"
    OPEN_COMPLAINT = "open_complaint"
