from collections.abc import Sequence

import numpy as np

from lipat.geo.distance import stack_points
from lipat.geo.routing.edges import measure_entries
from lipat.geo.routing.graph import ContractedGraph
from lipat.geo.routing.snapping import Snap
from lipat.geo.routing.sweep import DownwardSweep
from lipat.geo.storage import RoadNetwork
from lipat.geo.types import BoolArray, FloatArray


class Destinations:
    """Many destinations as arrays. `is_inside` marks those in the region; every other attribute covers only them."""

    def __init__(
        self, network: RoadNetwork, graph: ContractedGraph, snaps: Sequence[Snap], is_inside: BoolArray
    ) -> None:
        self.is_inside = is_inside
        self.snaps = snaps
        self.positions = stack_points([snap.point for snap in snaps])
        self.edges = np.array([snap.edge for snap in snaps])
        self.gaps = np.array([snap.gap for snap in snaps])
        entries = [measure_entries(network, snap) for snap in snaps]
        entry_nodes = np.array([list(entry) for entry in entries], dtype=np.int32).reshape(-1, 2)
        self._entry_lengths = np.array([list(entry.values()) for entry in entries]).reshape(-1, 2)
        self._sweep = DownwardSweep(graph, entry_nodes)

    def measure_via_nodes(self, upward_distances: FloatArray) -> FloatArray:
        """Return the distance to each snap through the better of its edge's two nodes."""
        via_start, via_end = (self._sweep.measure_targets(upward_distances) + self._entry_lengths).T
        distances: FloatArray = np.minimum(via_start, via_end)
        return distances
