from dataclasses import dataclass

from lipat.gateways.payment import ChargeResult, ChargeStatus


@dataclass
class FakeCharge:
    amount: int
    status: ChargeStatus


class FakePaymentGateway:
    """Keeps one charge per `ref` in memory. A new charge starts in `initial_status`; set its `status` to settle it."""

    def __init__(
        self, initial_status: ChargeStatus = ChargeStatus.SUCCEEDED, checkout_base_url: str = "https://pay.example"
    ) -> None:
        self.initial_status = initial_status
        self.checkout_base_url = checkout_base_url
        self.charges: dict[str, FakeCharge] = {}
        self.call_count = 0
        self.error: BaseException | None = None
        """Raised after the charge is made, as when the response is lost."""

    async def charge(self, amount: int, ref: str) -> ChargeResult:
        self.call_count += 1
        charge = self.charges.setdefault(ref, FakeCharge(amount, self.initial_status))
        if self.error is not None:
            raise self.error
        is_pending = charge.status is ChargeStatus.PENDING
        return ChargeResult(charge.status, f"{self.checkout_base_url}/{ref}" if is_pending else None)

    def list_amounts(self) -> list[int]:
        return [charge.amount for charge in self.charges.values()]
