"""What a laundry can offer."""

from enum import StrEnum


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
