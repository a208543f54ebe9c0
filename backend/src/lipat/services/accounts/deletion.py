from sqlalchemy import bindparam, func, select

from lipat.domain.accounts import DeletionBlockerKind
from lipat.domain.orders.states import ACTIVE_STATUSES
from lipat.domain.payments import ChargeState
from lipat.domain.wallet import TransactionState
from lipat.errors import ConflictError
from lipat.models.complaint import Complaint
from lipat.models.order import Order
from lipat.models.payment import Charge
from lipat.models.user import User
from lipat.models.wallet import WalletTxn
from lipat.schemas.pagination import DEFAULT_PAGE_SIZE
from lipat.schemas.users import DeletionBlocker
from lipat.services.accounts.erasure import erase_personal_data
from lipat.services.accounts.users import lock_user
from lipat.services.money.ledger import get_balance, lock_wallet
from lipat.services.orders.access import match_own_orders
from lipat.services.unit_of_work import UnitOfWork

ACTIVE_ORDER_QUERY = (
    select(Order.id, Order.code)
    .where(Order.status.in_(ACTIVE_STATUSES))
    .order_by(Order.created_at, Order.id)
    .limit(DEFAULT_PAGE_SIZE)
)
OPEN_COMPLAINT_QUERY = (
    select(Complaint.id, Order.code)
    .join(Complaint.order)
    .where(Complaint.author_id == bindparam("user_id"), Complaint.decided_at.is_(None))
    .order_by(Complaint.created_at, Complaint.id)
    .limit(DEFAULT_PAGE_SIZE)
)
PENDING_TRANSACTION_QUERY = (
    select(WalletTxn.id, WalletTxn.amount)
    .where(WalletTxn.user_id == bindparam("user_id"), WalletTxn.state == TransactionState.PENDING)
    .order_by(WalletTxn.created_at, WalletTxn.id)
    .limit(DEFAULT_PAGE_SIZE)
)
# A subquery, because PostgreSQL expects a join to match every transaction while none has a charge.
TOPUP_ID = select(WalletTxn.id).where(WalletTxn.charge_id == Charge.id).scalar_subquery()
# A charge for an order may have no wallet transaction, so its blocker names the order.
CHARGE_SUBJECT_ID = func.coalesce(Charge.order_id, TOPUP_ID).label("subject_id")
ABANDONED_CHARGE_QUERY = (
    select(CHARGE_SUBJECT_ID, Order.code, func.sum(Charge.amount))
    .select_from(Charge)
    .outerjoin(Order, Order.id == Charge.order_id)
    .where(Charge.user_id == bindparam("user_id"), Charge.state == ChargeState.ABANDONED)
    # True of every abandoned charge. It lets PostgreSQL use the partial index on `next_poll_at`.
    .where(Charge.next_poll_at.is_not(None))
    .group_by(CHARGE_SUBJECT_ID, Order.code)
    .order_by(CHARGE_SUBJECT_ID)
    .limit(DEFAULT_PAGE_SIZE)
)


async def list_deletion_blockers(uow: UnitOfWork, user: User) -> list[DeletionBlocker]:
    """Return at most `DEFAULT_PAGE_SIZE` blockers from each query."""
    blockers = [
        *await _list_active_orders(uow, user),
        *await _list_open_complaints(uow, user),
        *await _list_pending_transactions(uow, user),
        # After the orders and transactions, so that a charge that is abandoned meanwhile is not missed.
        *await _list_abandoned_charges(uow, user),
    ]
    if balance := await get_balance(uow, user.id):
        blockers.append(DeletionBlocker(kind=DeletionBlockerKind.BALANCE, id=user.id, amount=balance))
    return blockers


async def delete_account(uow: UnitOfWork, user: User) -> None:
    user = await lock_user(uow, user.id)
    # The erasure updates these orders, and an order is always locked before a wallet.
    await uow.session.execute(
        select(Order.id).where(match_own_orders(user)).order_by(Order.id).with_for_update(key_share=True)
    )
    await lock_wallet(uow, user.id)
    if blockers := await list_deletion_blockers(uow, user):
        raise ConflictError(f"deletion_blocked_by_{blockers[0].kind}")
    await erase_personal_data(uow, user)


async def _list_active_orders(uow: UnitOfWork, user: User) -> list[DeletionBlocker]:
    rows = await uow.execute_statement(ACTIVE_ORDER_QUERY.where(match_own_orders(user)))
    return [DeletionBlocker(kind=DeletionBlockerKind.ACTIVE_ORDER, id=id, order_code=code) for id, code in rows]


async def _list_open_complaints(uow: UnitOfWork, user: User) -> list[DeletionBlocker]:
    rows = await uow.execute_statement(OPEN_COMPLAINT_QUERY, user_id=user.id)
    return [DeletionBlocker(kind=DeletionBlockerKind.OPEN_COMPLAINT, id=id, order_code=code) for id, code in rows]


async def _list_pending_transactions(uow: UnitOfWork, user: User) -> list[DeletionBlocker]:
    rows = await uow.execute_statement(PENDING_TRANSACTION_QUERY, user_id=user.id)
    return [DeletionBlocker(kind=DeletionBlockerKind.PENDING_TRANSACTION, id=id, amount=amount) for id, amount in rows]


async def _list_abandoned_charges(uow: UnitOfWork, user: User) -> list[DeletionBlocker]:
    """The gateway may still complete an abandoned charge, whose amount is then credited to the wallet."""
    rows = await uow.execute_statement(ABANDONED_CHARGE_QUERY, user_id=user.id)
    return [
        DeletionBlocker(kind=DeletionBlockerKind.PENDING_TRANSACTION, id=id, order_code=code, amount=amount)
        for id, code, amount in rows
    ]
