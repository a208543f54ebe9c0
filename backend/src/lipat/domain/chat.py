from datetime import datetime, timedelta
from enum import StrEnum

CHAT_CLOSING_DELAY = timedelta(hours=72)


class ChatState(StrEnum):
    """Whether a user can write in a thread and, if not, why."""

    OPEN = "open"
    AWAITING_ACCEPTANCE = "awaiting_acceptance"
    NEVER_ACCEPTED = "never_accepted"
    EXPIRED = "expired"
    PARTY_REMOVED = "party_removed"
    SUSPENDED = "suspended"


def get_chat_state(accepted_at: datetime | None, closed_at: datetime | None, now: datetime) -> ChatState:
    """Return the state that an order's times allow. `closed_at` is when it reached a terminal status."""
    if accepted_at is None:
        return ChatState.AWAITING_ACCEPTANCE if closed_at is None else ChatState.NEVER_ACCEPTED
    if closed_at is not None and now >= closed_at + CHAT_CLOSING_DELAY:
        return ChatState.EXPIRED
    return ChatState.OPEN
