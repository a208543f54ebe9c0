import re
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from lipat.domain.wallet import (
    BANK_NAME_BY_CODE,
    MAX_TOPUP_AMOUNT,
    MIN_TOPUP_AMOUNT,
    TransactionState,
    TransactionType,
)
from lipat.schemas.base import Schema
from lipat.schemas.fields import InvalidFieldError, Name, Note, OptionalNote, PhotoUrl, PositiveAmount
from lipat.schemas.pagination import PageRequest

MIN_ACCOUNT_NUMBER_LENGTH = 8
MAX_ACCOUNT_NUMBER_LENGTH = 18


def check_topup_amount(amount: int) -> int:
    if not MIN_TOPUP_AMOUNT <= amount <= MAX_TOPUP_AMOUNT:
        raise InvalidFieldError("topup_out_of_range", minimum=MIN_TOPUP_AMOUNT, maximum=MAX_TOPUP_AMOUNT)
    return amount


def check_bank_code(bank_code: str) -> str:
    if bank_code not in BANK_NAME_BY_CODE:
        raise InvalidFieldError("bank_unavailable")
    return bank_code


def normalize_account_number(text: str) -> str:
    digits = re.sub(r"[\s.-]", "", text)
    if not re.fullmatch(f"[0-9]{{{MIN_ACCOUNT_NUMBER_LENGTH},{MAX_ACCOUNT_NUMBER_LENGTH}}}", digits):
        raise InvalidFieldError(
            "account_number_invalid", minimum=MIN_ACCOUNT_NUMBER_LENGTH, maximum=MAX_ACCOUNT_NUMBER_LENGTH
        )
    return digits


BankCode = Annotated[str, AfterValidator(check_bank_code)]


class TopupRequest(Schema):
    amount: Annotated[int, Field(strict=True), AfterValidator(check_topup_amount)]
    method: Literal["external", "bank_transfer"]
    bank_code: BankCode | None = None


class TransferReceiptRequest(Schema):
    photo_url: PhotoUrl


class WithdrawalRequest(Schema):
    amount: PositiveAmount
    bank_code: BankCode
    account_number: Annotated[Name, AfterValidator(normalize_account_number)]
    account_holder: Name


class TransactionListRequest(PageRequest):
    type: Annotated[list[TransactionType], Field(max_length=len(TransactionType))] | None = None
    state: TransactionState | None = None


class TransferApprovalRequest(Schema):
    note: OptionalNote = None


class TransferRejectionRequest(Schema):
    note: Note
