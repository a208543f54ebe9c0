"""Calls the payment gateway and applies its answer."""

import asyncio
from uuid import UUID

import structlog
from sqlalchemy import bindparam, select

from lipat.domain.payments import CHARGE_LIFETIME, GATEWAY_TIMEOUT, ChargeState, FailureReason
from lipat.domain.wallet import generate_reference
from lipat.errors import ConflictError
from lipat.gateways.payment import ChargeResult, ChargeStatus
from lipat.models.order import Order
from lipat.models.payment import Charge
from lipat.schemas.events import Resource
from lipat.services.events import publish_change
from lipat.services.money.charge_outcomes import abandon_charge, complete_charge, fail_charge
from lipat.services.orders.locking import lock_order
from lipat.services.orders.timeline import publish_order
from lipat.services.unit_of_work import UnitOfWork

LOCK_QUERY = (
    select(Charge)
    .where(Charge.id == bindparam("charge_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)

logger = structlog.get_logger(__name__)


def create_charge(uow: UnitOfWork, user_id: UUID, amount: int, order_id: UUID | None = None) -> Charge:
    if uow.gateways.payment is None:
        raise ConflictError("payment_gateway_unavailable")
    return uow.add_entity(
        Charge(
            ref=generate_reference(),
            user_id=user_id,
            order_id=order_id,
            amount=amount,
            state=ChargeState.PENDING,
            expires_at=uow.now + CHARGE_LIFETIME,
            next_poll_at=uow.now + GATEWAY_TIMEOUT,
        )
    )


async def lock_charge(uow: UnitOfWork, charge_id: UUID) -> Charge:
    return (await uow.session.scalars(LOCK_QUERY, {"charge_id": charge_id})).one()


async def process_charge(uow: UnitOfWork, charge: Charge) -> None:
    """Commit, call the gateway with no connection held, and apply its answer in a new transaction. Idempotent."""
    await uow.commit_changes()
    result = await _call_gateway(uow, charge)
    order = await lock_order(uow, charge.order_id) if charge.order_id else None
    charge = await lock_charge(uow, charge.id)
    if charge.state not in (ChargeState.PENDING, ChargeState.ABANDONED):
        return
    match result.status:
        case ChargeStatus.SUCCEEDED:
            await complete_charge(uow, charge, order)
        case ChargeStatus.FAILED:
            await fail_charge(uow, charge, order)
        case ChargeStatus.PENDING if charge.state is ChargeState.PENDING:
            await _update_pending_charge(uow, charge, order, result.checkout_url)


async def _call_gateway(uow: UnitOfWork, charge: Charge) -> ChargeResult:
    """Return the gateway's answer. Without one the money may still have moved, so the charge counts as pending."""
    if uow.gateways.payment is None:
        return ChargeResult(ChargeStatus.PENDING)
    try:
        async with asyncio.timeout(GATEWAY_TIMEOUT.total_seconds()):
            return await uow.gateways.payment.charge(charge.amount, charge.ref)
    except Exception:
        logger.exception("gateway_call_failed", ref=charge.ref)
        return ChargeResult(ChargeStatus.PENDING)


async def _update_pending_charge(
    uow: UnitOfWork, charge: Charge, order: Order | None, checkout_url: str | None
) -> None:
    if charge.expires_at <= uow.now:
        await abandon_charge(uow, charge, order, FailureReason.EXPIRED)
    elif checkout_url not in (None, charge.checkout_url):
        charge.checkout_url = checkout_url
        if order is None:
            publish_change(uow, charge.user_id, Resource.WALLET)
        else:
            order.payment.checkout_url = checkout_url
            publish_order(uow, order)
