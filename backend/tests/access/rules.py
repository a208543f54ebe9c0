"""Who may call each operation of the API. `{name}` is the id or the value of a record of the `records` fixture."""

from typing import NamedTuple

from tests.geo.fixture_region import locate_point
from tests.support.accounts import EMAIL, PASSWORD, PHONE
from tests.support.wallets import BANK_ACCOUNT

CUSTOMER, PARTNER, COURIER, OPERATOR = ("customer",), ("partner",), ("courier",), ("operator",)
PARTIES = CUSTOMER + PARTNER + COURIER
ANY_ROLE = PARTIES + OPERATOR

ACTIVE = ("active",)
NOT_SUSPENDED = ("active", "pending")
ANY_STATUS = ("active", "pending", "suspended")


class Rule(NamedTuple):
    roles: tuple[str, ...]
    """Any other role gets 403."""
    statuses: tuple[str, ...]
    """Any other account status gets 403."""
    owners: tuple[str, ...] = ()
    """If set, the record is private to the order's users of these roles, and any other user gets 404."""
    data: object = None
    """A valid query, body or socket payload."""


POSITION = locate_point(1)._asdict()
ROUTE = {f"{end}{axis.title()}": degrees for end in ("origin", "destination") for axis, degrees in POSITION.items()}
ADDRESS = {"label": "Office", "text": "Jl. Braga No. 5", **POSITION}
SERVICE = {"kind": "shoes", "unit": "item", "unitPrice": 35_000, "turnaroundHours": 72}
BOOKING = {"serviceId": "{service}", "addressId": "{address}", "slotStart": "{slot_start}", "estimatedKg": 4}
WEIGHT = {"weightKg": 4.2, "scalePhotoUrl": "{scale_photo_url}"}
PROOF = {"deliveryCode": "{delivery_code}"}
TOPUP = {"amount": 50_000, "method": "external"}
RECEIPT = {"photoUrl": "/uploads/{upload}"}
CASE = {"orderId": "{order}", "category": "late", "description": "A day late"}
NOTE = {"note": "Checked"}
REASON = {"reason": "Flat tire"}
PERIOD = {"startDate": "2080-01-01", "endDate": "2080-01-01"}

PUBLIC_OPERATIONS = {
    "GET /health": None,
    "GET /ready": None,
    "GET /config": None,
    "POST /auth/signup": {"role": "customer", "name": "Rina", "identifier": PHONE, "password": PASSWORD},
    "POST /auth/login": {"identifier": PHONE, "password": PASSWORD},
    "POST /auth/code": {"identifier": PHONE},
    "POST /auth/reset-password": {"identifier": EMAIL, "oneTimeCode": "123456", "newPassword": PASSWORD},
}
"""The operations that need no token, each with a valid body."""

ACCOUNT_RULES = {
    "GET /me": Rule(ANY_ROLE, ANY_STATUS),
    "PATCH /me": Rule(ANY_ROLE, ANY_STATUS, data={"name": "Rina"}),
    "PUT /me/email": Rule(ANY_ROLE, ANY_STATUS, data={"email": EMAIL, "oneTimeCode": "123456"}),
    "PUT /me/password": Rule(ANY_ROLE, ANY_STATUS, data={"newPassword": PASSWORD}),
    "GET /me/deletion-blockers": Rule(ANY_ROLE, ANY_STATUS),
    "GET /me/application": Rule(ANY_ROLE, ANY_STATUS, owners=COURIER),
    "POST /me/application/resubmit": Rule(ANY_ROLE, ANY_STATUS),
    "GET /addresses": Rule(CUSTOMER, ACTIVE),
    "POST /addresses": Rule(CUSTOMER, ACTIVE, data=ADDRESS),
    "PATCH /addresses/{address}": Rule(CUSTOMER, ACTIVE, owners=CUSTOMER, data=ADDRESS),
    "POST /uploads": Rule(ANY_ROLE, ANY_STATUS),
    "GET /uploads/{upload}": Rule(ANY_ROLE, ANY_STATUS, owners=CUSTOMER + OPERATOR),
    "GET /notifications": Rule(ANY_ROLE, ANY_STATUS),
    "GET /notifications/unread": Rule(ANY_ROLE, ANY_STATUS),
    "POST /notifications/read": Rule(ANY_ROLE, ANY_STATUS),
    "POST /notifications/{notification}/read": Rule(ANY_ROLE, ANY_STATUS, owners=CUSTOMER),
}

CATALOG_RULES = {
    "GET /places": Rule(ANY_ROLE, ANY_STATUS, data={"query": "Braga"}),
    "GET /places/nearest": Rule(ANY_ROLE, ANY_STATUS, data=POSITION),
    "GET /routes": Rule(ANY_ROLE, ANY_STATUS, data=ROUTE),
    "GET /partners": Rule(ANY_ROLE, ANY_STATUS, data=POSITION),
    "GET /offers": Rule(ANY_ROLE, ANY_STATUS, data={"kind": "wash_fold", **POSITION}),
    "GET /partners/{shop}": Rule(ANY_ROLE, ANY_STATUS),
    "GET /partners/{shop}/reviews": Rule(ANY_ROLE, ANY_STATUS),
    "GET /partners/{shop}/slots": Rule(ANY_ROLE, ANY_STATUS),
    "GET /partners/me": Rule(PARTNER, ANY_STATUS),
    "GET /partners/me/order-counts": Rule(PARTNER, ANY_STATUS),
    "PATCH /partners/me": Rule(PARTNER, NOT_SUSPENDED, data={"name": "Dago Wangi"}),
    "POST /services": Rule(PARTNER, NOT_SUSPENDED, data=SERVICE),
    "PATCH /services/{service}": Rule(PARTNER, NOT_SUSPENDED, owners=PARTNER, data={"unitPrice": 9_000}),
}

ORDER_RULES = {
    "POST /orders/quote": Rule(CUSTOMER, ACTIVE, owners=CUSTOMER, data=BOOKING),
    "POST /orders": Rule(CUSTOMER, ACTIVE, owners=CUSTOMER, data=BOOKING),
    "GET /orders": Rule(ANY_ROLE, ANY_STATUS),
    "GET /orders/{order}": Rule(ANY_ROLE, ANY_STATUS, owners=ANY_ROLE),
    "POST /orders/{order}/cancel": Rule(ANY_ROLE, ACTIVE, owners=ANY_ROLE, data=REASON),
    "POST /orders/{order}/approve-price": Rule(CUSTOMER, ACTIVE, owners=CUSTOMER),
    "POST /orders/{order}/request-reweigh": Rule(CUSTOMER, ACTIVE, owners=CUSTOMER),
    "POST /orders/{order}/pay": Rule(CUSTOMER, ACTIVE, owners=CUSTOMER, data={"walletAmount": 0}),
    "POST /orders/{order}/abandon-payment": Rule(CUSTOMER, ACTIVE, owners=CUSTOMER),
    "POST /orders/{order}/complete": Rule(CUSTOMER, ACTIVE, owners=CUSTOMER),
    "POST /orders/{order}/review": Rule(CUSTOMER, ACTIVE, owners=CUSTOMER, data={"stars": 4}),
    "POST /orders/{order}/accept": Rule(PARTNER, ACTIVE, owners=PARTNER),
    "POST /orders/{order}/decline": Rule(PARTNER, ACTIVE, owners=PARTNER, data=REASON),
    "POST /orders/{order}/count-garments": Rule(PARTNER, ACTIVE, owners=PARTNER, data={"garmentCount": 18}),
    "POST /orders/{order}/start-washing": Rule(PARTNER, ACTIVE, owners=PARTNER),
    "POST /orders/{order}/mark-ready": Rule(PARTNER, ACTIVE, owners=PARTNER),
    "GET /jobs": Rule(COURIER, ACTIVE, data=POSITION),
    "GET /jobs/active": Rule(COURIER, ACTIVE),
    "POST /jobs/{open_job}/accept": Rule(COURIER, ACTIVE),
    "POST /orders/{order}/release": Rule(COURIER, ACTIVE, owners=COURIER, data=REASON),
    "POST /orders/{order}/arrive": Rule(COURIER, ACTIVE, owners=COURIER),
    "POST /orders/{order}/preview-price": Rule(COURIER, ACTIVE, owners=COURIER, data=WEIGHT),
    "POST /orders/{order}/weigh": Rule(COURIER, ACTIVE, owners=COURIER, data=WEIGHT),
    "POST /orders/{order}/return-unpaid": Rule(COURIER, ACTIVE, owners=COURIER),
    "POST /orders/{order}/deliver-to-partner": Rule(COURIER, ACTIVE, owners=COURIER),
    "POST /orders/{order}/collect-from-partner": Rule(COURIER, ACTIVE, owners=COURIER),
    "POST /orders/{order}/deliver-to-customer": Rule(COURIER, ACTIVE, owners=COURIER, data=PROOF),
    "POST /orders/{order}/record-failed-delivery": Rule(COURIER, ACTIVE, owners=COURIER, data=REASON),
    "POST /orders/{order}/assign-courier": Rule(OPERATOR, ACTIVE, data={"courierId": "{courier}"}),
    "POST /orders/{order}/close": Rule(OPERATOR, ACTIVE, data={"closeReason": "lost", **NOTE}),
}

WALLET_RULES = {
    "GET /wallet": Rule(PARTIES, ANY_STATUS),
    "GET /wallet/config": Rule(PARTIES, ANY_STATUS),
    "GET /wallet/earnings": Rule(PARTIES, ANY_STATUS),
    "GET /wallet/transactions": Rule(PARTIES, ANY_STATUS),
    "GET /wallet/transactions/{topup}": Rule(PARTIES, ANY_STATUS, owners=CUSTOMER),
    "POST /wallet/topups": Rule(CUSTOMER, ACTIVE, data=TOPUP),
    "PUT /wallet/topups/{topup}/receipt": Rule(CUSTOMER, ACTIVE, owners=CUSTOMER, data=RECEIPT),
    "POST /wallet/topups/{topup}/cancel": Rule(CUSTOMER, ACTIVE, owners=CUSTOMER),
    "POST /wallet/withdrawals": Rule(PARTIES, ANY_STATUS, data={"amount": 1_000, **BANK_ACCOUNT}),
}

CHAT_AND_CASE_RULES = {
    "GET /orders/{order}/threads": Rule(PARTIES, ANY_STATUS, owners=PARTIES),
    "GET /orders/{order}/messages": Rule(PARTIES, ANY_STATUS, owners=PARTIES),
    "GET /messages/unread": Rule(ANY_ROLE, ANY_STATUS),
    "POST /messages/{message}/read": Rule(PARTIES, ANY_STATUS, owners=CUSTOMER),
    "GET /orders/{order}/claim-eligibility": Rule(CUSTOMER, ACTIVE, owners=CUSTOMER),
    "POST /complaints": Rule(CUSTOMER, ACTIVE, owners=CUSTOMER, data=CASE),
    "POST /problem-reports": Rule(PARTNER + COURIER, ACTIVE, owners=PARTNER + COURIER, data=CASE),
    "GET /complaints": Rule(ANY_ROLE, ANY_STATUS),
    "GET /complaints/{complaint}": Rule(ANY_ROLE, ANY_STATUS, owners=CUSTOMER),
}

OPERATOR_RULES = {
    "GET /operator/queue": Rule(OPERATOR, ACTIVE),
    "GET /operator/queue/counts": Rule(OPERATOR, ACTIVE),
    "GET /operator/queue/history": Rule(OPERATOR, ACTIVE),
    "GET /operator/transfers": Rule(OPERATOR, ACTIVE, data={"query": PHONE}),
    "GET /operator/transactions/{topup}": Rule(OPERATOR, ACTIVE),
    "POST /operator/topups/{topup}/approve": Rule(OPERATOR, ACTIVE, data=NOTE),
    "POST /operator/topups/{topup}/reject": Rule(OPERATOR, ACTIVE, data=NOTE),
    "POST /operator/topups/{topup}/credit-late": Rule(OPERATOR, ACTIVE, data=NOTE),
    "POST /operator/withdrawals/{withdrawal}/approve": Rule(OPERATOR, ACTIVE, data=NOTE),
    "POST /operator/withdrawals/{withdrawal}/reject": Rule(OPERATOR, ACTIVE, data=NOTE),
    "POST /operator/applications/{applicant}/approve": Rule(OPERATOR, ACTIVE, data=NOTE),
    "POST /operator/applications/{applicant}/reject": Rule(OPERATOR, ACTIVE, data=NOTE),
    "GET /operator/cases/{complaint}": Rule(OPERATOR, ACTIVE),
    "POST /operator/cases/{complaint}/open": Rule(OPERATOR, ACTIVE),
    "POST /operator/cases/{complaint}/approve": Rule(OPERATOR, ACTIVE, data=NOTE),
    "POST /operator/cases/{complaint}/reject": Rule(OPERATOR, ACTIVE, data=NOTE),
    "GET /operator/orders": Rule(OPERATOR, ACTIVE),
    "GET /operator/orders/{order}": Rule(OPERATOR, ACTIVE),
    "GET /operator/orders/{order}/transcript": Rule(OPERATOR, ACTIVE),
    "POST /operator/orders/{order}/refund": Rule(OPERATOR, ACTIVE, data={"amount": 1_000, **NOTE}),
    "POST /operator/orders/{order}/hide-review": Rule(OPERATOR, ACTIVE, data=NOTE),
    "GET /operator/couriers": Rule(OPERATOR, ACTIVE),
    "GET /operator/people": Rule(OPERATOR, ACTIVE),
    "GET /operator/people/{applicant}": Rule(OPERATOR, ACTIVE),
    "POST /operator/people/{applicant}/suspend": Rule(OPERATOR, ACTIVE, data=NOTE),
    "POST /operator/people/{applicant}/reinstate": Rule(OPERATOR, ACTIVE),
    "POST /operator/people/{applicant}/reset-code": Rule(OPERATOR, ACTIVE),
    "GET /operator/reports/summary": Rule(OPERATOR, ACTIVE),
    "GET /operator/reports/reconciliation": Rule(OPERATOR, ACTIVE),
    "GET /operator/reports/transactions.csv": Rule(OPERATOR, ACTIVE, data=PERIOD),
    "GET /operator/audit-log": Rule(OPERATOR, ACTIVE),
}

# Called last, because they delete what the other operations need.
DELETION_RULES = {
    "DELETE /addresses/{address}": Rule(CUSTOMER, ACTIVE, owners=CUSTOMER),
    "POST /auth/logout": Rule(ANY_ROLE, ANY_STATUS),
    "DELETE /me": Rule(ANY_ROLE, ANY_STATUS),
}

ROUTE_RULES = (
    ACCOUNT_RULES | CATALOG_RULES | ORDER_RULES | WALLET_RULES | CHAT_AND_CASE_RULES | OPERATOR_RULES | DELETION_RULES
)

SOCKET_RULES = {
    "connect": Rule(ANY_ROLE, NOT_SUSPENDED),
    "join": Rule(ANY_ROLE, NOT_SUSPENDED, owners=ANY_ROLE, data="{order}"),
    "message:send": Rule(
        PARTIES, NOT_SUSPENDED, owners=PARTIES, data={"clientId": "1", "orderId": "{order}", "body": "Hello"}
    ),
}


def fill_placeholders(data, records):
    if isinstance(data, dict):
        return {name: fill_placeholders(value, records) for name, value in data.items()}
    return data.format_map(records) if isinstance(data, str) else data
