from sqlalchemy import delete

from lipat.models.user import AuthSession, OneTimeCode
from lipat.services.unit_of_work import Runtime


async def delete_expired_credentials(runtime: Runtime) -> None:
    async with runtime.begin_work() as uow:
        await uow.session.execute(delete(OneTimeCode).where(OneTimeCode.expires_at <= uow.now))
        await uow.session.execute(delete(AuthSession).where(AuthSession.expires_at <= uow.now))
