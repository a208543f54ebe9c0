import pytest

from tests.geo.fixture_region import build_fixture_region


@pytest.fixture(scope="session")
def fixture_region(tmp_path_factory):
    return build_fixture_region(tmp_path_factory.mktemp("geo") / "region")
