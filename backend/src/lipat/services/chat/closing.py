from lipat.services.unit_of_work import Runtime


async def close_expired_chats(runtime: Runtime) -> None:
    pass
