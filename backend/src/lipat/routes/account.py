from fastapi import APIRouter

from lipat.routes.dependencies import SignedInUser
from lipat.schemas.events import Resource
from lipat.schemas.users import UserResponse

router = APIRouter(tags=[Resource.ACCOUNT])


@router.get("/me")
async def get_me(user: SignedInUser) -> UserResponse:
    return UserResponse.model_validate(user)
