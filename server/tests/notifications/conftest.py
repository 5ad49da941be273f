import pytest

from tests.helpers.smtp_server import serve_smtp


@pytest.fixture
async def smtp_server(resources, settings):
    """Replaces the stand-in with the production mailer and a loopback SMTP server."""
    async with serve_smtp() as smtp_server:
        resources.mailer = smtp_server.create_mailer(settings)
        yield smtp_server
