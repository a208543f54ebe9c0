from collections.abc import Callable
from pathlib import Path
from typing import Annotated, Any, Literal

from pydantic import AfterValidator, BeforeValidator, Field, HttpUrl, ImportString, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_TOKEN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10


def reject_weak_secret(secret: SecretStr) -> SecretStr:
    if len(secret) < MIN_TOKEN_SECRET_LENGTH or len(set(secret.get_secret_value())) < MIN_DISTINCT_SECRET_CHARACTERS:
        raise ValueError(
            f"it needs at least {MIN_TOKEN_SECRET_LENGTH} characters, {MIN_DISTINCT_SECRET_CHARACTERS} of them distinct"
        )
    return secret


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[
        str, Field(pattern="^postgres(ql)?://", description="Use the form postgresql://user:password@host/database.")
    ]


class RegionSettings(EnvironmentSettings):
    region_directory: Path = Path("var/region")


class Settings(DatabaseSettings, RegionSettings):
    """Every setting of the server, read from the environment or `.env`. See docs/configuration.md."""

    host: str = "127.0.0.1"
    port: Annotated[int, Field(ge=1, le=65535)] = 8000
    trusted_proxies: str = "127.0.0.1,::1"
    log_level: Annotated[Literal["info", "warning"], BeforeValidator(str.lower)] = "info"
    worker_count: Annotated[int, Field(ge=1)] = 1
    redis_url: Annotated[str | None, Field(pattern="^rediss?://", description="Use the form redis://host:6379.")] = None
    database_pool_size: Annotated[int, Field(ge=2)] = 10
    upload_directory: Path = Path("var/uploads")

    token_secret: Annotated[
        SecretStr, AfterValidator(reject_weak_secret), Field(description="Generate one with `openssl rand -hex 32`.")
    ]
    password_hash_rounds: Annotated[int, Field(ge=4, le=31)] = 12

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str = "Lipat <no-reply@localhost>"

    payment_gateway_factory: ImportString[Callable[[], Any]] | None = None
    """`module:function` of a function that returns a `PaymentGateway`."""
    bank_account_holder: str = "Lipat"
    bank_account_numbers: dict[str, str] = {}
    """Destination account number of top-up transfers, by bank code."""

    support_email: str | None = None
    support_phone: str | None = None
    privacy_policy_url: HttpUrl | None = None
    terms_url: HttpUrl | None = None
