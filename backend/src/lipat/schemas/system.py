from typing import Literal

from pydantic import HttpUrl

from lipat.schemas.base import Schema


class HealthResponse(Schema):
    status: Literal["ok"]


class Coordinates(Schema):
    lat: float
    lng: float


class RegionBounds(Schema):
    south: float
    west: float
    north: float
    east: float


class RegionConfig(Schema):
    name: str
    utc_offset_minutes: int
    center: Coordinates
    bounds: RegionBounds


class PricingConfig(Schema):
    """The constants that the app names when it explains a price or bounds a stepper."""

    min_weight_kg: float
    max_weight_kg: float
    min_billable_kg: float
    max_item_count: int
    base_delivery_fee: int
    delivery_fee_per_km: int
    included_distance_km: float
    max_distance_km: float
    insurance_percent: int
    min_insurance_fee: int
    approval_threshold_percent: int


class ConfigResponse(Schema):
    region: RegionConfig
    pricing: PricingConfig
    has_payment_gateway: bool
    max_jobs_per_hour: int
    support_email: str | None
    support_phone: str | None
    privacy_policy_url: HttpUrl | None
    terms_url: HttpUrl | None
