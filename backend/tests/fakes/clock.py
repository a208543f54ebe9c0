from datetime import datetime, timedelta


class FakeClock:
    """A clock that stands still until a test moves it."""

    def __init__(self, time: datetime) -> None:
        self.time = time

    def get_time(self) -> datetime:
        return self.time

    def advance_time(self, **duration: float) -> None:
        self.time += timedelta(**duration)
