"""Distances along the edge of a snapped point. Travel against a one-way edge has infinite length."""

import numpy as np

from lipat.geo.routing.snapping import Snaps
from lipat.geo.storage import RoadNetwork
from lipat.geo.types import BoolArray, FloatArray, IndexArray

# A point on a junction may snap to any of its edges, one-way edges included.
JUNCTION_TOLERANCE_METERS = 0.1


def list_exits(network: RoadNetwork, source: Snaps) -> tuple[IndexArray, FloatArray]:
    """Return the nodes that are reachable along the single `source`'s edge, and the distance to each."""
    nodes, displacements = _list_edge_ends(network, source)
    lengths = _measure_displacements(displacements, network.is_two_way[source.edges])
    return nodes[np.isfinite(lengths)], lengths[np.isfinite(lengths)]


def list_entries(network: RoadNetwork, targets: Snaps) -> tuple[IndexArray, FloatArray]:
    """Return the start nodes (row 0) and end nodes (row 1) of the targets' edges, and the distance from each."""
    nodes, displacements = _list_edge_ends(network, targets)
    return nodes, _measure_displacements(-displacements, network.is_two_way[targets.edges])


def measure_within_edge(network: RoadNetwork, source: Snaps, targets: Snaps) -> FloatArray:
    """Return the distance to each target on the source's edge, and infinity for the others."""
    lengths = _measure_displacements(targets.offsets - source.offsets, network.is_two_way[targets.edges])
    return np.where(targets.edges == source.edges, lengths, np.inf)


def _list_edge_ends(network: RoadNetwork, snaps: Snaps) -> tuple[IndexArray, FloatArray]:
    nodes = np.stack([network.start_nodes[snaps.edges], network.end_nodes[snaps.edges]])
    return nodes, np.stack([-snaps.offsets, network.lengths[snaps.edges] - snaps.offsets])


def _measure_displacements(displacements: FloatArray, is_two_way: BoolArray) -> FloatArray:
    return np.where(is_two_way | (displacements > -JUNCTION_TOLERANCE_METERS), np.abs(displacements), np.inf)
