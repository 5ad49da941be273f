"""Runs the production entry points as subprocesses, for the benchmarks and the fault tests."""

import asyncio
import os
import socket
import sys
import tempfile
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

from dev.database import render_url
from dev.settings import SERVER_DIRECTORY, DevSettings

LOOPBACK_HOST = "127.0.0.1"
LOG_TIMEOUT_SECONDS = 90
# The flags that docs/deployment.md recommends.
UVICORN_FLAGS = ("--ws-max-size", "65536", "--ws-per-message-deflate", "false")


@dataclass(frozen=True)
class ServerProcess:
    process: asyncio.subprocess.Process
    log_path: Path

    async def wait_for_log(self, text: str) -> str:
        """Return the first line of the process's output that contains `text`."""
        async with asyncio.timeout(LOG_TIMEOUT_SECONDS):
            while self.process.returncode is None:
                for line in self.log_path.read_text().splitlines():
                    if text in line:
                        return line
                await asyncio.sleep(0.05)
        raise RuntimeError(f"The process exited before {text!r}:\n{self.log_path.read_text()}")

    async def kill(self) -> None:
        with suppress(ProcessLookupError):
            self.process.kill()
        await self.process.wait()


@dataclass(frozen=True)
class ApiProcess(ServerProcess):
    url: str

    @property
    def socket_url(self) -> str:
        return self.url.replace("http", "ws", 1)


def build_environment(settings: DevSettings, smtp_port: int) -> dict[str, str]:
    return os.environ | {
        "DATABASE_URL": render_url(settings.sqlalchemy_url),
        "REDIS_URL": settings.redis_url.get_secret_value(),
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_URL": f"smtp://{LOOPBACK_HOST}:{smtp_port}",
        "MAIL_FROM": settings.mail_from,
        # The server only passes this address on to a caller.
        "TURN_URL": "turn:relay.invalid",
        "TURN_SECRET": settings.turn_secret.get_secret_value(),
        "RATE_LIMIT_MULTIPLIER": str(settings.rate_limit_multiplier),
    }


@asynccontextmanager
async def run_module(settings: DevSettings, *arguments: str) -> AsyncIterator[ServerProcess]:
    """Run `python -m <arguments>`, and kill it on exit."""
    # A bound socket that does not listen refuses connections, so no mail is ever sent.
    with tempfile.NamedTemporaryFile(suffix=".log") as log_file, socket.socket() as smtp_socket:
        smtp_socket.bind((LOOPBACK_HOST, 0))
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", *arguments),
            cwd=SERVER_DIRECTORY,
            env=build_environment(settings, smtp_socket.getsockname()[1]),
            stdout=log_file,
            stderr=log_file,
        )
        server = ServerProcess(process, Path(log_file.name))
        try:
            yield server
        finally:
            await server.kill()


@asynccontextmanager
async def run_api(
    settings: DevSettings, factory: str = "app.main:create_app"
) -> AsyncIterator[ApiProcess]:
    """Serve the application of `factory` on a free loopback port."""
    arguments = ("--factory", factory, "--host", LOOPBACK_HOST, "--port", "0", *UVICORN_FLAGS)
    async with run_module(settings, "uvicorn", *arguments) as server:
        start_line = await server.wait_for_log("Uvicorn running on")
        url = next(word for word in start_line.split() if word.startswith("http://"))
        yield ApiProcess(server.process, server.log_path, url)


def run_worker(settings: DevSettings) -> AbstractAsyncContextManager[ServerProcess]:
    return run_module(settings, "app.worker")
