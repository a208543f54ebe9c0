from typing import Annotated

from fastapi import APIRouter, Query

from lipat.domain.point import Point
from lipat.routes.dependencies import SignedInUser, Uow
from lipat.schemas.events import Resource
from lipat.schemas.fields import LatitudeParameter, LongitudeParameter
from lipat.schemas.places import PlaceListResponse, PlaceResponse, PlaceSearchRequest, RouteRequest, RouteResponse
from lipat.services import places

router = APIRouter(tags=[Resource.PLACES])


@router.get("/places")
async def search_places(
    uow: Uow, user: SignedInUser, request: Annotated[PlaceSearchRequest, Query()]
) -> PlaceListResponse:
    return places.search_places(uow.region, request)


@router.get("/places/nearest")
async def find_nearest_place(
    uow: Uow, user: SignedInUser, lat: LatitudeParameter, lng: LongitudeParameter
) -> PlaceResponse:
    return places.find_nearest_place(uow.region, Point(lat, lng))


@router.get("/routes")
async def find_route(uow: Uow, user: SignedInUser, request: Annotated[RouteRequest, Query()]) -> RouteResponse:
    return places.find_route(uow.region, request)
