import asyncio
import json

import pytest
from sqlalchemy import update
from typer.testing import CliRunner

from lipat.cli import cli
from lipat.geo.region import load_region
from lipat.models.wallet import Wallet
from tests.support.database import create_database, drop_database

OPERATOR_OPTIONS = ["--name", "Sari", "--identifier", " Sari@Example.com", "--password", "correct horse"]
SECRET_REMEDY = "Generate one with `openssl rand -hex 32`."
WEAK_SECRET_MESSAGE = f"TOKEN_SECRET is invalid: it needs at least 32 characters, 10 of them distinct. {SECRET_REMEDY}"


async def run_command(*arguments, **options):
    result = await asyncio.to_thread(CliRunner().invoke, cli, arguments, catch_exceptions=False, **options)
    return result.exit_code, result.output.strip()


@pytest.fixture(autouse=True)
def replace_server(monkeypatch):
    monkeypatch.setattr("os.execv", lambda path, arguments: print("Serving"))


@pytest.fixture
async def empty_database(settings, monkeypatch):
    database_url = settings.database_url.replace("lipat_test_", "lipat_test_empty_")
    await create_database(database_url)
    monkeypatch.setenv("DATABASE_URL", database_url)
    yield
    await drop_database(database_url)


@pytest.mark.parametrize(
    ("name", "value", "expected"),
    [
        ("TOKEN_SECRET", "", f"TOKEN_SECRET is not set. {SECRET_REMEDY}"),
        ("TOKEN_SECRET", "0123456789abcdef", WEAK_SECRET_MESSAGE),
        ("TOKEN_SECRET", "changeme" * 8, WEAK_SECRET_MESSAGE),
        ("DATABASE_URL", "", "DATABASE_URL is not set. Use the form postgresql://user:password@host/database."),
        ("WORKER_COUNT", "2", "WORKER_COUNT is 2, but several workers need REDIS_URL."),
        (
            "REGION_DIRECTORY",
            "missing",
            "No region exists in missing. Build it with `lipat build-region`, or correct REGION_DIRECTORY.",
        ),
        (
            "BANK_ACCOUNT_NUMBERS",
            '{"14": "0001112233"}',
            "BANK_ACCOUNT_NUMBERS has unknown bank codes: 14. Use 002, 008, 009, 013, 014, 022, 451.",
        ),
        (
            "PAYMENT_GATEWAY_FACTORY",
            "missing:create_gateway",
            "PAYMENT_GATEWAY_FACTORY is invalid: Invalid python path: No module named 'missing'.",
        ),
        (
            "PAYMENT_GATEWAY_FACTORY",
            "tests.fakes.mail:FakeMailer",
            "PAYMENT_GATEWAY_FACTORY must return an object with `async def charge(amount, ref)`.",
        ),
    ],
)
async def test_serve_refuses_an_invalid_setting_in_one_line(monkeypatch, name, value, expected):
    monkeypatch.setenv(name, value)
    assert await run_command("serve") == (1, expected)


async def test_serve_accepts_a_payment_gateway_factory(monkeypatch):
    monkeypatch.setenv("PAYMENT_GATEWAY_FACTORY", "tests.fakes.payment_gateway:FakePaymentGateway")
    assert await run_command("serve") == (0, "Serving")


@pytest.mark.parametrize("command", ["migrate", "serve", "reconcile"])
async def test_an_unreachable_database_is_reported_without_its_password(monkeypatch, command):
    monkeypatch.setenv("DATABASE_URL", "postgresql://lipat:hunter2@/lipat?host=/nonexistent")
    assert await run_command(command) == (
        1,
        "PostgreSQL is unavailable ([Errno 2] No such file or directory). Start it, or correct DATABASE_URL.",
    )


@pytest.mark.usefixtures("empty_database")
async def test_serve_refuses_pending_migrations():
    assert await run_command("serve") == (1, "The database has pending migrations. Run `lipat migrate`.")


@pytest.mark.usefixtures("empty_database")
async def test_serve_starts_after_migrate():
    await run_command("migrate")
    assert await run_command("serve") == (0, "Serving")


@pytest.mark.parametrize(
    ("options", "typed_text"),
    [(OPERATOR_OPTIONS, None), ([], "Sari\nsari@example.com\ncorrect horse\ncorrect horse\n")],
    ids=["options", "prompts"],
)
async def test_a_created_operator_can_sign_in(anonymous, options, typed_text):
    await run_command("create-operator", *options, input=typed_text)

    session = await anonymous.post_json("/auth/login", {"identifier": "sari@example.com", "password": "correct horse"})

    assert (session["user"]["role"], session["user"]["status"]) == ("operator", "active")


async def test_create_operator_refuses_a_taken_identifier(factory):
    await factory.create_customer(email="sari@example.com")
    assert await run_command("create-operator", *OPERATOR_OPTIONS) == (
        1,
        "An account with the identifier sari@example.com already exists.",
    )


async def test_create_operator_names_an_invalid_option():
    assert await run_command("create-operator", *OPERATOR_OPTIONS, "--password", "short") == (
        1,
        "--password: Use at least 8 characters.",
    )


@pytest.mark.usefixtures("customer")
async def test_reconcile_prints_the_totals():
    exit_code, output = await run_command("reconcile")
    assert (exit_code, json.loads(output)["received"]) == (0, 20_000)


@pytest.mark.usefixtures("customer")
async def test_reconcile_fails_when_a_balance_differs_from_its_transactions(runtime):
    async with runtime.begin_work() as uow:
        await uow.session.execute(update(Wallet).values(balance=19_999))

    exit_code, output = await run_command("reconcile")

    assert (exit_code, output.splitlines()[-1]) == (1, "Not balanced: difference 1, discrepancies 1.")


async def test_build_region_defaults_to_bandung(monkeypatch, tmp_path):
    monkeypatch.setenv("REGION_DIRECTORY", "region")
    await run_command("build-region")
    assert load_region(tmp_path / "region").name == "Bandung"
