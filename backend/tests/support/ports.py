import asyncio

HOST = "127.0.0.1"


async def is_port_open(port: int) -> bool:
    try:
        _, writer = await asyncio.open_connection(HOST, port)
    except ConnectionError:
        return False
    writer.close()
    return True
