import secrets
from datetime import timedelta
from enum import StrEnum

from lipat.domain.orders.codes import ORDER_CODE_ALPHABET

MIN_TOPUP_AMOUNT = 10_000
MAX_TOPUP_AMOUNT = 5_000_000
TRANSFER_TIMEOUT = timedelta(hours=24)
WITHDRAWAL_REVIEW_PERIOD = timedelta(hours=24)

REFERENCE_PREFIX = "LPT-"
REFERENCE_LENGTH = 10

BANK_NAME_BY_CODE = {
    "014": "BCA",
    "008": "Mandiri",
    "002": "BRI",
    "009": "BNI",
    "451": "BSI",
    "022": "CIMB Niaga",
    "013": "Permata",
}


class TransactionType(StrEnum):
    TOPUP = "topup"
    PAYMENT = "payment"
    REFUND = "refund"
    CLAIM_PAYOUT = "claim_payout"
    EARNING = "earning"
    WITHDRAWAL = "withdrawal"


DEBIT_TYPES = (TransactionType.PAYMENT, TransactionType.WITHDRAWAL)


class TransactionMethod(StrEnum):
    EXTERNAL = "external"
    BANK_TRANSFER = "bank_transfer"
    INTERNAL = "internal"


class TransactionState(StrEnum):
    PENDING = "pending"
    DONE = "done"
    REJECTED = "rejected"


def calculate_balance_effect(transaction_type: TransactionType, state: TransactionState, amount: int) -> int:
    """Return what a transaction adds to the balance. A debit counts while pending, a credit only once done."""
    if transaction_type in DEBIT_TYPES:
        return 0 if state is TransactionState.REJECTED else -amount
    return amount if state is TransactionState.DONE else 0


def generate_reference() -> str:
    return REFERENCE_PREFIX + "".join(secrets.choice(ORDER_CODE_ALPHABET) for _ in range(REFERENCE_LENGTH))


def normalize_reference(text: str) -> str:
    """Return the reference that `text` means. Bank statements change the case and drop the hyphen."""
    characters = "".join(character for character in text.upper() if character.isalnum())
    return REFERENCE_PREFIX + characters.removeprefix("LPT")
