"""Normalization that is applied to both place names and queries."""

import re
import unicodedata
from collections.abc import Iterator, Sequence

from lipat.geo.search.vocabulary import VOCABULARY

MAX_JOINED_WORD_COUNT = 3

DISTINCTIVE_WEIGHT = 1.0
NUMBER_WEIGHT = 0.6
TWO_LETTER_WEIGHT = 0.4
CATEGORY_WEIGHT = 0.3
OPTIONAL_WEIGHT = 0.15

WORD_PATTERN = re.compile(r"[^\W\d_]+|\d+")
# Apostrophes and combining accents.
IGNORED_CHARACTER_PATTERN = re.compile(r"['’`\u0300-\u036f]")
DOUBLE_LETTER_PATTERN = re.compile(r"([a-z])\1")
SPELLING_PATTERN = re.compile("|".join(VOCABULARY.spellings))

ROMAN_NUMERALS = {
    tens + units: str(10 * tens_value + units_value)
    for tens_value, tens in enumerate(["", "x", "xx", "xxx", "xl"])
    for units_value, units in enumerate(["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"])
}
CANONICAL_FORMS = ROMAN_NUMERALS | {
    variant: canonical for canonical, variants in VOCABULARY.synonyms.items() for variant in variants
}
# Matches a multi-word variant where there is one, and otherwise one word.
PHRASE_PATTERN = re.compile("|".join([*(rf"{variant}\b" for variant in CANONICAL_FORMS if " " in variant), r"\w+"]))


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(IGNORED_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFKD", text).casefold()))


def normalize_spelling(word: str) -> str:
    if word.isdigit():
        return word.lstrip("0") or "0"
    modern_word = SPELLING_PATTERN.sub(lambda match: VOCABULARY.spellings[match[0]], word)
    return DOUBLE_LETTER_PATTERN.sub(lambda match: match[1], modern_word)


def tokenize_text(text: str) -> list[str]:
    """Return the words of `text`, with canonical forms, Arabic numerals and modern spelling."""
    phrases = PHRASE_PATTERN.findall(" ".join(split_words(text)))
    return [normalize_spelling(word) for phrase in phrases for word in CANONICAL_FORMS.get(phrase, phrase).split()]


def join_words(words: Sequence[str]) -> str:
    return words[0] if len(words) == 1 else normalize_spelling("".join(words))


def list_spans(words: Sequence[str]) -> Iterator[slice]:
    """Yield each word, and each run of adjacent words without a number that users may write as one."""
    for start, word in enumerate(words):
        yield slice(start, start + 1)
        for stop in range(start + 2, min(start + MAX_JOINED_WORD_COUNT, len(words)) + 1):
            if word.isdigit() or words[stop - 1].isdigit():
                break
            yield slice(start, stop)


STREET_WORDS = frozenset({"jalan", "gang"})
OPTIONAL_WORDS = frozenset(map(normalize_spelling, VOCABULARY.optional_words))
CATEGORY_WORDS = frozenset(VOCABULARY.category_words).union(*VOCABULARY.kind_words.values())


def weigh_word(word: str) -> float:
    """Return how much the normalized `word` contributes to identifying a place."""
    if word.isdigit():
        return NUMBER_WEIGHT
    if word in OPTIONAL_WORDS or len(word) == 1:
        return OPTIONAL_WEIGHT
    if len(word) == 2:
        return TWO_LETTER_WEIGHT
    return CATEGORY_WEIGHT if word in CATEGORY_WORDS else DISTINCTIVE_WEIGHT
