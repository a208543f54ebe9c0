"""Distances along the edge of a snapped point. Travel against a one-way edge has infinite length."""

from math import inf

from lipat.geo.routing.graph import NodeDistances
from lipat.geo.routing.snapping import Snap
from lipat.geo.storage import RoadNetwork

# A point on a junction may snap to any of its edges, one-way edges included.
JUNCTION_TOLERANCE_METERS = 0.1


def measure_exits(network: RoadNetwork, source: Snap) -> NodeDistances:
    """Return the distance from `source` to both nodes of its edge."""
    ends = _list_ends(network, source.edge)
    return {node: _measure_travel(network, source.edge, source.offset, offset) for node, offset in ends}


def measure_entries(network: RoadNetwork, target: Snap) -> NodeDistances:
    """Return the distance to `target` from both nodes of its edge."""
    ends = _list_ends(network, target.edge)
    return {node: _measure_travel(network, target.edge, offset, target.offset) for node, offset in ends}


def measure_within_edge(network: RoadNetwork, source: Snap, target: Snap) -> float:
    """Return the distance without passing a node, which is infinite between different edges."""
    return _measure_travel(network, source.edge, source.offset, target.offset) if source.edge == target.edge else inf


def _list_ends(network: RoadNetwork, edge: int) -> list[tuple[int, float]]:
    """Return the node and offset of each end of `edge`."""
    return [(network.start_nodes.item(edge), 0), (network.end_nodes.item(edge), network.lengths.item(edge))]


def _measure_travel(network: RoadNetwork, edge: int, from_offset: float, to_offset: float) -> float:
    displacement = to_offset - from_offset
    return abs(displacement) if network.is_two_way[edge] or displacement > -JUNCTION_TOLERANCE_METERS else inf
