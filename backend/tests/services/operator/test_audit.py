import pytest

from tests.support.client import read_json
from tests.support.complaints import create_complaint, post_decision
from tests.support.wallets import post_topup, post_withdrawal

AUDITED_ROUTES = [
    ("/operator/topups/{id}/approve", "topup", "topup_approved"),
    ("/operator/topups/{id}/reject", "topup", "topup_rejected"),
    ("/operator/topups/{id}/credit-late", "expired_topup", "late_topup_credited"),
    ("/operator/withdrawals/{id}/approve", "withdrawal", "withdrawal_approved"),
    ("/operator/withdrawals/{id}/reject", "withdrawal", "withdrawal_rejected"),
    ("/operator/applications/{id}/approve", "applicant", "application_approved"),
    ("/operator/applications/{id}/reject", "applicant", "application_rejected"),
    ("/operator/cases/{id}/open", "complaint", "case_opened"),
    ("/operator/cases/{id}/approve", "complaint", "case_approved"),
    ("/operator/cases/{id}/reject", "complaint", "case_rejected"),
    ("/operator/people/{id}/suspend", "customer", "user_suspended"),
    ("/operator/people/{id}/reinstate", "suspended_customer", "user_reinstated"),
    ("/operator/people/{id}/reset-code", "customer", "reset_code_issued"),
    ("/operator/orders/{id}/refund", "paid_order", "order_refunded"),
    ("/operator/orders/{id}/hide-review", "reviewed_order", "review_hidden"),
    ("/orders/{id}/assign-courier", "accepted_order", "courier_assigned"),
    ("/orders/{id}/cancel", "accepted_order", "order_cancelled"),
    ("/orders/{id}/close", "paid_order", "order_closed"),
]


@pytest.fixture
def create_subject(factory, clock, anonymous, customer, orders):
    """Create what a route acts on, and return its id."""

    async def create_by_name(name):
        match name:
            case "topup" | "expired_topup":
                topup = read_json(await post_topup(customer))
                clock.advance_time(hours=25 if name == "expired_topup" else 0)
                return topup["id"]
            case "withdrawal":
                return read_json(await post_withdrawal(customer, 5_000))["id"]
            case "applicant":
                body = {"role": "courier", "name": "Asep", "identifier": "081234567890", "password": "a long password"}
                return (await anonymous.post_json("/auth/signup", body))["user"]["id"]
            case "complaint":
                return (await create_complaint(customer, await orders.create_order("paid")))["id"]
            case "customer":
                return customer.user.id
            case "suspended_customer":
                return (await factory.create_customer(status="suspended")).user.id
            case "accepted_order" | "paid_order":
                return (await orders.create_order(name.removesuffix("_order")))["id"]
            case "reviewed_order":
                order = await orders.create_order("delivered")
                return (await customer.post_json(f"/orders/{order['id']}/review", {"stars": 1}))["id"]

    return create_by_name


def test_every_operator_write_route_has_an_audit_test(app):
    paths = app.openapi()["paths"]
    write_paths = {path for path, methods in paths.items() if path.startswith("/operator/") and set(methods) != {"get"}}
    assert write_paths == {path for path, _, _ in AUDITED_ROUTES if path.startswith("/operator/")}


@pytest.mark.parametrize(("path", "subject", "expected_action"), AUDITED_ROUTES)
async def test_a_write_leaves_one_audit_entry(operator, courier, create_subject, path, subject, expected_action):
    body = {
        "note": "Checked",
        "reason": "Checked",
        "amount": 1_000,
        "closeReason": "lost",
        "courierId": str(courier.user.id),
    }
    await operator.post_json(path.format(id=await create_subject(subject)), body)
    entries = await operator.list_items("/operator/audit-log")
    assert [(entry["action"], entry["operatorName"]) for entry in entries] == [(expected_action, "Maya")]


async def test_an_entry_names_the_user_the_order_and_the_amount(customer, operator, order):
    complaint = await create_complaint(customer, order)
    await post_decision(operator, complaint, "open")
    await post_decision(operator, complaint, "approve", amount=5_000)
    [entry] = await operator.list_items("/operator/audit-log", action="case_approved")
    assert (entry["userName"], entry["orderCode"], entry["amount"]) == ("Customer", order["code"], 5_000)
