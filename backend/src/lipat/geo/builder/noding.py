"""Gives simplified streets the shared vertices that the road network needs."""

from collections import defaultdict
from dataclasses import replace

import shapely

from lipat.geo.builder.features import Road
from lipat.geo.distance import METERS_PER_DEGREE

JOIN_DISTANCE_DEGREES = 60 / METERS_PER_DEGREE


def connect_roads(roads: list[Road]) -> list[Road]:
    """Join routable roads where they cross, and where one ends within JOIN_DISTANCE_DEGREES of another."""
    routable_roads = [road for road in roads if road.is_routable]
    lines = [road.line for road in routable_roads]
    tree = shapely.STRtree(lines)
    junctions: defaultdict[int, list[shapely.Point]] = defaultdict(list)
    connectors = []
    for index, road in enumerate(routable_roads):
        for other_index in tree.query(road.line, "intersects").tolist():
            if other_index > index:
                crossings = _list_vertices(road.line.intersection(lines[other_index]))
                junctions[index] += crossings
                junctions[other_index] += crossings
        for end in _list_vertices(road.line.boundary):
            for other_index in tree.query(end, "dwithin", JOIN_DISTANCE_DEGREES).tolist():
                if other_index != index:
                    connector = shapely.shortest_line(end, lines[other_index])
                    junctions[other_index].append(_list_vertices(connector)[1])
                    connectors.append(replace(road, line=connector, is_one_way=False))
    return [
        *(
            replace(road, line=_insert_vertices(road.line, junctions[index]))
            for index, road in enumerate(routable_roads)
        ),
        *(connector for connector in connectors if connector.line.length > 0),
        *(road for road in roads if not road.is_routable),
    ]


def _list_vertices(geometry: shapely.Geometry) -> list[shapely.Point]:
    return [shapely.Point(coordinates) for coordinates in shapely.get_coordinates(geometry)]


def _insert_vertices(line: shapely.LineString, vertices: list[shapely.Point]) -> shapely.LineString:
    first, *interior, last = _list_vertices(line)
    return shapely.LineString([first, *sorted(interior + vertices, key=line.project), last])
