import re
from pathlib import Path
from string import Formatter

import pytest

import lipat
from lipat.locales import Language, format_message, load_catalog

SOURCE = "\n".join(path.read_text() for path in Path(lipat.__file__).parent.rglob("*.py"))


def list_placeholders(language):
    return {
        key: {name for _, name, _, _ in Formatter().parse(template) if name}
        for key, template in load_catalog(language).items()
    }


def list_error_codes():
    return {key.removeprefix("errors.") for key in load_catalog(Language.ENGLISH) if key.startswith("errors.")}


def test_both_languages_have_the_same_keys_and_placeholders():
    assert list_placeholders(Language.INDONESIAN) == list_placeholders(Language.ENGLISH)


def test_every_raised_error_code_has_a_message():
    assert set(re.findall(r'Error\(\s*"([a-z_]+)"', SOURCE)) - list_error_codes() == set()


def test_every_error_message_is_used():
    computed_prefixes = tuple(re.findall(r'f"([a-z_.]+)\{', SOURCE))
    literal_codes = {code for code in list_error_codes() if not code.startswith(computed_prefixes)}
    assert {code for code in literal_codes if f'"{code}"' not in SOURCE} == set()


@pytest.mark.parametrize(("language", "expected"), [(Language.ENGLISH, "Rp34,400"), (Language.INDONESIAN, "Rp34.400")])
def test_amounts_use_the_languages_separator(language, expected):
    assert expected in format_message(language, "errors.price_changed", total=34_400)
