from uuid import uuid4

import pytest


@pytest.mark.parametrize(
    ("path", "field", "max_length"),
    [
        ("/auth/signup", "name", 100),
        ("/orders", "notes", 500),
        ("/orders/{id}/review", "comment", 2_000),
        ("/complaints", "description", 2_000),
    ],
)
async def test_text_past_its_limit_is_refused_with_the_limit(customer, path, field, max_length):
    response = await customer.post(path.format(id=uuid4()), json={field: "x" * (max_length + 1)})
    assert response.json()["fields"][field] == f"Use at most {max_length:,} characters."
