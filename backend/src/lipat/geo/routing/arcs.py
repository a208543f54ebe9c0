from typing import NamedTuple

import numpy as np
from scipy.sparse import csr_array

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


def add_reverse_arcs(arcs: Arcs, is_two_way: BoolArray) -> Arcs:
    reverse_arcs = filter_arcs(Arcs(arcs.heads, arcs.tails, arcs.lengths), is_two_way)
    return deduplicate_arcs(concatenate_arcs(arcs, reverse_arcs))


def build_matrix(arcs: Arcs, node_count: int) -> csr_array:
    return csr_array((arcs.lengths, (arcs.tails, arcs.heads)), shape=(node_count, node_count))


def append_source_node(matrix: csr_array, heads: IndexArray, lengths: FloatArray) -> csr_array:
    """Return `matrix` with a last node that has arcs to `heads`, so that a search can start within an edge."""
    node_count = matrix.shape[0] + 1
    row_offsets = np.append(matrix.indptr, np.int32(matrix.nnz + len(heads)))
    return csr_array(
        (np.append(matrix.data, lengths), np.append(matrix.indices, heads), row_offsets),
        shape=(node_count, node_count),
    )
