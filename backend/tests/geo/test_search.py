import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from lipat.domain.point import Point
from tests.geo.fixture_region import locate_point


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        pytest.param("JLN.BRAGA", "Jalan Braga", id="street prefix"),
        pytest.param("gg KH ishak", "Gang Kiai Haji Ishak", id="alley with a title"),
        pytest.param("jl jend gatot subroto bdg", "Jalan Jenderal Gatot Subroto", id="abbreviated title"),
        pytest.param("jl juanda", "Jalan Ir. H. Djuanda", id="omitted title and modern spelling"),
        pytest.param("jl dago", "Jalan Ir. H. Djuanda", id="alternative name"),
        pytest.param("ITB", "Institut Teknologi Bandung", id="initials"),
        pytest.param("jl gatsu", "Jalan Jenderal Gatot Subroto", id="syllabic acronym"),
        pytest.param("smpn 31", "SMP Negeri 31", id="school abbreviation"),
        pytest.param("batununggal indah 4", "Jalan Batununggal Indah IV", id="Arabic for Roman numeral"),
        pytest.param("batununggal indah V", "Jalan Batununggal Indah 5", id="Roman for Arabic numeral"),
        pytest.param("batununggal indah 5 No. 4", "Jalan Batununggal Indah 5", id="house number"),
        pytest.param("batununggal indah 5 rt04/04", "Jalan Batununggal Indah 5", id="RT and RW"),
        pytest.param(
            "Jl. Merdeka 24, Kec. Coblong, Kota Bandung, Jawa Barat 40117", "Jalan Merdeka", id="full address"
        ),
        pytest.param("Kos Melati Jl. Braga 5", "Jalan Braga", id="unmapped landmark before a street"),
        pytest.param("jl buahbatu", "Jalan Buah Batu", id="joined words"),
        pytest.param("stasiun kiara condong", "Kiaracondong", id="kind and split word"),
        pytest.param("gedng sate", "Gedung Sate", id="missing letter"),
        pytest.param("jl merdkea", "Jalan Merdeka", id="transposed letters"),
        pytest.param("jl nerdeka", "Jalan Merdeka", id="wrong first letter"),
        pytest.param("rs boromeus", "Rumah Sakit Santo Borromeus", id="single for double letter"),
        pytest.param("mesjid aljabar", "Masjid Raya Al-Jabbar", id="variant spelling"),
        pytest.param("paris v", "Paris Van Java", id="incomplete word"),
        pytest.param("kec baleendah", "Baleendah", id="district"),
    ],
)
def test_expected_place_ranks_first(fixture_region, query, expected_name):
    assert fixture_region.search_places(query, None, 5)[0].name == expected_name


@pytest.mark.parametrize(("near", "expected_district"), [(locate_point(0), "Coblong"), (locate_point(12), "Baleendah")])
def test_nearer_of_two_streets_with_one_name_ranks_first(fixture_region, near, expected_district):
    assert fixture_region.search_places("jl siliwangi", near, 5)[0].district == expected_district


def test_trailing_district_outranks_proximity(fixture_region):
    place = fixture_region.search_places("jl siliwangi baleendah", locate_point(0), 5)[0]
    assert (place.name, place.district) == ("Jalan Siliwangi", "Baleendah")


def test_long_street_is_positioned_in_the_trailing_district(fixture_region):
    place = fixture_region.search_places("jl juanda, baleendah", None, 5)[0]
    assert (place.name, place.district) == ("Jalan Ir. H. Djuanda", "Baleendah")


@pytest.mark.parametrize("query", ["", "  ", "%_'", "zzzz", "jl malioboro yogyakarta", "No. 5", "😀"])
def test_unrelated_query_has_no_results(fixture_region, query):
    assert fixture_region.search_places(query, None, 5) == []


@settings(deadline=None)
@given(query=st.text() | st.lists(st.sampled_from(["jl", "no", "rt", "4", ",", "b", "braga", "rsud"])).map(" ".join))
def test_any_text_returns_at_most_the_limit(fixture_region, query):
    assert len(fixture_region.search_places(query, None, 2)) <= 2


def test_suggestions_start_with_a_nearby_landmark(fixture_region):
    assert [place.name for place in fixture_region.suggest_places(locate_point(12), 1)] == ["Baleendah Plaza"]


def test_position_outside_the_region_does_not_bias_suggestions(fixture_region):
    assert fixture_region.suggest_places(Point(-7.05, 107.6), 3) == fixture_region.suggest_places(None, 3)
