"""Hashes of passwords and one-time codes.

A hash takes about 300 ms, so each function first commits `uow`, which returns its connection to the pool.
"""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from functools import cache

from passlib.context import CryptContext

from lipat.services.unit_of_work import UnitOfWork

# A pool of its own, so that a burst of sign-ins cannot occupy every core or the default executor.
HASH_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="hash")


async def hash_secret(uow: UnitOfWork, secret: str) -> str:
    await uow.commit_changes()
    context = _create_context(uow.settings.password_hash_rounds)
    return await asyncio.get_running_loop().run_in_executor(HASH_EXECUTOR, context.hash, secret)


async def verify_secret(uow: UnitOfWork, secret: str, secret_hash: str | None) -> bool:
    """Return whether `secret` matches. A missing `secret_hash` takes as long, so that timing does not reveal it."""
    await uow.commit_changes()
    context = _create_context(uow.settings.password_hash_rounds)
    return await asyncio.get_running_loop().run_in_executor(HASH_EXECUTOR, context.verify, secret, secret_hash)


@cache
def _create_context(rounds: int) -> CryptContext:
    # Plain bcrypt ignores everything after the 72nd byte.
    return CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)
