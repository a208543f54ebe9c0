"""Matches the words of a query against a list of names."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from threading import Lock
from typing import NamedTuple

import numpy as np
from cachetools import LRUCache, cachedmethod

from lipat.geo.search.acronyms import MIN_SYLLABLE_LENGTH, is_syllabic_acronym, list_initials, list_syllable_starts
from lipat.geo.search.query import Query
from lipat.geo.search.term_index import Occurrence, Postings, TermIndex
from lipat.geo.search.tokens import DISTINCTIVE_WEIGHT, join_words, list_spans, normalize_spelling, weigh_word

EXACT_QUALITY = 1.0
INITIALS_QUALITY = 0.93
TYPED_PREFIX_QUALITY = 0.87
SYLLABIC_ACRONYM_QUALITY = 0.8
ABBREVIATION_QUALITY = 0.7
QUALITY_BY_EDIT_COUNT = {1: 0.82, 2: 0.66}

MIN_VARIANT_LENGTH = 5
MIN_TWO_EDIT_LENGTH = 7
MAX_ACRONYM_LENGTH = 8
CACHED_WORD_COUNT = 5_000


class Match(NamedTuple):
    quality: float
    # The query words that matched.
    span: slice
    postings: Postings


class NameMatcher:
    def __init__(self, names: Sequence[Sequence[str]], acronym_name_indices: Sequence[int] = ()) -> None:
        """`names` are tokenized. Only those in `acronym_name_indices` also match by acronym."""
        self._terms = TermIndex(
            Occurrence(
                join_words(words[span]),
                index,
                _create_mask(range(span.start, span.stop)),
                sum(map(len, words[span][:-1])) + 1,
            )
            for index, words in enumerate(names)
            for span in list_spans(words)
        )
        self._initials = TermIndex(
            Occurrence(normalize_spelling(initials), index, _create_mask(word_indices), len(initials))
            for index in acronym_name_indices
            for initials, word_indices in list_initials(names[index])
        )
        self._acronym_cache: LRUCache[object, Postings] = LRUCache(CACHED_WORD_COUNT)
        self._cache_lock = Lock()
        self._names_by_syllable = defaultdict(list)
        for index in acronym_name_indices:
            for start in list_syllable_starts(words := names[index]):
                word_mask = _create_mask(range(start, len(words)))
                self._names_by_syllable[words[start][:MIN_SYLLABLE_LENGTH]].append((words[start:], (index, word_mask)))

    def match_query(self, query: Query) -> list[Match]:
        """Return the matches in ascending order of quality."""
        matches = []
        for span in list_spans(query.words):
            words = query.words[span]
            matches.append(Match(EXACT_QUALITY, span, self._terms.find_exact(join_words(words))))
            if span.stop == len(query.words) and query.typed_prefix and not query.typed_prefix.isdigit():
                prefix = join_words([*words[:-1], query.typed_prefix])
                matches.append(Match(TYPED_PREFIX_QUALITY, span, self._terms.find_prefixed(prefix)))
            if len(words) == 1 and not words[0].isdigit():
                matches += (Match(quality, span, postings) for quality, postings in self._match_inexact(words[0]))
        return sorted((match for match in matches if match.postings.name_indices.size), key=lambda match: match.quality)

    def _match_inexact(self, word: str) -> Iterator[tuple[float, Postings]]:
        if word not in self._terms or len(word) == 1:
            yield ABBREVIATION_QUALITY, self._terms.find_prefixed(word)
        if weigh_word(word) == DISTINCTIVE_WEIGHT:
            yield INITIALS_QUALITY, self._initials.find_exact(word)
            yield SYLLABIC_ACRONYM_QUALITY, self._find_syllabic_acronyms(word)
            for term, edit_count in self._find_corrections(word):
                yield QUALITY_BY_EDIT_COUNT[edit_count], self._terms.find_exact(term)

    def _find_corrections(self, word: str) -> list[tuple[str, int]]:
        """An unknown word is probably a typo; a known word may only have a variant spelling."""
        if word in self._terms:
            return (
                self._terms.find_similar(word, max_edit_count=1, prefix_length=2)
                if len(word) >= MIN_VARIANT_LENGTH
                else []
            )
        max_edit_count = 2 if len(word) >= MIN_TWO_EDIT_LENGTH else 1
        corrections = self._terms.find_similar(word, max_edit_count, prefix_length=1)
        return corrections + [(term, 1) for term in self._terms.find_first_letter_edits(word)]

    @cachedmethod(lambda self: self._acronym_cache, lock=lambda self: self._cache_lock)
    def _find_syllabic_acronyms(self, word: str) -> Postings:
        candidates = (
            self._names_by_syllable.get(word[:MIN_SYLLABLE_LENGTH], []) if len(word) <= MAX_ACRONYM_LENGTH else []
        )
        rows = [row for words, row in candidates if is_syllabic_acronym(word, words)]
        return Postings(*np.array(rows, dtype=np.int32).reshape(-1, 2).T)


def _create_mask(word_indices: Iterable[int]) -> int:
    return sum(1 << index for index in word_indices)
