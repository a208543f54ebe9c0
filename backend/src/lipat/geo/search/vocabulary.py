import tomllib
from importlib.resources import files

from pydantic import BaseModel

from lipat.domain.place_kind import PlaceKind


class Vocabulary(BaseModel):
    optional_words: list[str]
    category_words: list[str]
    kind_words: dict[PlaceKind, list[str]]
    synonyms: dict[str, list[str]]
    spellings: dict[str, str]


VOCABULARY = Vocabulary(**tomllib.loads((files("lipat.geo.search") / "vocabulary.toml").read_text("utf-8")))
