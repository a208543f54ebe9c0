import asyncio
from functools import cached_property

from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.pool import AsyncAdaptedQueuePool, ConnectionPoolEntry
from sqlalchemy.util import await_


class FifoPool(AsyncAdaptedQueuePool):
    """Serves checkouts in order of arrival. It does not overflow its size.

    The default pool lets a new checkout take a returned connection before the first waiter resumes, and then puts that
    waiter last. Under sustained load, some requests starve until they time out.
    """

    @cached_property
    def _semaphore(self) -> asyncio.Semaphore:
        return asyncio.Semaphore(self.size())

    def _do_get(self) -> ConnectionPoolEntry:
        await_(self._acquire_semaphore())
        try:
            return super()._do_get()
        except BaseException:
            self._semaphore.release()
            raise

    def _do_return_conn(self, record: ConnectionPoolEntry) -> None:
        super()._do_return_conn(record)
        self._semaphore.release()

    async def _acquire_semaphore(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self._semaphore.acquire()
        except TimeoutError as error:
            raise PoolTimeoutError(f"No connection of {self.size()} was returned within {self.timeout()} s") from error
