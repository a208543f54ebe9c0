"""The periodic jobs that settle what no request has settled."""

import asyncio
from datetime import datetime

import structlog
from sqlalchemy import select

from lipat.domain.payments import calculate_poll_interval
from lipat.models.payment import Charge
from lipat.models.wallet import WalletTxn
from lipat.services.due_rows import process_due_rows
from lipat.services.money.charges import process_charge
from lipat.services.money.transfers import IS_BANK_TRANSFER, expire_transfer
from lipat.services.unit_of_work import Runtime

CHARGE_BATCH_SIZE = 20

logger = structlog.get_logger(__name__)


async def recover_charges(runtime: Runtime) -> None:
    """Repeat each due charge that has no final answer from the gateway."""
    cutoff = runtime.gateways.clock.get_time()
    while charges := await _claim_due_charges(runtime, cutoff):
        await asyncio.gather(*(_recover_charge(runtime, charge) for charge in charges))


async def expire_transfers(runtime: Runtime) -> None:
    """Reject each bank top-up that is past its deadline."""
    await process_due_rows(runtime, WalletTxn, WalletTxn.expires_at, expire_transfer, IS_BANK_TRANSFER)


async def _claim_due_charges(runtime: Runtime, cutoff: datetime) -> list[Charge]:
    """Return a batch of charges after scheduling their next poll, which keeps other workers off them."""
    async with runtime.begin_work() as uow:
        charges = list(
            await uow.session.scalars(
                select(Charge)
                .where(Charge.next_poll_at <= cutoff)
                .order_by(Charge.next_poll_at)
                .limit(CHARGE_BATCH_SIZE)
                .with_for_update(key_share=True, skip_locked=True)
            )
        )
        for charge in charges:
            charge.next_poll_at = uow.now + calculate_poll_interval(charge.state, uow.now - charge.created_at)
        return charges


async def _recover_charge(runtime: Runtime, charge: Charge) -> None:
    try:
        async with runtime.begin_work() as uow:
            await process_charge(uow, charge)
    except Exception:
        # The charge is polled again later, and must not stop the rest of its batch.
        logger.exception("charge_recovery_failed", ref=charge.ref)
