import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

import socketio
import structlog
from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from lipat.config import Settings
from lipat.gateways.registry import Gateways
from lipat.geo.region import load_region
from lipat.middleware.body_limit import BodyLimitMiddleware
from lipat.middleware.cache_control import CacheControlMiddleware
from lipat.middleware.error_handlers import register_error_handlers
from lipat.realtime.handlers import register_socket_handlers
from lipat.routes import ROUTERS
from lipat.scheduler.jobs import create_scheduler
from lipat.schemas.base import ErrorResponse
from lipat.schemas.socket_payloads import SOCKET_PAYLOADS
from lipat.services.unit_of_work import Runtime

# Above the objects that one event to a large room allocates. With CPython's 700, each such event promotes temporary
# objects to the oldest generation, and the resulting full collections scan every socket.
GC_ALLOCATION_THRESHOLD = 10_000

logger = structlog.get_logger(__name__)


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    runtime = Runtime(settings, gateways, load_region(settings.region_directory))
    app = _create_api()
    app.state.runtime = runtime
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(CacheControlMiddleware)
    register_error_handlers(app)
    register_socket_handlers(runtime)
    app.mount("/socket.io", socketio.ASGIApp(gateways.events.server))
    return app


def build_openapi_document() -> dict[str, Any]:
    """Describe the routes and the socket payloads. Needs no settings and no database."""
    document = _create_api().openapi()
    _, payload_schemas = models_json_schema(
        [(payload, "validation") for payload in SOCKET_PAYLOADS], ref_template="#/components/schemas/{model}"
    )
    schemas = payload_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    # Modules and the region live as long as the worker. Scanning them would make each full collection a long pause.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    scheduler = create_scheduler(runtime)
    scheduler.start()
    logger.info("worker_started", version=app.version, host=runtime.settings.host, port=runtime.settings.port)
    yield
    scheduler.shutdown()
    await runtime.engine.dispose()
    logger.info("worker_stopped")


def _create_api() -> FastAPI:
    app = FastAPI(
        title="Lipat",
        version=version("lipat"),
        lifespan=lifespan,
        # The interactive pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    for router in ROUTERS:
        app.include_router(router)
    return app
