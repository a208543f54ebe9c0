from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from lipat.domain.wallet import BANK_NAME_BY_CODE, DEBIT_TYPES, MAX_TOPUP_AMOUNT, MIN_TOPUP_AMOUNT, TransactionState
from lipat.models.wallet import Wallet, WalletTxn
from lipat.schemas.wallet import Bank, WalletConfigResponse, WalletResponse
from lipat.services.unit_of_work import UnitOfWork

BANKS = [Bank(code=code, name=name) for code, name in BANK_NAME_BY_CODE.items()]
IS_PENDING = WalletTxn.state == TransactionState.PENDING
HELD_AMOUNT_QUERY = select(func.coalesce(func.sum(WalletTxn.amount), 0)).where(
    WalletTxn.user_id == Wallet.user_id, IS_PENDING, WalletTxn.type.in_(DEBIT_TYPES)
)
WALLET_QUERY = select(Wallet.balance, HELD_AMOUNT_QUERY.scalar_subquery()).where(Wallet.user_id == bindparam("user_id"))


async def get_wallet(uow: UnitOfWork, user_id: UUID) -> WalletResponse:
    result = await uow.execute_statement(WALLET_QUERY, user_id=user_id)
    balance, held_amount = result.one_or_none() or (0, 0)
    return WalletResponse(balance=balance, held_amount=held_amount)


def get_wallet_config(uow: UnitOfWork) -> WalletConfigResponse:
    return WalletConfigResponse(
        min_topup_amount=MIN_TOPUP_AMOUNT,
        max_topup_amount=MAX_TOPUP_AMOUNT,
        topup_banks=[bank for bank in BANKS if bank.code in uow.settings.bank_account_numbers],
        withdrawal_banks=BANKS,
    )


async def erase_bank_details(uow: UnitOfWork, user_id: UUID) -> None:
    """Remove the personal data from the transactions of a deleted account. The amounts stay."""
    await uow.session.execute(
        update(WalletTxn)
        .where(WalletTxn.user_id == user_id, WalletTxn.bank_code.is_not(None))
        .values(account_number=None, account_holder=None, receipt_photo_url=None, note=None)
    )
