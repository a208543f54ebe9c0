import json
import logging

import pytest
import structlog
from sqlalchemy.exc import IntegrityError

from lipat.logs import configure_logging


@pytest.fixture(autouse=True)
def restore_logging(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    yield
    logging.captureWarnings(False)
    structlog.reset_defaults()


@pytest.mark.parametrize("get_logger", [structlog.get_logger, logging.getLogger], ids=["server", "library"])
async def test_a_database_error_is_logged_without_the_values_that_it_quotes(factory, capsys, get_logger):
    await factory.create_operator(email="sari@example.com")
    with pytest.raises(IntegrityError) as raised:
        await factory.create_operator(email="sari@example.com")
    configure_logging("info")

    get_logger("test").error("insert_failed", exc_info=raised.value)

    output = capsys.readouterr().out
    root_cause = json.loads(output)["exception"][-1]
    assert (root_cause["type"], root_cause["sqlstate"]) == ("UniqueViolationError", "23505")
    assert "sari" not in output


def test_only_the_first_line_of_a_library_message_is_logged(capsys):
    configure_logging("info")
    logging.getLogger("asyncio").error("Task exception was never retrieved\nfuture: ValueError('sari@example.com')")
    assert json.loads(capsys.readouterr().out)["event"] == "Task exception was never retrieved"


def test_the_warning_level_omits_request_records(capsys):
    configure_logging("warning")
    structlog.get_logger().info("request")
    assert capsys.readouterr().out == ""
