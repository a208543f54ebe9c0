from fastapi import APIRouter

from lipat.schemas.events import Resource

router = APIRouter(tags=[Resource.QUEUE])
