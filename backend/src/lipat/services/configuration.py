from datetime import timedelta

from lipat.domain import pricing
from lipat.domain.orders.jobs import MAX_JOBS_PER_HOUR
from lipat.schemas.system import ConfigResponse, Coordinates, PricingConfig, RegionBounds, RegionConfig
from lipat.services.unit_of_work import UnitOfWork

PRICING_CONFIG = PricingConfig(
    min_weight_kg=pricing.MIN_WEIGHT_TENTHS / 10,
    max_weight_kg=pricing.MAX_WEIGHT_TENTHS / 10,
    min_billable_kg=pricing.MIN_BILLABLE_WEIGHT_TENTHS / 10,
    max_item_count=pricing.MAX_ITEM_COUNT,
    base_delivery_fee=pricing.BASE_DELIVERY_FEE,
    delivery_fee_per_km=pricing.DELIVERY_FEE_PER_KM,
    included_distance_km=pricing.INCLUDED_DISTANCE_TENTHS / 10,
    max_distance_km=pricing.MAX_DISTANCE_TENTHS / 10,
    insurance_percent=pricing.INSURANCE_PERCENT,
    min_insurance_fee=pricing.MIN_INSURANCE_FEE,
    approval_threshold_percent=pricing.APPROVAL_THRESHOLD_PERCENT,
)


def get_config(uow: UnitOfWork) -> ConfigResponse:
    utc_offset = uow.local_now.utcoffset() or timedelta()
    return ConfigResponse(
        region=RegionConfig(
            name=uow.region.name,
            utc_offset_minutes=utc_offset // timedelta(minutes=1),
            center=Coordinates.from_attributes(uow.region.center),
            bounds=RegionBounds.from_attributes(uow.region.bounds),
        ),
        pricing=PRICING_CONFIG,
        has_payment_gateway=uow.gateways.payment is not None,
        max_jobs_per_hour=MAX_JOBS_PER_HOUR,
        support_email=uow.settings.support_email,
        support_phone=uow.settings.support_phone,
        privacy_policy_url=uow.settings.privacy_policy_url,
        terms_url=uow.settings.terms_url,
    )
