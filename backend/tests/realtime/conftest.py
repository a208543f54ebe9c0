from tests.support.sockets import connect_socket, server_url

__all__ = ["connect_socket", "server_url"]
