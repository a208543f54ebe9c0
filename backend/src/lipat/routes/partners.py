from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lipat.routes.dependencies import PageQuery, SignedInUser, Uow
from lipat.schemas.base import Page
from lipat.schemas.events import Resource
from lipat.schemas.opening_hours import SlotResponse
from lipat.schemas.partners import (
    OfferListRequest,
    OfferResponse,
    PartnerListRequest,
    PartnerRequest,
    PartnerResponse,
    PartnerSummary,
    ReviewResponse,
)
from lipat.services.partners import discovery, offers, profiles

router = APIRouter(tags=[Resource.PARTNERS])


@router.get("/partners")
async def list_partners(
    uow: Uow, _user: SignedInUser, request: Annotated[PartnerListRequest, Query()]
) -> Page[PartnerSummary]:
    return await discovery.list_partners(uow, request)


@router.get("/offers")
async def list_offers(
    uow: Uow, _user: SignedInUser, request: Annotated[OfferListRequest, Query()]
) -> Page[OfferResponse]:
    return await offers.list_offers(uow, request)


@router.get("/partners/{id}")
async def get_partner(
    uow: Uow, _user: SignedInUser, id: UUID, request: Annotated[PartnerRequest, Query()]
) -> PartnerResponse:
    return await profiles.get_partner(uow, id, request)


@router.get("/partners/{id}/reviews")
async def list_partner_reviews(uow: Uow, _user: SignedInUser, id: UUID, request: PageQuery) -> Page[ReviewResponse]:
    return await profiles.list_reviews(uow, id, request)


@router.get("/partners/{id}/slots")
async def list_partner_slots(uow: Uow, _user: SignedInUser, id: UUID) -> Page[SlotResponse]:
    return await profiles.list_slots(uow, id)
