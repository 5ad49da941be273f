import asyncio
import email
import email.policy
from contextlib import asynccontextmanager, suppress

from pydantic import SecretStr

from app.adapters.mail import create_smtp_mailer


class SmtpServer:
    """A loopback SMTP server. `replies` overrides the reply to a verb, "CONNECT" or "CONTENT"."""

    def __init__(self):
        self.port = None
        self.tls_context = None
        self.replies = {}
        self.commands = []
        self.messages = []
        self.message_received = asyncio.Event()
        # While it is clear, the final reply to DATA is withheld.
        self.is_responsive = asyncio.Event()
        self.is_responsive.set()

    def create_mailer(self, settings, credentials=""):
        smtp_url = SecretStr(f"smtp://{credentials}127.0.0.1:{self.port}")
        return create_smtp_mailer(settings.model_copy(update={"smtp_url": smtp_url}))

    def get_reply(self, verb):
        extensions = "250-STARTTLS\r\n" if self.tls_context else ""
        default_replies = {
            "CONNECT": "220 ready",
            "EHLO": f"250-localhost\r\n{extensions}250 AUTH PLAIN",
            "STARTTLS": "220 ready",
            "AUTH": "235 authenticated",
            "DATA": "354 continue",
            "QUIT": "221 closing",
        }
        return f"{(default_replies | self.replies).get(verb, '250 OK')}\r\n".encode()

    async def receive_message(self, reader, writer):
        content = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
        self.messages.append(email.message_from_bytes(content, policy=email.policy.default))
        self.message_received.set()
        await self.is_responsive.wait()
        writer.write(self.get_reply("CONTENT"))

    async def handle_connection(self, reader, writer):
        with suppress(OSError):
            writer.write(self.get_reply("CONNECT"))
            while command := (await reader.readline()).decode().strip():
                self.commands.append(command)
                verb = command.split()[0].upper()
                writer.write(self.get_reply(verb))
                if verb == "DATA":
                    await self.receive_message(reader, writer)
                elif verb == "STARTTLS":
                    await writer.start_tls(self.tls_context)
        writer.close()


@asynccontextmanager
async def serve_smtp():
    smtp_server = SmtpServer()
    async with await asyncio.start_server(smtp_server.handle_connection, "127.0.0.1") as listener:
        smtp_server.port = listener.sockets[0].getsockname()[1]
        try:
            yield smtp_server
        finally:
            smtp_server.is_responsive.set()
