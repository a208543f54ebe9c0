"""Spherical distances. A `positions` array has one (lat, lng) row per point, in degrees."""

import math
from collections.abc import Sequence
from itertools import chain

import numpy as np

from lipat.domain.point import Point
from lipat.geo.types import FloatArray

EARTH_RADIUS_METERS = 6_371_008.8
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_METERS)


def measure_great_circle(origin: Point, destination: Point) -> float:
    """Return the great-circle distance in meters."""
    return float(measure_great_circles(np.array(origin), np.array(destination)))


def measure_great_circles(origins: FloatArray, destinations: FloatArray) -> FloatArray:
    """Return the haversine distance in meters between corresponding rows, with broadcasting."""
    haversines = np.sin(np.radians(destinations - origins) / 2) ** 2
    cosines = np.cos(np.radians(origins[..., 0])) * np.cos(np.radians(destinations[..., 0]))
    half_angles: FloatArray = np.arcsin(np.sqrt(np.minimum(haversines[..., 0] + cosines * haversines[..., 1], 1)))
    return 2 * EARTH_RADIUS_METERS * half_angles


def compute_meter_scale(latitude: float) -> FloatArray:
    """Return the factors that project positions near `latitude` onto a plane in meters."""
    return np.array([METERS_PER_DEGREE, METERS_PER_DEGREE * math.cos(math.radians(latitude))])


def stack_points(points: Sequence[Point]) -> FloatArray:
    return np.fromiter(chain.from_iterable(points), np.float64, 2 * len(points)).reshape(-1, 2)
