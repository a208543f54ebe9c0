from collections.abc import Sequence

from lipat.domain.point import Point
from lipat.geo.storage import PlaceRecord
from lipat.geo.types import Place


class PlaceSearch:
    def __init__(self, records: Sequence[PlaceRecord]) -> None:
        self._places = [record.place for record in records]

    def search_places(self, query: str, near: Point, limit: int) -> list[Place]:
        return [place for place in self._places if query.lower() in place.name.lower()][:limit]

    def suggest_places(self, near: Point, limit: int) -> list[Place]:
        return self._places[:limit]
