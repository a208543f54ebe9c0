from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter, RateLimiter


def create_rate_limiter(redis_url: str | None = None) -> RateLimiter:
    storage = RedisStorage(f"async+{redis_url}", implementation="redispy") if redis_url else MemoryStorage()
    return MovingWindowRateLimiter(storage)
