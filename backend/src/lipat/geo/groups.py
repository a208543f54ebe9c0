import numpy as np
from numpy.typing import NDArray

from lipat.geo.types import IndexArray


class Groups:
    """The indices of `keys`, grouped by key. Key k has indices[offsets[k] : offsets[k + 1]]."""

    def __init__(self, keys: IndexArray, key_count: int) -> None:
        self.indices = keys.argsort(kind="stable").astype(np.int32)
        self.offsets = np.append(0, np.bincount(keys, minlength=key_count)).cumsum(dtype=np.int32)

    def get_indices(self, first_key: int, last_key: int) -> IndexArray:
        return self.indices[self.offsets[first_key] : self.offsets[last_key + 1]]


def concatenate_ranges(starts: NDArray[np.integer], counts: NDArray[np.integer]) -> NDArray[np.intp]:
    """Return `counts[i]` consecutive indices from each `starts[i]`."""
    shifts = np.repeat(starts - (counts.cumsum() - counts), counts)
    indices: NDArray[np.intp] = np.arange(len(shifts)) + shifts
    return indices
