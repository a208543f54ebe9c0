"""A clock that can be moved forward, to try deadlines without waiting for them."""

from datetime import UTC, datetime, timedelta
from email.utils import format_datetime
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Body, Request
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lipat.scheduler.jobs import PERIODIC_JOBS

router = APIRouter(include_in_schema=False)


class OffsetClock:
    def __init__(self) -> None:
        self.offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self.offset


class DateHeaderMiddleware:
    """Sends the time of `clock` as the `Date` header, by which the app sets its countdowns."""

    def __init__(self, app: ASGIApp, clock: OffsetClock) -> None:
        self._app = app
        self._clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_date(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Date"] = format_datetime(self._clock.get_time(), usegmt=True)
            await send(message)

        await self._app(scope, receive, send_with_date)


@router.post("/dev/clock/advance", status_code=HTTPStatus.NO_CONTENT)
async def advance_clock(request: Request, seconds: Annotated[float, Body(embed=True, ge=0)]) -> None:
    runtime = request.app.state.runtime
    runtime.gateways.clock.offset += timedelta(seconds=seconds)
    for job in PERIODIC_JOBS:
        await job.function(runtime)
