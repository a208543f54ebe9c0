import pytest

from lipat.geo.builder.motorcycle_profile import is_routable, read_direction


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"highway": "primary_link"}, True),
        ({"highway": "motorway"}, False),
        ({"highway": "trunk", "toll": "yes"}, False),
        ({"highway": "path"}, False),
        ({"highway": "path", "motorcycle": "yes"}, True),
        ({"highway": "footway", "motorcycle": "yes"}, False),
        ({"highway": "residential", "access": "private"}, False),
        ({"highway": "residential", "access": "no", "motorcycle": "yes"}, True),
        ({"highway": "residential", "access": "yes", "motor_vehicle": "no"}, False),
    ],
)
def test_highway_class_and_most_specific_access_tag_decide_routability(tags, expected):
    assert is_routable(tags) is expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({}, "both"),
        ({"oneway": "yes"}, "forward"),
        ({"oneway": "-1"}, "backward"),
        ({"oneway": "yes", "oneway:motorcycle": "no"}, "both"),
        ({"junction": "roundabout"}, "forward"),
        ({"junction": "roundabout", "oneway": "no"}, "both"),
    ],
)
def test_most_specific_one_way_tag_decides_direction(tags, expected):
    assert read_direction(tags) == expected
