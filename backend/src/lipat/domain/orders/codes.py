import re
import secrets
import string

# Without 0, 1 and L, which are misread on a handwritten bag label, and without vowels, which would spell words.
ORDER_CODE_ALPHABET = "23456789BCDFGHJKMNPQRSTVWXYZ"
ORDER_CODE_PREFIX = "LP-"
MIN_ORDER_CODE_LENGTH = 4
DELIVERY_CODE_LENGTH = 4
MAX_DELIVERY_CODE_ATTEMPTS = 5


def generate_order_code(collision_count: int) -> str:
    """Return a random code such as `LP-4K7Q`. Codes grow longer as the short ones run out."""
    length = MIN_ORDER_CODE_LENGTH + collision_count
    return ORDER_CODE_PREFIX + "".join(secrets.choice(ORDER_CODE_ALPHABET) for _ in range(length))


def normalize_order_code(text: str) -> str:
    """Return the code that `text` means, so that `4k7q` and `lp 4K7Q` both give `LP-4K7Q`."""
    characters = re.sub(r"[\s#–-]", "", text.upper())
    return ORDER_CODE_PREFIX + characters.removeprefix("LP")


def generate_delivery_code() -> str:
    return "".join(secrets.choice(string.digits) for _ in range(DELIVERY_CODE_LENGTH))
