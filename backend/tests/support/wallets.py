async def credit_balance(runtime, user, amount):
    pass
