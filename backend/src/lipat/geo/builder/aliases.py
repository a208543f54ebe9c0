"""Confirms a landmark's acronym from its neighbors: "Masjid Unpad" lies within Universitas Padjadjaran."""

from dataclasses import replace

import shapely

from lipat.geo.builder.features import NamedFeature
from lipat.geo.distance import METERS_PER_DEGREE
from lipat.geo.search.acronyms import MIN_ACRONYM_PROMINENCE, is_syllabic_acronym, list_initials
from lipat.geo.search.tokens import split_words

NEIGHBOR_DISTANCE_DEGREES = 100 / METERS_PER_DEGREE
ENGLISH_HEAD_NOUNS = frozenset({"university", "institute", "polytechnic"})


def add_confirmed_acronyms(landmarks: list[NamedFeature]) -> list[NamedFeature]:
    tree = shapely.STRtree([landmark.geometry for landmark in landmarks])

    def add_acronyms(landmark: NamedFeature) -> NamedFeature:
        neighbor_indices = tree.query(landmark.geometry, "dwithin", NEIGHBOR_DISTANCE_DEGREES)
        neighbor_words = {word for index in neighbor_indices for word in split_words(landmarks[index].names[0])}
        return replace(landmark, names=(*landmark.names, *_select_acronyms(neighbor_words, landmark.names[0])))

    return [
        add_acronyms(landmark) if landmark.prominence >= MIN_ACRONYM_PROMINENCE else landmark for landmark in landmarks
    ]


def _select_acronyms(candidates: set[str], name: str) -> list[str]:
    words = split_words(name)
    if len(words) < 2:
        return []
    # Acronyms follow Indonesian word order, even where the mapped name is English.
    if words[-1] in ENGLISH_HEAD_NOUNS:
        words.insert(0, words.pop())
    initials = {text for text, _ in list_initials(words)}
    return sorted(word for word in candidates.difference(words) if word in initials or is_syllabic_acronym(word, words))
