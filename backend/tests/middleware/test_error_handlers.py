import pytest

from tests.support.client import read_error

ADDRESS = {"label": "Home", "text": "Jl. Braga No. 5", "lat": -6.91, "lng": 107.6}
JSON_HEADERS = {"Content-Type": "application/json"}


async def test_an_unknown_path_uses_the_error_format(anonymous):
    response = await anonymous.get("/unknown")
    assert response.json() == {"code": "not_found", "message": "We could not find that.", "fields": {}}


async def test_a_message_follows_accept_language(anonymous):
    response = await anonymous.get("/me", headers={"Accept-Language": "id-ID,en;q=0.8"})
    assert response.json()["message"] == "Silakan masuk lagi."


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        (" ", "Please fill this in."),
        ("x" * 101, "Use at most 100 characters."),
        ("a\0b", "This text has a character that we cannot save. Remove it and try again."),
    ],
    ids=["blank", "too long", "NUL"],
)
async def test_a_field_error_names_its_cause(customer, label, expected):
    assert (await customer.post("/addresses", json=ADDRESS | {"label": label})).json()["fields"] == {"label": expected}


@pytest.mark.parametrize("body", ["{", '{"lat": NaN}', "[]", '{"label": "\\ud800"}'])
async def test_a_malformed_body_is_refused(customer, body):
    assert read_error(await customer.post("/addresses", content=body, headers=JSON_HEADERS)) == (422, "invalid_request")


async def test_a_body_over_64_kb_is_refused_before_authentication(anonymous):
    assert read_error(await anonymous.post("/addresses", json={"text": "x" * 65_536})) == (413, "body_too_large")


async def test_a_streamed_body_is_cut_off_at_the_limit(customer):
    async def stream_forever():
        while True:
            yield b" " * 1024

    assert read_error(await customer.post("/addresses", content=stream_forever(), headers=JSON_HEADERS)) == (
        413,
        "body_too_large",
    )
