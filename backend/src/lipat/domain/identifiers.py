"""The stored forms of phone numbers, e-mail addresses and vehicle plates. Each parser returns None for invalid text."""

import re

import phonenumbers
from email_validator import EmailNotValidError, validate_email

DEFAULT_PHONE_REGION = "ID"
VEHICLE_PLATE_PATTERN = re.compile(r"([A-Z]{1,2})([0-9]{1,4})([A-Z]{0,3})")


def is_email(identifier: str) -> bool:
    return "@" in identifier


def parse_phone(text: str) -> str | None:
    """Return `text` in E.164."""
    # The library would convert letters to keypad digits.
    if any(character.isalpha() for character in text):
        return None
    try:
        number = phonenumbers.parse(text, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def parse_email(text: str) -> str | None:
    try:
        return validate_email(text, check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        return None


def parse_vehicle_plate(text: str) -> str | None:
    match = VEHICLE_PLATE_PATTERN.fullmatch(re.sub(r"[\s.-]", "", text).upper())
    return " ".join(match.groups()).strip() if match else None
