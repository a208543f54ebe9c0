from dataclasses import dataclass

from limits.aio.strategies import RateLimiter

from lipat.config import Settings
from lipat.gateways.clock import Clock, SystemClock
from lipat.gateways.events import EventPublisher
from lipat.gateways.mail import Mailer, SmtpMailer
from lipat.gateways.payment import PaymentGateway
from lipat.gateways.rate_limiter import create_rate_limiter
from lipat.gateways.storage import PhotoStorage


@dataclass
class Gateways:
    """Everything outside the database that the server talks to. An entry point hands these to `create_app`."""

    clock: Clock
    events: EventPublisher
    mailer: Mailer
    payment: PaymentGateway | None
    rate_limiter: RateLimiter
    storage: PhotoStorage


def create_gateways(settings: Settings) -> Gateways:
    return Gateways(
        clock=SystemClock(),
        events=EventPublisher(settings.redis_url),
        mailer=SmtpMailer(settings),
        payment=settings.payment_gateway_factory() if settings.payment_gateway_factory else None,
        rate_limiter=create_rate_limiter(settings.redis_url),
        storage=PhotoStorage(settings.upload_directory),
    )
