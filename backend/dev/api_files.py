"""The files from which the app's API client, its input limits and its fake are generated."""

import json

from dev.environment import REPOSITORY_ROOT
from lipat.app import build_openapi_document
from lipat.domain.accounts import CODE_LENGTH, MIN_PASSWORD_LENGTH
from lipat.domain.complaints import MAX_COMPLAINT_PHOTOS
from lipat.domain.orders.codes import DELIVERY_CODE_LENGTH
from lipat.domain.orders.transitions import TRANSITIONS
from lipat.geo.search.query import MAX_QUERY_LENGTH
from lipat.schemas.fields import MAX_LONG_TEXT_LENGTH, MAX_MEDIUM_TEXT_LENGTH

INPUT_LIMITS = {
    "maxMediumTextLength": MAX_MEDIUM_TEXT_LENGTH,
    "maxLongTextLength": MAX_LONG_TEXT_LENGTH,
    "maxPlaceQueryLength": MAX_QUERY_LENGTH,
    "minPasswordLength": MIN_PASSWORD_LENGTH,
    "oneTimeCodeLength": CODE_LENGTH,
    "deliveryCodeLength": DELIVERY_CODE_LENGTH,
    "maxComplaintPhotoCount": MAX_COMPLAINT_PHOTOS,
}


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
    _write_json("mobile/src/constants/limits.generated.json", INPUT_LIMITS)
    _write_json("mobile/test/transitions.generated.json", transition_table)


def _write_json(relative_path: str, document: object) -> None:
    text = json.dumps(document, indent=2, ensure_ascii=False)
    (REPOSITORY_ROOT / relative_path).write_text(f"{text}\n", encoding="utf-8")
