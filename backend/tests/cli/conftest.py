import pytest

from lipat.config import Settings


@pytest.fixture(autouse=True)
def set_environment(settings, monkeypatch, tmp_path):
    """Give the commands the test database and region, and hide the developer's own settings from them."""
    monkeypatch.chdir(tmp_path)
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("REGION_DIRECTORY", str(settings.region_directory))
    monkeypatch.setenv("TOKEN_SECRET", settings.token_secret.get_secret_value())
    monkeypatch.setenv("PASSWORD_HASH_ROUNDS", str(settings.password_hash_rounds))
