async def test_a_json_response_is_not_cached(customer):
    assert (await customer.get("/me")).headers["Cache-Control"] == "no-store"


async def test_a_photo_keeps_its_own_cache_policy(customer):
    response = await customer.get(await customer.upload_photo())
    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"
