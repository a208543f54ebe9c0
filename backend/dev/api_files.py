"""The files from which the app's API client and its fake are generated."""

import json

from dev.environment import REPOSITORY_ROOT
from lipat.app import build_openapi_document
from lipat.domain.orders.transitions import TRANSITIONS


def write_api_files() -> None:
    transition_table = [
        {
            "party": item.party,
            "action": item.action,
            "source": source,
            "target": item.target or source,
            "isGuarded": item.guard is not None,
        }
        for item in TRANSITIONS
        for source in item.sources
    ]
    _write_json("backend/openapi.json", build_openapi_document())
    _write_json("mobile/test/transitions.generated.json", transition_table)


def _write_json(relative_path: str, document: object) -> None:
    text = json.dumps(document, indent=2, ensure_ascii=False)
    (REPOSITORY_ROOT / relative_path).write_text(f"{text}\n", encoding="utf-8")
