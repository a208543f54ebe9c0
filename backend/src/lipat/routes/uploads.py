from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from lipat.routes.dependencies import SignedInUser, Uow
from lipat.schemas.events import Resource
from lipat.schemas.uploads import UploadResponse
from lipat.services.uploads import access, photos

router = APIRouter(tags=[Resource.UPLOADS])

PHOTO_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}


@router.post("/uploads", status_code=HTTPStatus.CREATED)
async def upload_photo(uow: Uow, user: SignedInUser, file: UploadFile) -> UploadResponse:
    return UploadResponse.from_attributes(await photos.upload_photo(uow, user, file.file))


@router.get("/uploads/{id}", responses={HTTPStatus.OK: {"content": {"image/jpeg": {}}}})
async def get_photo(uow: Uow, user: SignedInUser, id: UUID) -> FileResponse:
    return FileResponse(await access.get_photo_path(uow, user, id), media_type="image/jpeg", headers=PHOTO_HEADERS)
