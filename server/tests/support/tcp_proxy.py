"""A loopback TCP proxy that simulates outages of PostgreSQL."""

import select
import socket
import socketserver
import threading
from contextlib import suppress

from dev.processes import POLL_INTERVAL_SECONDS, find_free_port


def connect_to_postgresql(host, port):
    if not host.startswith("/"):
        return socket.create_connection((host, port))
    upstream = socket.socket(socket.AF_UNIX)
    upstream.connect(f"{host}/.s.PGSQL.{port}")
    return upstream


class ForwardingHandler(socketserver.BaseRequestHandler):
    def handle(self):
        with connect_to_postgresql(*self.server.target) as upstream, suppress(ConnectionError):
            peers = {self.request: upstream, upstream: self.request}
            self.server.forwarded_clients.add(self.request)
            while not self.server.is_stopping:
                readable, _, _ = select.select(peers, [], [], POLL_INTERVAL_SECONDS)
                for source in readable:
                    data = source.recv(65536)
                    if not data:
                        return
                    if self.request in self.server.forwarded_clients:
                        peers[source].sendall(data)


class ForwardingServer(socketserver.ThreadingTCPServer):
    allow_reuse_address = True
    is_stopping = False


class TcpProxy:
    def __init__(self, target_host, target_port):
        self.target = (target_host, target_port)
        self.port = find_free_port()

    def start(self):
        self.server = ForwardingServer(("127.0.0.1", self.port), ForwardingHandler)
        self.server.target = self.target
        self.server.forwarded_clients = set()
        threading.Thread(target=self.server.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()

    def discard_traffic(self):
        """Keep the current connections open, but never forward their data again."""
        self.server.forwarded_clients.clear()

    def stop(self):
        """Close the port and every open connection."""
        self.server.is_stopping = True
        self.server.shutdown()
        self.server.server_close()
