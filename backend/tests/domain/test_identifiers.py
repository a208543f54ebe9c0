import pytest

from lipat.domain.identifiers import parse_email, parse_phone, parse_vehicle_plate


@pytest.mark.parametrize(
    "text",
    [
        "0812-3456-7890",
        "(0812) 3456.7890",
        "+62 812 3456 7890",
        "+62 0812 3456 7890",
        "6281234567890",
        "81234567890",
        pytest.param("\u202a+62\u00a0812\u20113456\u20117890\u202c", id="copied from a contact"),
    ],
)
def test_a_phone_number_is_converted_to_e164(text):
    assert parse_phone(text) == "+6281234567890"


def test_a_foreign_phone_number_keeps_its_country_code():
    assert parse_phone("+65 8123 4567") == "+6581234567"


@pytest.mark.parametrize("text", ["", "+621", "0812", "0812-3456-789O", "0812345678901234567", "rina"])
def test_an_invalid_phone_number_is_refused(text):
    assert parse_phone(text) is None


@pytest.mark.parametrize("text", ["rina@", "rina@example", "a b@example.com", "a@example.com\nBcc: b@example.com"])
def test_an_invalid_email_is_refused(text):
    assert parse_email(text) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [("d4821abk", "D 4821 ABK"), ("AB-12-C", "AB 12 C"), ("b 1", "B 1"), ("4821", None), ("D 48210 ABK", None)],
)
def test_a_vehicle_plate_is_normalized_or_refused(text, expected):
    assert parse_vehicle_plate(text) == expected
