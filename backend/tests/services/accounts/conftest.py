import pytest

from tests.support.accounts import AccountDriver
from tests.support.sockets import connect_socket, server_url

__all__ = ["connect_socket", "server_url"]


@pytest.fixture
def accounts(app):
    return AccountDriver(app)
