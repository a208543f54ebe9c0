import gzip

import mapbox_vector_tile
from pmtiles.reader import MemorySource, Reader


def read_tile(region, zoom, column, row):
    tile = Reader(MemorySource(region.tiles_path.read_bytes())).get(zoom, column, row)
    return mapbox_vector_tile.decode(gzip.decompress(tile), default_options={"y_coord_down": True})


def list_kinds(layer):
    return {feature["properties"]["kind"] for feature in layer["features"]}


def test_archive_credits_openstreetmap(fixture_region):
    metadata = Reader(MemorySource(fixture_region.tiles_path.read_bytes())).metadata()
    assert metadata == {"name": "Bandung", "attribution": "© OpenStreetMap contributors"}


def test_overview_tile_has_every_layer_but_landmarks(fixture_region):
    assert set(read_tile(fixture_region, 9, 409, 265)) == {"areas", "places", "railways", "roads", "waterways"}


def test_overview_tile_omits_small_roads(fixture_region):
    assert list_kinds(read_tile(fixture_region, 9, 409, 265)["roads"]) == {"primary", "secondary"}


def test_landmark_is_at_its_web_mercator_position(fixture_region):
    features = read_tile(fixture_region, 14, 13089, 8506)["landmarks"]["features"]
    coordinates = {feature["properties"]["name"]: feature["geometry"]["coordinates"] for feature in features}
    assert coordinates["Gedung Sate"] == [1473, 3605]
