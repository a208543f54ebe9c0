"""Contracts the junction graph to a small core that preserves all shortest distances.

Each round removes an independent set of low-degree nodes and joins their neighbors with shortcuts.
"""

import numpy as np

from lipat.geo.groups import concatenate_ranges
from lipat.geo.routing.arcs import Arcs, add_reverse_arcs, concatenate_arcs, deduplicate_arcs, filter_arcs
from lipat.geo.storage import Hierarchy, RoadNetwork
from lipat.geo.types import BoolArray

ROUND_COUNT = 32
# Incoming plus outgoing arcs. Above it, a node's shortcuts cost more search time than its removal saves.
MAX_CONTRACTED_DEGREE = 24


def contract_network(network: RoadNetwork) -> Hierarchy:
    node_count = network.count_nodes()
    core = add_reverse_arcs(Arcs(network.start_nodes, network.end_nodes, network.lengths), network.is_two_way)
    tie_breakers = np.random.default_rng(seed=0).permutation(node_count) / node_count
    upward_levels: list[Arcs] = []
    downward_levels: list[Arcs] = []
    for _ in range(ROUND_COUNT):
        degrees = np.bincount(np.concatenate([core.tails, core.heads]), minlength=node_count)
        ranks = degrees + tie_breakers
        is_removed: BoolArray = degrees <= MAX_CONTRACTED_DEGREE
        is_removed[np.where(ranks[core.tails] > ranks[core.heads], core.tails, core.heads)] = False

        incoming, outgoing = filter_arcs(core, is_removed[core.heads]), filter_arcs(core, is_removed[core.tails])
        remaining = filter_arcs(core, ~is_removed[core.tails] & ~is_removed[core.heads])
        core = deduplicate_arcs(concatenate_arcs(remaining, _create_shortcuts(incoming, outgoing)))
        upward_levels.append(outgoing)
        downward_levels.insert(0, incoming)
    level_offsets = np.cumsum([0, *(len(level.tails) for level in downward_levels)], dtype=np.int32)
    return Hierarchy(*concatenate_arcs(*upward_levels, core), *concatenate_arcs(*downward_levels), level_offsets)


def _create_shortcuts(incoming: Arcs, outgoing: Arcs) -> Arcs:
    """Join each incoming arc with every outgoing arc of its head. `outgoing` must be sorted by tail."""
    starts = np.searchsorted(outgoing.tails, incoming.heads, side="left")
    counts = np.searchsorted(outgoing.tails, incoming.heads, side="right") - starts
    first_arcs = np.repeat(np.arange(len(counts)), counts)
    second_arcs = concatenate_ranges(starts, counts)
    return Arcs(
        incoming.tails[first_arcs],
        outgoing.heads[second_arcs],
        incoming.lengths[first_arcs] + outgoing.lengths[second_arcs],
    )
