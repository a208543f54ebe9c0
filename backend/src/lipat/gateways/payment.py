from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class ChargeStatus(StrEnum):
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    PENDING = "pending"


@dataclass(frozen=True)
class ChargeResult:
    status: ChargeStatus
    checkout_url: str | None = None


class PaymentGateway(Protocol):
    async def charge(self, amount: int, ref: str) -> ChargeResult:
        """Charge `amount` rupiah at most once per `ref`. A repeated call returns the current state of that charge."""
        ...
