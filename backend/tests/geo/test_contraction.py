from itertools import product

import numpy as np
import pytest
import shapely
from scipy.sparse.csgraph import dijkstra

from lipat.domain.point import Point
from lipat.geo.builder.contraction import contract_network
from lipat.geo.builder.features import Road
from lipat.geo.builder.network import build_matrix, build_network
from lipat.geo.distance import measure_great_circles, stack_points
from lipat.geo.routing.arcs import Arcs, add_reverse_arcs
from lipat.geo.routing.router import Router
from lipat.geo.types import Bounds

GRID_SIZE = 30
SAMPLE = slice(None, None, 40)


def build_random_grid(seed):
    """Return a street grid with irregular blocks, on which about a third of the streets are one-way."""
    generator = np.random.default_rng(seed)
    corners = (np.indices((GRID_SIZE, GRID_SIZE)).T + generator.random((GRID_SIZE, GRID_SIZE, 2)) / 2) / 1000
    roads = [
        Road(
            (),
            "minor",
            shapely.LineString(generator.permutation([corners[row, column], neighbor])),
            True,
            generator.random() < 0.3,
        )
        for row, column in product(range(GRID_SIZE - 1), repeat=2)
        for neighbor in (corners[row + 1, column], corners[row, column + 1])
    ]
    network, _ = build_network(roads)
    return network


@pytest.fixture(scope="module", params=range(3))
def network(request):
    return build_random_grid(seed=request.param)


@pytest.fixture(scope="module")
def router(network):
    return Router(network, contract_network(network), Bounds(south=0, west=0, north=1, east=1))


@pytest.fixture
def junctions(network):
    return [Point(*position) for position in network.vertex_positions[network.first_vertices[:-1]]]


@pytest.fixture
def expected_meters(network):
    """The distance from the first of `junctions` to each, by plain Dijkstra."""
    arcs = add_reverse_arcs(Arcs(network.start_nodes, network.end_nodes, network.lengths), network.is_two_way)
    distances = dijkstra(build_matrix(arcs, network.count_nodes()), indices=network.start_nodes[0])
    return distances[network.start_nodes].round()


@pytest.mark.parametrize("limit_meters", [2_000, 50_000])
def test_contracted_distances_equal_plain_dijkstra(router, junctions, expected_meters, limit_meters):
    distances = router.measure_distances(junctions[0], router.prepare_destinations(junctions), limit_meters)
    assert distances.tolist() == np.where(expected_meters <= limit_meters, expected_meters, np.inf).tolist()


def test_single_distances_equal_plain_dijkstra(router, junctions, expected_meters):
    distances = [router.measure_distance(junctions[0], junction) for junction in junctions[SAMPLE]]
    assert distances == expected_meters[SAMPLE].tolist()


def test_polyline_lengths_equal_plain_dijkstra(router, junctions, expected_meters):
    polylines = [stack_points(router.find_route(junctions[0], junction).polyline) for junction in junctions[SAMPLE]]
    lengths = [measure_great_circles(positions[:-1], positions[1:]).sum() for positions in polylines]
    assert lengths == pytest.approx(expected_meters[SAMPLE], abs=2)
