"""Confirms a landmark's acronym from its neighbors: "Masjid Unpad" lies within Universitas Padjadjaran."""

from dataclasses import replace

import shapely

from lipat.geo.builder.features import NamedFeature
from lipat.geo.distance import METERS_PER_DEGREE
from lipat.geo.search.acronyms import MIN_ACRONYM_PROMINENCE, is_syllabic_acronym, list_initials
from lipat.geo.search.tokens import join_words, tokenize_text

NEIGHBOR_DISTANCE_DEGREES = 100 / METERS_PER_DEGREE


def add_confirmed_acronyms(landmarks: list[NamedFeature]) -> list[NamedFeature]:
    tree = shapely.STRtree([landmark.geometry for landmark in landmarks])
    names = [tokenize_text(landmark.names[0]) for landmark in landmarks]

    def add_acronyms(landmark: NamedFeature, words: list[str]) -> NamedFeature:
        if landmark.prominence < MIN_ACRONYM_PROMINENCE or not words:
            return landmark
        neighbor_indices = tree.query(landmark.geometry, "dwithin", NEIGHBOR_DISTANCE_DEGREES)
        joined_name = join_words(words)
        neighbor_words = {word for index in neighbor_indices for word in names[index] if word not in joined_name}
        initials = {text for text, _ in list_initials(words)}
        acronyms = sorted(word for word in neighbor_words if word in initials or is_syllabic_acronym(word, words))
        return replace(landmark, names=(*landmark.names, *acronyms))

    return list(map(add_acronyms, landmarks, names))
