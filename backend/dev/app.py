from dataclasses import replace

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev import checkout, clock, mail
from lipat.app import create_app
from lipat.config import Settings
from lipat.gateways.registry import create_gateways


def create_dev_app() -> ASGIApp:
    """The production app with stand-ins handed in, their control pages, and CORS for the browser preview."""
    settings = Settings()
    offset_clock = clock.OffsetClock()
    gateways = replace(
        create_gateways(settings),
        clock=offset_clock,
        mailer=mail.PrintingMailer(),
        payment=checkout.create_payment_gateway(),
    )
    app = create_app(settings, gateways)
    for router in (checkout.router, clock.router, mail.router):
        app.include_router(router)
    return CORSMiddleware(
        clock.DateHeaderMiddleware(app, offset_clock),
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date"],
    )
