from pathlib import Path

import pytest
from dotenv import dotenv_values

from lipat.config import Settings

REPOSITORY_ROOT = Path(__file__).parents[2]


@pytest.mark.parametrize(("path", "template"), [(".env.example", "# {}="), ("docs/configuration.md", "| `{}` ")])
def test_every_setting_is_documented(path, template):
    text = (REPOSITORY_ROOT / path).read_text(encoding="utf-8")
    assert [name for name in Settings.model_fields if template.format(name.upper()) not in text] == []


def test_a_copy_of_the_example_sets_nothing():
    assert dotenv_values(REPOSITORY_ROOT / ".env.example") == {}
