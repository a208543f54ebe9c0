from tests.support.client import read_json


async def post_complaint(client, order, headers=None, path="/complaints", **fields):
    body = {"orderId": order["id"], "category": "late", "description": "It came a day late"} | fields
    return await client.post(path, json=body, headers=headers)


async def post_claim(customer, order, **fields):
    """Post a damage claim with one photo."""
    defaults = {"isClaim": True, "category": "damage", "photoUrls": [await customer.upload_photo()]}
    return await post_complaint(customer, order, **defaults | fields)


async def post_problem_report(client, order, **fields):
    return await post_complaint(client, order, path="/problem-reports", **fields)


async def post_decision(operator, case, decision, **body):
    return await operator.post(f"/operator/cases/{case['id']}/{decision}", json=body)


async def create_complaint(customer, order, **fields):
    return read_json(await post_complaint(customer, order, **fields))


async def create_claim(customer, order, **fields):
    return read_json(await post_claim(customer, order, **fields))
