import json
import os
from pathlib import Path

from dotenv import load_dotenv

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]

DEFAULTS = {
    "DATABASE_URL": "postgresql:///lipat_dev",
    # Every interface, so that a phone on the same network can connect.
    "HOST": "0.0.0.0",
    "REGION_DIRECTORY": "backend/var/region",
    "UPLOAD_DIRECTORY": "backend/var/uploads",
    "TOKEN_SECRET": "a-token-secret-for-development-0123456789",
    "PASSWORD_HASH_ROUNDS": "4",
    "BANK_ACCOUNT_HOLDER": "PT Lipat Contoh",
    "BANK_ACCOUNT_NUMBERS": json.dumps(
        {"014": "0001112233", "008": "0000011122334", "002": "000001112233445", "009": "0001112234"}
    ),
    "SUPPORT_EMAIL": "halo@lipat.example",
    "SUPPORT_PHONE": "+62225550100",
    "PRIVACY_POLICY_URL": "https://lipat.example/privacy",
    "TERMS_URL": "https://lipat.example/terms",
}


def load_environment() -> None:
    """Resolve relative paths from the repository root, and fill in each setting that `.env` leaves out."""
    os.chdir(REPOSITORY_ROOT)
    load_dotenv(".env")
    for name, value in DEFAULTS.items():
        os.environ[name] = os.environ.get(name) or value
