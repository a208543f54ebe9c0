from fastapi import APIRouter

from tests.fakes.payment_gateway import FakePaymentGateway

router = APIRouter(include_in_schema=False)


def create_payment_gateway() -> FakePaymentGateway:
    return FakePaymentGateway()
