"""Merges the features that describe one place, such as the ways of a street or a mall's node and outline."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import replace

import numpy as np
import shapely
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from lipat.domain.place_kind import PlaceKind
from lipat.domain.point import Point
from lipat.geo.builder.features import NamedFeature, Road
from lipat.geo.builder.prominence import STREET_PROMINENCE
from lipat.geo.distance import METERS_PER_DEGREE
from lipat.geo.search.tokens import join_words, tokenize_text

STREET_GAP_METERS = 400
LANDMARK_GAP_METERS = 100
LOCALITY_GAP_METERS = 1_000


def merge_streets(roads: Sequence[Road]) -> list[NamedFeature]:
    ways = [
        NamedFeature(road.names, PlaceKind.STREET, road.line, STREET_PROMINENCE[road.kind])
        for road in roads
        if road.names
    ]
    streets = []
    for cluster in _cluster_features(ways, STREET_GAP_METERS):
        ((display_name, _),) = Counter(way.names[0] for way in cluster).most_common(1)
        street = _merge_cluster(cluster)
        lines = shapely.GeometryCollection([way.geometry for way in cluster])
        streets.append(replace(street, names=tuple(dict.fromkeys([display_name, *street.names])), geometry=lines))
    return streets


def merge_landmarks(landmarks: Sequence[NamedFeature]) -> list[NamedFeature]:
    return [_merge_cluster(cluster) for cluster in _cluster_features(landmarks, LANDMARK_GAP_METERS)]


def merge_localities(localities: Sequence[NamedFeature]) -> list[NamedFeature]:
    """Kinds stay apart, since a district often contains a neighborhood of the same name."""
    return [
        replace(_merge_cluster(cluster), center=_find_mapped_center(cluster))
        for kind in PlaceKind
        for cluster in _cluster_features([item for item in localities if item.kind is kind], LOCALITY_GAP_METERS)
    ]


def _merge_cluster(cluster: list[NamedFeature]) -> NamedFeature:
    primary = max(cluster, key=lambda feature: (feature.prominence, feature.geometry.area))
    names = dict.fromkeys(name for feature in [primary, *cluster] for name in feature.names)
    return replace(primary, names=tuple(names))


def _find_mapped_center(cluster: list[NamedFeature]) -> Point | None:
    return next((feature.find_center() for feature in cluster if feature.geometry.area == 0), None)


def _cluster_features(features: Sequence[NamedFeature], gap_meters: float) -> Iterator[list[NamedFeature]]:
    """Group the features that have one normalized name and are chained by gaps of at most `gap_meters`."""
    features_by_name = defaultdict(list)
    for feature in features:
        features_by_name[join_words(tokenize_text(feature.names[0])).removeprefix("jalan")].append(feature)
    for group in features_by_name.values():
        if len(group) == 1:
            yield group
            continue
        geometries = [feature.geometry for feature in group]
        pairs = shapely.STRtree(geometries).query(geometries, "dwithin", gap_meters / METERS_PER_DEGREE)
        adjacency = coo_array((np.ones(pairs.shape[1]), tuple(pairs)), shape=(len(group), len(group)))
        cluster_count, labels = connected_components(adjacency, directed=False)
        for label in range(cluster_count):
            yield [group[index] for index in np.flatnonzero(labels == label)]
