from tests.support.sockets import connect_socket, server_url, websocket

__all__ = ["connect_socket", "server_url", "websocket"]
