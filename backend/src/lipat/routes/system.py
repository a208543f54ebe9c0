from fastapi import APIRouter
from sqlalchemy import select

from lipat.errors import UnavailableError
from lipat.routes.dependencies import Uow
from lipat.schemas.events import Resource
from lipat.schemas.system import ConfigResponse, HealthResponse
from lipat.services import configuration

router = APIRouter(tags=[Resource.SYSTEM])


@router.head("/health", include_in_schema=False)
@router.get("/health")
async def get_health() -> HealthResponse:
    """Answer while the process is up. The app probes this route to detect that it is offline."""
    return HealthResponse(status="ok")


@router.get("/ready")
async def get_readiness(uow: Uow) -> HealthResponse:
    """Answer while PostgreSQL is reachable, and Redis too if it is configured."""
    if not await uow.gateways.rate_limiter.storage.check():
        raise UnavailableError("service_unavailable")
    await uow.session.execute(select(1))
    return HealthResponse(status="ok")


@router.get("/config")
async def get_config(uow: Uow) -> ConfigResponse:
    return configuration.get_config(uow)
