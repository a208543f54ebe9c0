from itertools import product

import numpy as np
import pytest
import shapely
from scipy.sparse.csgraph import dijkstra

from lipat.domain.point import Point
from lipat.geo.builder.contraction import contract_network
from lipat.geo.builder.features import Road
from lipat.geo.builder.network import build_network
from lipat.geo.routing.arcs import Arcs, add_reverse_arcs, build_matrix
from lipat.geo.routing.router import Router
from lipat.geo.types import Bounds

GRID_SIZE = 30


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


@pytest.mark.parametrize("seed", range(3))
def test_contracted_distances_equal_plain_dijkstra(seed):
    network = build_random_grid(seed)
    junctions = [Point(*position) for position in network.vertex_positions[network.first_vertices[:-1]]]
    arcs = add_reverse_arcs(Arcs(network.start_nodes, network.end_nodes, network.lengths), network.is_two_way)
    expected = dijkstra(build_matrix(arcs, network.count_nodes()), indices=network.start_nodes[0])

    router = Router(network, contract_network(network), Bounds(south=0, west=0, north=1, east=1))

    assert router.measure_distances(junctions[0], junctions, 50_000) == expected[network.start_nodes].round().tolist()
