from lipat.services.unit_of_work import Runtime


async def delete_expired_credentials(runtime: Runtime) -> None:
    pass
