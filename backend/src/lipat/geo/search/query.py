"""Parses a typed address into weighted words."""

import re
from dataclasses import dataclass

from lipat.geo.search.tokens import STREET_WORDS, normalize_spelling, split_words, tokenize_text, weigh_word

MAX_QUERY_LENGTH = 200
MAX_WORD_COUNT = 12
# An address names its place first; the segments after it usually name the localities around that place.
LATER_SEGMENT_FACTOR = 0.35
# A street after a landmark is the fallback for a landmark that the map lacks.
FALLBACK_STREET_FACTOR = 0.85
LATER_WORD_FACTOR = 0.85

SEGMENT_SEPARATOR_PATTERN = re.compile(
    r"""
    \b(?:no|nomor|nomer|kav|kavling|lt|lantai|unit|kamar)[\s.:]*[a-z]?-?\d+(?:\s?[a-z]\b)?(?:[-/]\d+[a-z]?)*
    | \b(?:rt\W*rw|rt|rw)[\s.:]*\d+(?:\s*/\s*\d+|rw[\s.:]*\d+)?
    | \bkm[\s.]*\d+(?:[.,]\d+)?
    | \bblok[\s.]*(?:[a-z]{1,2}[\s-]?\d+|\d+)\b
    | \#\d+
    | \b\d{5}\b  # Postal code.
    | [,;\n]
    | (?<=\w{3})\s(?=(?:jl|jln|gg)\b)  # A street after another name.
    """,
    re.IGNORECASE | re.VERBOSE,
)


@dataclass(frozen=True, slots=True)
class Query:
    words: list[str]
    weights: list[float]
    # The index of each segment's first word of the highest weight, which a result's name is expected to have.
    head_indices: list[int]
    # The last word without synonym replacement, since it may be incomplete: "sel" also starts "Selamat".
    typed_prefix: str | None


def parse_query(text: str) -> Query:
    words: list[str] = []
    weights: list[float] = []
    head_indices = []
    segments = SEGMENT_SEPARATOR_PATTERN.split(text[:MAX_QUERY_LENGTH])
    for segment in segments:
        segment_words = tokenize_text(segment)[: MAX_WORD_COUNT - len(words)]
        if not segment_words:
            continue
        segment_weights = [weigh_word(word) * _weigh_segment(segment_words, words) for word in segment_words]
        head_index = segment_weights.index(max(segment_weights))
        head_indices.append(len(words) + head_index)
        words += segment_words
        weights += [
            weight * LATER_WORD_FACTOR ** max(index - head_index, 0) for index, weight in enumerate(segment_weights)
        ]
    last_words = split_words(segments[-1])
    has_prefix = last_words and len(words) < MAX_WORD_COUNT
    return Query(words, weights, head_indices, normalize_spelling(last_words[-1]) if has_prefix else None)


def _weigh_segment(words: list[str], earlier_words: list[str]) -> float:
    if not earlier_words:
        return 1
    return FALLBACK_STREET_FACTOR if words[0] in STREET_WORDS else LATER_SEGMENT_FACTOR
