"""What a laundry can offer."""

from enum import StrEnum

MIN_UNIT_PRICE = 1_000
MAX_UNIT_PRICE = 1_000_000
MAX_TURNAROUND_HOURS = 14 * 24


class ServiceKind(StrEnum):
    WASH_FOLD = "wash_fold"
    WASH_IRON = "wash_iron"
    IRON_ONLY = "iron_only"
    DRY_CLEAN = "dry_clean"
    BEDDING = "bedding"
    SHOES = "shoes"


class ServiceUnit(StrEnum):
    KG = "kg"
    ITEM = "item"
