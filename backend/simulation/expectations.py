from collections import Counter
from dataclasses import dataclass, field


@dataclass
class Expectations:
    """What the users asked for, counting the repetitions of a request as one."""

    status_by_order_id: dict[str, str] = field(default_factory=dict)
    charge_count_by_order_id: Counter[str] = field(default_factory=Counter)
    amount_by_transaction_type: Counter[str] = field(default_factory=Counter)
