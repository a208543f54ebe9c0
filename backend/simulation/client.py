"""One user's HTTP client. Like the app, it repeats a failed request with the same idempotency key."""

import asyncio
from collections import Counter
from collections.abc import Callable, Container
from http import HTTPStatus
from io import BytesIO
from random import Random
from typing import Any, NamedTuple
from uuid import uuid4

import aiohttp
from PIL import Image

Json = dict[str, Any]

RETRY_DELAY_SECONDS = 0.3
RETRY_TIMEOUT_SECONDS = 180
LOST_RESPONSE_PROBABILITY = 0.04


class Reply(NamedTuple):
    response: aiohttp.ClientResponse
    body: Json
    is_repeated: bool

    def read_json(self, accepted_errors: Container[str] = ()) -> Json:
        response = self.response
        if not response.ok and self.body["code"] not in accepted_errors:
            raise RuntimeError(f"{response.method} {response.url.path} returned {response.status}: {self.body}")
        return self.body


class ApiClient:
    def __init__(
        self, http: aiohttp.ClientSession, random: Random, statistics: Counter[str], on_reply: Callable[[], None]
    ) -> None:
        self.token: str | None = None
        self._http = http
        self._random = random
        self._statistics = statistics
        self._on_reply = on_reply

    async def get_json(self, path: str) -> Json:
        return await self.send_json("GET", path)

    async def post_json(self, path: str, body: Json | None = None, accepted_errors: Container[str] = ()) -> Json:
        return (await self._send_request("POST", path, body)).read_json(accepted_errors)

    async def send_json(self, method: str, path: str, body: Json | None = None) -> Json:
        return (await self._send_request(method, path, body)).read_json()

    async def post_action(self, path: str, body: Json | None = None) -> None:
        """Post a state transition, which answers 409 to a repetition when an earlier attempt has committed."""
        reply = await self._send_request("POST", path, body)
        if not (reply.is_repeated and reply.response.status == HTTPStatus.CONFLICT):
            reply.read_json()

    async def upload_photo(self) -> str:
        photo = BytesIO()
        Image.new("RGB", (40, 30)).save(photo, "JPEG")
        reply = await self._send_request("POST", "/uploads", photo=photo.getvalue())
        return str(reply.read_json()["url"])

    async def _send_request(
        self, method: str, path: str, body: Json | None = None, photo: bytes | None = None
    ) -> Reply:
        headers = {"Idempotency-Key": str(uuid4())} | ({"Authorization": f"Bearer {self.token}"} if self.token else {})
        is_repeated = False
        async with asyncio.timeout(RETRY_TIMEOUT_SECONDS):
            while True:
                self._statistics["requests"] += 1
                form = {"file": BytesIO(photo)} if photo else None
                try:
                    async with self._http.request(method, path, json=body, data=form, headers=headers) as response:
                        reply = Reply(response, await response.json(), is_repeated)
                except (aiohttp.ClientConnectionError, aiohttp.ClientPayloadError, TimeoutError):
                    self._statistics["retries after a connection error or a timeout"] += 1
                else:
                    if response.status == HTTPStatus.SERVICE_UNAVAILABLE:
                        self._statistics["retries after a 503"] += 1
                    elif response.ok and self._random.random() < LOST_RESPONSE_PROBABILITY:
                        self._statistics["retries after a discarded response"] += 1
                    else:
                        self._on_reply()
                        return reply
                is_repeated = True
                await asyncio.sleep(RETRY_DELAY_SECONDS)
