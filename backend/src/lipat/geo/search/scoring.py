"""Scores how well each name of a place matches a query."""

import re
import sys
from collections import defaultdict
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from lipat.geo.search.acronyms import MIN_ACRONYM_PROMINENCE
from lipat.geo.search.matching import Match, NameMatcher
from lipat.geo.search.query import Query
from lipat.geo.search.tokens import DISTINCTIVE_WEIGHT, tokenize_text, weigh_word
from lipat.geo.search.vocabulary import VOCABULARY
from lipat.geo.storage import PlaceRecord
from lipat.geo.types import FloatArray, IndexArray

MAX_NAME_WORD_COUNT = 10
# Row m has the bits of word mask m.
WORD_MASK_BITS = (np.arange(2**MAX_NAME_WORD_COUNT)[:, None] >> np.arange(MAX_NAME_WORD_COUNT) & 1).astype(np.float32)
PARENTHETICAL_PATTERN = re.compile(r"(.+) \((.+)\)")

KIND_QUALITY = 0.95
OWN_DISTRICT_FACTOR = 0.93
NEARBY_LOCALITY_FACTOR = 0.85
NAME_COVERAGE_WEIGHT = 0.3
ALTERNATIVE_NAME_PENALTY = 0.03

# A result has a head word of the query and is mostly named by it, or else it explains most of the query.
MIN_NAME_COVERAGE = 0.6
MIN_QUERY_COVERAGE = 0.6


class NameScorer:
    def __init__(self, records: Sequence[PlaceRecord]) -> None:
        names: list[tuple[str, ...]] = []
        place_indices, acronym_name_indices = [], []
        names_by_locality, names_by_kind_word = defaultdict(list), defaultdict(list)
        for place_index, record in enumerate(records):
            for words in _tokenize_names(record):
                if record.prominence >= MIN_ACRONYM_PROMINENCE:
                    acronym_name_indices.append(len(names))
                for locality in record.localities:
                    factor = OWN_DISTRICT_FACTOR if locality == record.place.district else NEARBY_LOCALITY_FACTOR
                    names_by_locality[locality, factor].append(len(names))
                for word in VOCABULARY.kind_words.get(record.place.kind, []):
                    names_by_kind_word[word].append(len(names))
                names.append(words)
                place_indices.append(place_index)

        self._place_indices = np.array(place_indices, dtype=np.int32)
        self._penalties = ALTERNATIVE_NAME_PENALTY * (np.diff(self._place_indices, prepend=-1) == 0)
        self._name_matcher = NameMatcher(names, acronym_name_indices)
        self._locality_matcher = NameMatcher(
            [tokenize_text(name)[:MAX_NAME_WORD_COUNT] for name, _ in names_by_locality]
        )
        self._names_by_locality = [(np.array(indices), factor) for (_, factor), indices in names_by_locality.items()]
        self._names_by_kind_word = {word: np.array(indices) for word, indices in names_by_kind_word.items()}
        self._word_shares = np.zeros((len(names), MAX_NAME_WORD_COUNT), dtype=np.float32)
        for index, words in enumerate(names):
            self._word_shares[index, : len(words)] = [weigh_word(word) for word in words]
        self._word_shares /= self._word_shares.sum(axis=1, keepdims=True)

    def score_names(self, query: Query) -> tuple[IndexArray, FloatArray]:
        """Return the place index and score of each name that is relevant to `query`."""
        matches = self._name_matcher.match_query(query)
        # qualities[i, j] is the best match of query word i in name j.
        qualities = np.zeros((len(query.words), len(self._place_indices)), dtype=np.float32)
        for match in matches:
            qualities[match.span, match.postings.name_indices] = match.quality
        key_indices = [index for index, word in enumerate(query.words) if weigh_word(word) == DISTINCTIVE_WEIGHT]
        candidates = np.flatnonzero((qualities[key_indices or query.head_indices] > 0).any(axis=0))
        has_head_word = qualities.take(candidates, axis=1)[query.head_indices].any(axis=0)

        self._add_context_matches(query, qualities)
        query_coverages = np.average(qualities.take(candidates, axis=1), axis=0, weights=query.weights)
        name_coverages = self._measure_name_coverages(matches, candidates)
        is_relevant = (query_coverages >= MIN_QUERY_COVERAGE) | (has_head_word & (name_coverages >= MIN_NAME_COVERAGE))
        scores = query_coverages * (1 + NAME_COVERAGE_WEIGHT * name_coverages) - self._penalties[candidates]
        return self._place_indices[candidates[is_relevant]], scores[is_relevant]

    def _add_context_matches(self, query: Query, qualities: NDArray[np.float32]) -> None:
        """Credit the words that state a place's kind or locality, as in "stasiun Cimindi" or "Merdeka Cimahi"."""
        for index, word in enumerate(query.words):
            if word in self._names_by_kind_word:
                np.maximum.at(qualities[index], self._names_by_kind_word[word], np.float32(KIND_QUALITY))
        for match in self._locality_matcher.match_query(query):
            if match.span.start > query.head_indices[0]:
                for locality_index in match.postings.name_indices:
                    name_indices, factor = self._names_by_locality[locality_index]
                    for row in qualities[match.span]:
                        np.maximum.at(row, name_indices, np.float32(factor * match.quality))

    def _measure_name_coverages(self, matches: list[Match], candidates: NDArray[np.intp]) -> FloatArray:
        """Return the weighted share of each candidate's words that the query matched."""
        word_masks = np.zeros(len(self._place_indices), dtype=np.int32)
        for match in matches:
            word_masks[match.postings.name_indices] |= match.postings.word_masks
        is_matched = WORD_MASK_BITS.take(word_masks[candidates], axis=0)
        coverages: FloatArray = np.einsum("ij,ij->i", self._word_shares.take(candidates, axis=0), is_matched)
        return coverages


def _tokenize_names(record: PlaceRecord) -> list[tuple[str, ...]]:
    """A display name such as "Cihampelas Walk (CiWalk)" also counts as two alternative names."""
    parenthetical = PARENTHETICAL_PATTERN.fullmatch(record.place.name)
    names = (record.place.name, *record.alternative_names, *(parenthetical.groups() if parenthetical else ()))
    # Interned, because most words recur in many names.
    tokenized_names = (tuple(map(sys.intern, tokenize_text(name)[:MAX_NAME_WORD_COUNT])) for name in names)
    return [words for words in dict.fromkeys(tokenized_names) if words]
