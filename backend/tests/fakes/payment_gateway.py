from lipat.gateways.payment import ChargeResult, ChargeStatus


class FakePaymentGateway:
    async def charge(self, amount: int, ref: str) -> ChargeResult:
        return ChargeResult(ChargeStatus.SUCCEEDED)
