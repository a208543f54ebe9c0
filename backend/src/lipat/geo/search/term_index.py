"""An inverted index of names. A term is a word, a run of adjacent words written as one, or a name's initials."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Iterable
from string import ascii_lowercase
from typing import NamedTuple

import numpy as np
from rapidfuzz import process
from rapidfuzz.distance import OSA

from lipat.geo.types import IndexArray

MAX_CHARACTER = chr(0x10FFFF)
SIMILAR_TERM_COUNT = 10


class Occurrence(NamedTuple):
    term: str
    name_index: int
    # Bit i is set when the term covers word i of the name.
    word_mask: int
    # The shortest prefix of the term that reaches its last word.
    min_prefix_length: int


class Postings(NamedTuple):
    name_indices: IndexArray
    word_masks: IndexArray


class TermIndex:
    def __init__(self, occurrences: Iterable[Occurrence]) -> None:
        rows_by_term: defaultdict[str, list[int]] = defaultdict(list)
        for occurrence in occurrences:
            rows_by_term[occurrence.term] += occurrence[1:]
        self._terms = sorted(rows_by_term)
        values = np.fromiter((value for term in self._terms for value in rows_by_term[term]), np.int32)
        self._name_indices, self._word_masks, self._min_prefix_lengths = values.reshape(-1, 3).T.copy()
        self._offsets = np.cumsum([0, *(len(rows_by_term[term]) // 3 for term in self._terms)])

    def __contains__(self, term: str) -> bool:
        index = bisect_left(self._terms, term)
        return self._terms[index : index + 1] == [term]

    def find_exact(self, term: str) -> Postings:
        rows = slice(self._offsets[bisect_left(self._terms, term)], self._offsets[bisect_right(self._terms, term)])
        return Postings(self._name_indices[rows], self._word_masks[rows])

    def find_prefixed(self, prefix: str) -> Postings:
        terms = self._slice_terms(prefix)
        rows = slice(self._offsets[terms.start], self._offsets[terms.stop])
        is_match = self._min_prefix_lengths[rows] <= len(prefix)
        return Postings(self._name_indices[rows][is_match], self._word_masks[rows][is_match])

    def find_similar(self, term: str, max_edit_count: int, prefix_length: int) -> list[tuple[str, int]]:
        """Return the nearest terms that share the first `prefix_length` letters of `term`, with their edit counts."""
        candidates = self._terms[self._slice_terms(term[:prefix_length])]
        matches = process.extract(
            term, candidates, scorer=OSA.distance, score_cutoff=max_edit_count, limit=SIMILAR_TERM_COUNT
        )
        return [(match, int(edit_count)) for match, edit_count, _ in matches if edit_count]

    def find_first_letter_edits(self, term: str) -> list[str]:
        variants = {letter + suffix for letter in ascii_lowercase for suffix in (term, term[1:])}
        return sorted(variant for variant in {term[1:], term[1] + term[0] + term[2:], *variants} if variant in self)

    def _slice_terms(self, prefix: str) -> slice:
        return slice(bisect_left(self._terms, prefix), bisect_left(self._terms, prefix + MAX_CHARACTER))
