from pathlib import Path
from typing import Annotated

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_TOKEN_SECRET_LENGTH = 32


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str


class RegionSettings(EnvironmentSettings):
    region_directory: Path = Path("var/region")


class Settings(DatabaseSettings, RegionSettings):
    """Every setting of the server, read from the environment or `.env`. See docs/configuration.md."""

    host: str = "127.0.0.1"
    port: int = 8000
    worker_count: Annotated[int, Field(ge=1)] = 1
    redis_url: str | None = None
    database_pool_size: Annotated[int, Field(ge=2)] = 10
    upload_directory: Path = Path("var/uploads")

    token_secret: Annotated[SecretStr, Field(min_length=MIN_TOKEN_SECRET_LENGTH)]
    password_hash_rounds: Annotated[int, Field(ge=4)] = 12

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str = "Lipat <no-reply@localhost>"

    bank_account_holder: str = "Lipat"
    bank_account_numbers: dict[str, str] = {}
    """Destination account number of top-up transfers, by bank code."""

    support_email: str | None = None
    support_phone: str | None = None
