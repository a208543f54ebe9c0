from typing import NamedTuple


class Point(NamedTuple):
    """A WGS 84 position in degrees."""

    lat: float
    lng: float
