import asyncio
from contextlib import asynccontextmanager, suppress

BUFFER_BYTES = 65536


class TcpProxy:
    """Forwards a loopback port to a server, and simulates that server's outage."""

    def __init__(self, target_host, target_port):
        self.target = (target_host, target_port)
        self.port = None
        self.is_available = True
        self.writers = set()

    def start_outage(self):
        """Reset every open connection, and each new one until end_outage."""
        self.is_available = False
        for writer in self.writers:
            writer.transport.abort()

    def end_outage(self):
        self.is_available = True

    async def copy_stream(self, reader, writer):
        with suppress(OSError):
            while self.is_available and (data := await reader.read(BUFFER_BYTES)):
                writer.write(data)
                await writer.drain()
        writer.close()

    async def handle_connection(self, client_reader, client_writer):
        if not self.is_available:
            client_writer.transport.abort()
            return
        target_reader, target_writer = await asyncio.open_connection(*self.target)
        self.writers |= {client_writer, target_writer}
        await asyncio.gather(
            self.copy_stream(client_reader, target_writer),
            self.copy_stream(target_reader, client_writer),
        )
        self.writers -= {client_writer, target_writer}


@asynccontextmanager
async def serve_proxy(target_host, target_port):
    proxy = TcpProxy(target_host, target_port)
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0) as server:
        proxy.port = server.sockets[0].getsockname()[1]
        try:
            yield proxy
        finally:
            proxy.start_outage()
