from lipat.schemas.base import Schema


class UploadResponse(Schema):
    url: str
