"""Cuts features into Mapbox vector tiles and writes them as one PMTiles archive."""

import gzip
from collections import defaultdict
from collections.abc import Callable, Iterator
from itertools import product
from pathlib import Path

import mapbox_vector_tile
import numpy as np
import shapely
from pmtiles.tile import Compression, TileType, zxy_to_tileid
from pmtiles.writer import write

from lipat.geo.builder.features import RegionFeatures
from lipat.geo.builder.tile_features import MAX_ZOOM, MIN_ZOOM, TileFeature, list_tile_features
from lipat.geo.types import Bounds, FloatArray

ATTRIBUTION = "© OpenStreetMap contributors"
CENTER_ZOOM = 13

# These values are in tile units; a tile's side is EXTENT units.
EXTENT = 4096
BUFFER = 96
SIMPLIFY_TOLERANCE = 4
# MAX_ZOOM tiles are magnified at the closest display zooms, so they keep more detail.
MAX_ZOOM_SIMPLIFY_TOLERANCE = 1
MIN_POLYGON_AREA = 200


def write_tiles(features: RegionFeatures, path: Path, report_progress: Callable[[str], None]) -> None:
    tile_features = list_tile_features(features)
    with write(path) as writer:
        for zoom in range(MIN_ZOOM, MAX_ZOOM + 1):
            report_progress(f"Writing tiles for zoom {zoom} of {MAX_ZOOM}")
            visible = [feature for feature in tile_features if feature.min_zoom <= zoom]
            for tile_id, tile in _cut_tiles(visible, features.bounds, zoom):
                writer.write_tile(tile_id, gzip.compress(tile, mtime=0))
        writer.finalize(_create_header(features), {"name": features.name, "attribution": ATTRIBUTION})


def _cut_tiles(features: list[TileFeature], bounds: Bounds, zoom: int) -> Iterator[tuple[int, bytes]]:
    geometries = shapely.simplify(
        shapely.transform([feature.geometry for feature in features], lambda points: _project_mercator(points, zoom)),
        MAX_ZOOM_SIMPLIFY_TOLERANCE if zoom == MAX_ZOOM else SIMPLIFY_TOLERANCE,
    )
    geometries[(shapely.get_dimensions(geometries) == 2) & (shapely.area(geometries) < MIN_POLYGON_AREA)] = None
    tree = shapely.STRtree(shapely.make_valid(geometries, method="structure", keep_collapsed=False))
    for tile_id, left, top in _list_tiles(bounds, zoom):
        clip_box = shapely.box(left - BUFFER, top - BUFFER, left + EXTENT + BUFFER, top + EXTENT + BUFFER)
        indices = np.sort(tree.query(clip_box, "intersects"))
        clipped = shapely.set_precision(shapely.intersection(tree.geometries[indices], clip_box), grid_size=1)
        shapely.set_coordinates(clipped, shapely.get_coordinates(clipped) - (left, top))
        parts, owners = shapely.get_parts(clipped, return_index=True)
        # Clipping reduces a geometry that only touches clip_box to a lower dimension.
        is_kept = shapely.get_dimensions(parts) == shapely.get_dimensions(geometries[indices[owners]])
        is_kept &= ~shapely.is_empty(parts)
        yield tile_id, _encode_tile([features[index] for index in indices[owners[is_kept]]], parts[is_kept].tolist())


def _list_tiles(bounds: Bounds, zoom: int) -> list[tuple[int, int, int]]:
    """Return the id and top left corner of each tile in `bounds`, in archive order."""
    corners = _project_mercator(np.array([[bounds.west, bounds.north], [bounds.east, bounds.south]]), zoom)
    (first_column, first_row), (last_column, last_row) = (corners // EXTENT).astype(int).tolist()
    cells = product(range(first_column, last_column + 1), range(first_row, last_row + 1))
    return sorted((zxy_to_tileid(zoom, column, row), column * EXTENT, row * EXTENT) for column, row in cells)


def _encode_tile(features: list[TileFeature], geometries: list[shapely.Geometry]) -> bytes:
    layers = defaultdict(list)
    lines_by_properties = defaultdict(list)
    for feature, geometry in zip(features, geometries, strict=True):
        if isinstance(geometry, shapely.LineString):
            lines_by_properties[feature.layer, feature.properties].append(geometry)
        else:
            layers[feature.layer].append({"geometry": geometry, "properties": dict(feature.properties)})
    for (layer, properties), lines in lines_by_properties.items():
        layers[layer].append({"geometry": shapely.multilinestrings(lines), "properties": dict(properties)})
    tile: bytes = mapbox_vector_tile.encode(
        [{"name": name, "features": layer_features} for name, layer_features in layers.items()],
        default_options={"extents": EXTENT, "y_coord_down": True},
    )
    return tile


def _project_mercator(coordinates: FloatArray, zoom: int) -> FloatArray:
    """Project (lng, lat) rows to Web Mercator tile units, with y increasing southward."""
    lngs, lats = np.radians(coordinates).T
    fractions: FloatArray = np.column_stack([lngs, -np.arcsinh(np.tan(lats))]) / (2 * np.pi) + 0.5
    return fractions * (EXTENT << zoom)


def _create_header(features: RegionFeatures) -> dict[str, object]:
    degrees = {
        "min_lon_e7": features.bounds.west,
        "min_lat_e7": features.bounds.south,
        "max_lon_e7": features.bounds.east,
        "max_lat_e7": features.bounds.north,
        "center_lon_e7": features.center.lng,
        "center_lat_e7": features.center.lat,
    }
    return {
        "tile_type": TileType.MVT,
        "tile_compression": Compression.GZIP,
        "center_zoom": CENTER_ZOOM,
        **{key: round(value * 1e7) for key, value in degrees.items()},
    }
