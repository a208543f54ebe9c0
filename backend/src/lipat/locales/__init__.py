"""User-facing text of the server: one TOML file per language and feature."""

import tomllib
from collections.abc import Iterator, Mapping
from enum import StrEnum
from functools import cache
from importlib.resources import files
from string import Formatter
from typing import Any


class Language(StrEnum):
    ENGLISH = "en"
    INDONESIAN = "id"


INDONESIAN_SEPARATORS = str.maketrans(",.", ".,")


class MessageFormatter(Formatter):
    """Adds the format specifications `{value:number}`, `{value:rupiah}` and `{value:tenths}`."""

    def __init__(self, language: Language) -> None:
        self.language = language

    def format_field(self, value: Any, format_spec: str) -> str:  # noqa: ANN401
        match format_spec:
            case "number":
                text = f"{value:,}"
            case "rupiah":
                text = f"Rp{value:,}"
            case "tenths":
                text = f"{value / 10:g}"
            case _:
                return format(value, format_spec)
        return text.translate(INDONESIAN_SEPARATORS) if self.language is Language.INDONESIAN else text


def parse_accept_language(header: str | None) -> Language:
    """Return the first supported language of an `Accept-Language` header, or English."""
    for language_range in (header or "").lower().split(","):
        primary_tag = language_range.strip()[:2]
        if primary_tag in tuple(Language):
            return Language(primary_tag)
    return Language.ENGLISH


def format_message(language: Language, key: str, /, **parameters: object) -> str:
    return MessageFormatter(language).vformat(load_catalog(language)[key], (), parameters)


@cache
def load_catalog(language: Language) -> dict[str, str]:
    """Return the message templates of `language` by dotted key, such as `errors.not_found`."""
    catalog: dict[str, str] = {}
    for file in (files(__name__) / language).iterdir():
        for key, template in _flatten_table(tomllib.loads(file.read_text(encoding="utf-8"))):
            if key in catalog:
                raise ValueError(f"Message key {key!r} of {language}/{file.name} is defined twice")
            catalog[key] = template
    return catalog


def _flatten_table(table: Mapping[str, Any], prefix: str = "") -> Iterator[tuple[str, str]]:
    for name, value in table.items():
        if isinstance(value, str):
            yield prefix + name, value
        else:
            yield from _flatten_table(value, f"{prefix}{name}.")
