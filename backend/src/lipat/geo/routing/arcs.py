from typing import NamedTuple

import numpy as np

from lipat.geo.types import BoolArray, FloatArray, IndexArray


class Arcs(NamedTuple):
    """Directed arcs from `tails` to `heads`, with lengths in meters."""

    tails: IndexArray
    heads: IndexArray
    lengths: FloatArray


def filter_arcs(arcs: Arcs, mask: BoolArray) -> Arcs:
    return Arcs(arcs.tails[mask], arcs.heads[mask], arcs.lengths[mask])


def concatenate_arcs(*groups: Arcs) -> Arcs:
    return Arcs(*(np.concatenate(columns) for columns in zip(*groups, strict=True)))


def deduplicate_arcs(arcs: Arcs) -> Arcs:
    """Drop loops and all but the shortest of parallel arcs. The result is sorted by tail."""
    order = np.lexsort((arcs.lengths, arcs.heads, arcs.tails))
    tails, heads = arcs.tails[order], arcs.heads[order]
    is_first = (np.diff(tails, prepend=-1) != 0) | (np.diff(heads, prepend=-1) != 0)
    return filter_arcs(Arcs(tails, heads, arcs.lengths[order]), is_first & (tails != heads))


def reverse_arcs(arcs: Arcs) -> Arcs:
    return Arcs(arcs.heads, arcs.tails, arcs.lengths)


def add_reverse_arcs(arcs: Arcs, is_two_way: BoolArray) -> Arcs:
    return deduplicate_arcs(concatenate_arcs(arcs, reverse_arcs(filter_arcs(arcs, is_two_way))))
