"""Ranks places by text match, prominence and proximity."""

from collections.abc import Sequence

import numpy as np

from lipat.domain.place_kind import PlaceKind
from lipat.domain.point import Point
from lipat.geo.distance import measure_great_circles, stack_points
from lipat.geo.reverse_lookup import PlaceLocator
from lipat.geo.search.query import parse_query
from lipat.geo.search.scoring import NameScorer
from lipat.geo.search.sections import SectionSelector
from lipat.geo.storage import PlaceRecord
from lipat.geo.types import LOCALITY_KINDS, FloatArray, IndexArray, Place

PROMINENCE_WEIGHT = 0.22
PROXIMITY_WEIGHT = 0.1
HALF_PROXIMITY_METERS = 3_000
SUGGESTION_POOL_SIZE = 200


class PlaceSearch:
    def __init__(self, records: Sequence[PlaceRecord], locator: PlaceLocator) -> None:
        self._places = [record.place for record in records]
        self._positions = stack_points([Point(place.lat, place.lng) for place in self._places])
        self._prominences: FloatArray = np.array([record.prominence for record in records])
        self._scorer = NameScorer(records)
        self._sections = SectionSelector(self._places, locator)
        excluded_kinds = {*LOCALITY_KINDS, PlaceKind.STREET}
        landmark_indices = [index for index, place in enumerate(self._places) if place.kind not in excluded_kinds]
        landmark_indices.sort(key=lambda index: -records[index].prominence)
        self._suggestion_pool = np.array(landmark_indices[:SUGGESTION_POOL_SIZE], dtype=np.int32)

    def search_places(self, text: str, near: Point, limit: int) -> list[Place]:
        query = parse_query(text)
        if not query.words:
            return []
        indices, text_scores = self._scorer.score_names(query)
        best_indices = self._select_best(indices, text_scores + self._score_context(indices, near), limit)
        return self._sections.select_sections(best_indices, query)

    def suggest_places(self, near: Point, limit: int) -> list[Place]:
        indices = self._suggestion_pool
        return [self._places[index] for index in self._select_best(indices, self._score_context(indices, near), limit)]

    def _score_context(self, indices: IndexArray, near: Point) -> FloatArray:
        distances = measure_great_circles(np.array(near), self._positions.take(indices, axis=0))
        proximities = HALF_PROXIMITY_METERS / (HALF_PROXIMITY_METERS + distances)
        return PROMINENCE_WEIGHT * self._prominences[indices] + PROXIMITY_WEIGHT * proximities

    def _select_best(self, indices: IndexArray, scores: FloatArray, limit: int) -> list[int]:
        """Of the places that would look identical in a result list, keep the best."""
        best_indices: dict[tuple[str, str, PlaceKind], int] = {}
        for index in indices[np.argsort(-scores)]:
            if len(best_indices) >= limit:
                break
            place = self._places[index]
            best_indices.setdefault((place.name, place.district, place.kind), index)
        return list(best_indices.values())
