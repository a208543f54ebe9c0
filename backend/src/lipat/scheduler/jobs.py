"""Periodic work. Each job finds its due rows in the database, so any worker may run it and a restart loses nothing."""

from collections.abc import Awaitable, Callable
from datetime import UTC, datetime
from typing import NamedTuple

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from lipat.services.accounts.cleanup import delete_expired_credentials
from lipat.services.chat.closing import close_expired_chats
from lipat.services.idempotency import delete_expired_idempotency_keys
from lipat.services.money.recovery import expire_transfers, recover_charges
from lipat.services.orders.expiry import process_expired_deadlines
from lipat.services.unit_of_work import Runtime
from lipat.services.uploads.expiry import delete_unattached_uploads


class PeriodicJob(NamedTuple):
    function: Callable[[Runtime], Awaitable[None]]
    interval_seconds: int


PERIODIC_JOBS = [
    PeriodicJob(process_expired_deadlines, interval_seconds=5),
    PeriodicJob(recover_charges, interval_seconds=5),
    PeriodicJob(expire_transfers, interval_seconds=30),
    PeriodicJob(close_expired_chats, interval_seconds=60),
    PeriodicJob(delete_expired_credentials, interval_seconds=600),
    PeriodicJob(delete_expired_idempotency_keys, interval_seconds=600),
    PeriodicJob(delete_unattached_uploads, interval_seconds=600),
]


def create_scheduler(runtime: Runtime) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for job in PERIODIC_JOBS:
        scheduler.add_job(
            job.function, "interval", args=[runtime], seconds=job.interval_seconds, next_run_time=datetime.now(UTC)
        )
    return scheduler
