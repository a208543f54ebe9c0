from lipat.services.unit_of_work import Runtime


async def recover_charges(runtime: Runtime) -> None:
    pass


async def expire_transfers(runtime: Runtime) -> None:
    pass
