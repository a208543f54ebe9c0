from lipat.domain.wallet import TransactionMethod, TransactionState, TransactionType
from lipat.models.wallet import WalletTxn
from lipat.services.money.ledger import record_transaction
from lipat.services.money.reconciliation import reconcile_money
from lipat.services.money.recovery import recover_charges
from lipat.services.money.refunds import refund_order
from lipat.services.orders.locking import lock_order

BANK_ACCOUNT = {"bankCode": "002", "accountNumber": "123456789012345", "accountHolder": "Rina Kartika"}


async def credit_balance(runtime, user, amount):
    """Record a confirmed bank transfer, with no notification and no queue item."""
    topup = WalletTxn(
        user_id=user.id,
        type=TransactionType.TOPUP,
        method=TransactionMethod.BANK_TRANSFER,
        state=TransactionState.DONE,
        amount=amount,
        bank_code="014",
    )
    async with runtime.begin_work() as uow:
        await record_transaction(uow, topup)


async def read_wallet(client):
    """Return the balance and the held amount."""
    wallet = await client.get_json("/wallet")
    return wallet["balance"], wallet["heldAmount"]


async def post_payment(customer, order, wallet_amount, headers=None, **fields):
    body = {"walletAmount": wallet_amount} | fields
    return await customer.post(f"/orders/{order['id']}/pay", json=body, headers=headers)


async def post_topup(customer, headers=None, **fields):
    body = {"amount": 50_000, "method": "bank_transfer", "bankCode": "014"} | fields
    return await customer.post("/wallet/topups", json=body, headers=headers)


async def post_withdrawal(client, amount, headers=None, **fields):
    return await client.post("/wallet/withdrawals", json=BANK_ACCOUNT | {"amount": amount} | fields, headers=headers)


async def issue_refund(runtime, order, amount):
    async with runtime.begin_work() as uow:
        await refund_order(uow, await lock_order(uow, order["id"]), amount)


async def run_recovery(runtime, **elapsed_time):
    runtime.gateways.clock.advance_time(**elapsed_time)
    await recover_charges(runtime)


async def run_reconciliation(runtime):
    async with runtime.begin_work() as uow:
        return await reconcile_money(uow)
