import shutil

import osmium
import pytest

from lipat.geo.builder import build_region
from lipat.geo.errors import RegionError
from lipat.geo.region import load_region
from tests.geo.fixture_region import FIXTURE_SOURCE, build_fixture_region


def read_files(directory):
    return {path: path.read_bytes() for path in directory.rglob("*") if path.is_file()}


@pytest.mark.parametrize(
    ("file_name", "content", "expected_message"),
    [
        ("city.osm.pbf", "", "not a readable OpenStreetMap extract"),
        ("city.osm.pbf", "<html>Not found</html>", "not a readable OpenStreetMap extract"),
        ("city.osm", '<osm version="0.6"><node', "not a readable OpenStreetMap extract"),
        ("city.csv", "lat,lng", "not a readable OpenStreetMap extract"),
        ("city.osm", '<osm version="0.6"></osm>', "no connected roads"),
    ],
)
def test_invalid_extract_is_rejected_with_its_cause(tmp_path, file_name, content, expected_message):
    (tmp_path / file_name).write_text(content)
    with pytest.raises(RegionError, match=expected_message):
        build_region(tmp_path / file_name, tmp_path / "region")


def test_truncated_extract_is_rejected(tmp_path):
    source = tmp_path / "city.osm.pbf"
    with osmium.SimpleWriter(source) as writer:
        osmium.apply(FIXTURE_SOURCE.with_name("fixture_extract.osm"), writer)
    source.write_bytes(source.read_bytes()[:-20])
    with pytest.raises(RegionError, match="not a readable OpenStreetMap extract"):
        build_region(source, tmp_path / "region")


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("streets = [", "extra.toml is not valid TOML"),
        ('name = "Cimahi"', "redefines `name`"),
        ("stretes = []", "stretes: Extra inputs are not permitted"),
        ('towns = [{ name = "Cimahi", point = [107.5, -6.9] }]', r"\[107.5, -6.9\] is not a valid \[lat, lng\]"),
        ("rivers = [{ points = [[-6.9, 107.6], [-6.9, 107.6]] }]", "at least 2 distinct positions"),
    ],
)
def test_invalid_source_file_is_rejected_with_its_cause(tmp_path, content, expected_message):
    source = shutil.copytree(FIXTURE_SOURCE, tmp_path / "source")
    (source / "extra.toml").write_text(content)
    with pytest.raises(RegionError, match=expected_message):
        build_region(source, tmp_path / "region")


def test_missing_source_is_rejected(tmp_path):
    with pytest.raises(RegionError, match="does not exist"):
        build_region(tmp_path / "city.osm.pbf", tmp_path / "region")


def test_unknown_time_zone_is_rejected(tmp_path):
    with pytest.raises(RegionError, match="'Asia/Bandung' is unknown"):
        build_region(FIXTURE_SOURCE, tmp_path / "region", time_zone="Asia/Bandung")


def test_failed_build_leaves_the_previous_region_unchanged(tmp_path):
    build_fixture_region(tmp_path / "region")
    (tmp_path / "city.osm.pbf").write_text("invalid")
    expected_files = read_files(tmp_path)
    with pytest.raises(RegionError):
        build_region(tmp_path / "city.osm.pbf", tmp_path / "region")
    assert read_files(tmp_path) == expected_files


def test_successful_build_replaces_the_previous_region(tmp_path):
    build_fixture_region(tmp_path / "region")
    build_region(FIXTURE_SOURCE, tmp_path / "region", name="Bandung Raya")
    assert load_region(tmp_path / "region").name == "Bandung Raya"


def test_directory_with_unrelated_files_is_not_replaced(tmp_path):
    (tmp_path / "notes.txt").write_text("unrelated")
    with pytest.raises(RegionError, match="has files but is not a region"):
        build_region(FIXTURE_SOURCE, tmp_path)
    assert read_files(tmp_path) == {tmp_path / "notes.txt": b"unrelated"}
