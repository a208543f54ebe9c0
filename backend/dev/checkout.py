"""The checkout page of the fake payment gateway, where a tester pays or declines a charge."""

from html import escape
from pathlib import Path
from string import Template
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Request
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from lipat.errors import NotFoundError
from lipat.gateways.payment import ChargeStatus
from lipat.models.payment import Charge
from lipat.routes.dependencies import Uow
from lipat.services.money.charges import process_charge
from tests.fakes.payment_gateway import FakeCharge, FakePaymentGateway

# A path, which the app resolves against its API address, so the page opens from any device that reaches the API.
CHECKOUT_PATH = "/dev/checkout"
PAGE_TEMPLATE = Template(Path(__file__).with_suffix(".html").read_text(encoding="utf-8"))
MESSAGE_BY_STATUS = {
    ChargeStatus.PENDING: "No real money moves here.",
    ChargeStatus.SUCCEEDED: "Paid. You can go back to Lipat.",
    ChargeStatus.FAILED: "Declined. You can go back to Lipat.",
}

router = APIRouter(prefix=CHECKOUT_PATH, include_in_schema=False)


def create_payment_gateway() -> FakePaymentGateway:
    return FakePaymentGateway(ChargeStatus.PENDING, CHECKOUT_PATH)


async def get_fake_charge(request: Request, ref: str) -> FakeCharge:
    gateway: FakePaymentGateway = request.app.state.runtime.gateways.payment
    if ref not in gateway.charges:
        raise NotFoundError("not_found")
    return gateway.charges[ref]


CurrentFakeCharge = Annotated[FakeCharge, Depends(get_fake_charge)]


@router.get("/{ref}")
async def render_checkout(ref: str, fake_charge: CurrentFakeCharge) -> HTMLResponse:
    page = PAGE_TEMPLATE.substitute(
        ref=escape(ref),
        amount=f"Rp{fake_charge.amount:,}",
        message=MESSAGE_BY_STATUS[fake_charge.status],
        form_attributes="" if fake_charge.status is ChargeStatus.PENDING else "hidden",
    )
    return HTMLResponse(page)


@router.post("/{ref}")
async def submit_checkout(
    uow: Uow, ref: str, fake_charge: CurrentFakeCharge, status: Annotated[ChargeStatus, Form()]
) -> HTMLResponse:
    """Settle at once, as the webhook of a real gateway would."""
    if fake_charge.status is ChargeStatus.PENDING:
        fake_charge.status = status
    await process_charge(uow, (await uow.session.scalars(select(Charge).where(Charge.ref == ref))).one())
    return await render_checkout(ref, fake_charge)
