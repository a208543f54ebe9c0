from starlette.types import ASGIApp

from lipat.app import create_app
from lipat.config import Settings
from lipat.gateways.registry import create_gateways
from lipat.logs import configure_logging
from lipat.middleware.request_log import RequestLogMiddleware


def create_production_app() -> ASGIApp:
    settings = Settings()
    configure_logging(settings.log_level)
    return RequestLogMiddleware(create_app(settings, create_gateways(settings)))
