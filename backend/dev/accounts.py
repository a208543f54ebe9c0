"""The test logins. The first of each role is its main account."""

from pathlib import Path

from pydantic import BaseModel, TypeAdapter

from lipat.domain.users import Role


class Login(BaseModel):
    role: Role
    identifier: str
    password: str


LOGINS = TypeAdapter(list[Login]).validate_json(Path(__file__).with_name("accounts.json").read_bytes())
