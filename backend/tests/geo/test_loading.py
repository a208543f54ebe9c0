import pytest

from lipat.geo import storage
from lipat.geo.errors import RegionError
from lipat.geo.region import load_region
from tests.geo.fixture_region import build_fixture_region


def test_missing_region_names_the_build_command(tmp_path):
    with pytest.raises(RegionError, match=r"No region exists in .* Build it with `lipat build-region`"):
        load_region(tmp_path)


def test_other_format_version_is_rejected(tmp_path):
    (tmp_path / storage.MANIFEST_FILE).write_text('{"format_version": 0}')
    with pytest.raises(RegionError, match="has format version 0"):
        load_region(tmp_path)


@pytest.mark.parametrize("file_name", [storage.MANIFEST_FILE, storage.NETWORK_FILE, storage.PLACES_FILE])
def test_truncated_file_is_reported(tmp_path, file_name):
    build_fixture_region(tmp_path / "region")
    path = tmp_path / "region" / file_name
    path.write_bytes(path.read_bytes()[:50])
    with pytest.raises(RegionError, match="is unreadable"):
        load_region(tmp_path / "region")
