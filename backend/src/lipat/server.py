"""The program that `lipat serve` becomes once its checks pass."""

import uvicorn

from lipat.config import Settings
from lipat.gateways.events import MAX_SOCKET_MESSAGE_BYTES
from lipat.logs import configure_logging

SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than a reverse proxy's usual 60 s, so that the proxy never reuses a connection that is being closed.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 30


def run_server(settings: Settings, app_factory: str = "lipat.main:create_production_app") -> None:
    """Serve until SIGINT or SIGTERM. Each worker imports and calls `app_factory`."""
    configure_logging(settings.log_level)
    uvicorn.run(
        app_factory,
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.worker_count,
        proxy_headers=True,
        forwarded_allow_ips=settings.trusted_proxies,
        server_header=False,
        # A socket takes a third of the memory with this implementation and without compression.
        ws="websockets-sansio",
        ws_per_message_deflate=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
        log_config=None,
        access_log=False,
    )


if __name__ == "__main__":
    run_server(Settings())
