from io import BytesIO

from httpx import ASGITransport, AsyncClient
from PIL import Image

from lipat.services.uploads.photos import store_photo


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, f"{response.request.url.path} returned {response.status_code}: {response.text}"
    return response.json()


def read_error(response):
    """Return the status and the error code of a response."""
    return response.status_code, response.json().get("code")


def create_image(size=(40, 30), image_format="JPEG", **options):
    output = BytesIO()
    Image.new("RGB", size, "gray").save(output, image_format, **options)
    return output.getvalue()


class ApiClient(AsyncClient):
    """Calls the app in process, as `user` when `token` is given."""

    def __init__(self, app, user=None, token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        super().__init__(transport=ASGITransport(app), base_url="http://test", headers=headers)
        self.user = user
        self.token = token
        self._runtime = app.state.runtime

    async def get_json(self, path, **parameters):
        return read_json(await self.get(path, params=parameters or None))

    async def post_json(self, path, body=None):
        return read_json(await self.post(path, json=body))

    async def list_items(self, path, **parameters):
        return (await self.get_json(path, **parameters))["items"]

    async def upload_photo(self):
        """Return the URL of a new photo. This skips the route, whose converter takes a process for each photo."""
        async with self._runtime.begin_work() as uow:
            return (await store_photo(uow, self.user, create_image())).url
