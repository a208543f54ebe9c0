"""Positions a long street's result in the locality that the query names, as in "Soekarno Hatta, Rancasari"."""

from collections import defaultdict
from collections.abc import Sequence

from lipat.domain.place_kind import PlaceKind
from lipat.domain.point import Point
from lipat.geo.distance import measure_great_circle
from lipat.geo.reverse_lookup import PlaceLocator
from lipat.geo.search.query import Query
from lipat.geo.search.tokens import join_words, list_spans, tokenize_text
from lipat.geo.types import LOCALITY_KINDS, Place

MAX_LOCALITY_DISTANCE_METERS = 2_000
MIN_DISPLACEMENT_METERS = 1_500


class SectionSelector:
    def __init__(self, places: Sequence[Place], locator: PlaceLocator) -> None:
        self._places = places
        self._locator = locator
        self._centers_by_term = defaultdict(list)
        for place in places:
            if place.kind in LOCALITY_KINDS - {PlaceKind.CITY}:
                self._centers_by_term[join_words(tokenize_text(place.name))].append(Point(place.lat, place.lng))

    def select_sections(self, place_indices: Sequence[int], query: Query) -> list[Place]:
        words = query.words[query.head_indices[0] + 1 :]
        terms = [term for span in list_spans(words) if (term := join_words(words[span])) in self._centers_by_term]
        return [self._select_section(index, terms) for index in place_indices]

    def _select_section(self, place_index: int, locality_terms: list[str]) -> Place:
        place = self._places[place_index]
        if place.kind is not PlaceKind.STREET or not locality_terms:
            return place
        name = join_words(tokenize_text(place.name))
        for center in (center for term in locality_terms if term not in name for center in self._centers_by_term[term]):
            section = self._locator.find_nearest_section(place_index, center)
            position = Point(section.lat, section.lng)
            if measure_great_circle(position, center) <= MAX_LOCALITY_DISTANCE_METERS:
                displacement = measure_great_circle(position, Point(place.lat, place.lng))
                return section if displacement >= MIN_DISPLACEMENT_METERS else place
        return place
