import base64
import socket
import ssl
import subprocess

import pytest
from pydantic import SecretStr

from app.adapters.mail import MailRejectedError, MailUnavailableError, create_smtp_mailer
from app.notifications.mail_content import render_mail

CREDENTIALS = "mailer%40example.com:s3cr%2Ft@"


def build_mail(title="Hello", recipient="ada@example.com"):
    return render_mail(recipient, title=title, body="Body", footer="Footer")


def create_mailer(settings, smtp_url):
    return create_smtp_mailer(settings.model_copy(update={"smtp_url": SecretStr(smtp_url)}))


@pytest.fixture
def certificate_path(smtp_server, tmp_path):
    """Makes the server offer STARTTLS with a self-signed certificate."""
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=test "
        "-addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem"
    )
    subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
    smtp_server.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    smtp_server.tls_context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
    return tmp_path / "certificate.pem"


async def test_credentials_are_sent_after_starttls(
    smtp_server, settings, certificate_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    await smtp_server.create_mailer(settings, CREDENTIALS).send_mail(build_mail())

    encoded_credentials = base64.b64encode(b"\0mailer@example.com\0s3cr/t").decode()
    assert smtp_server.commands[1:4:2] == ["STARTTLS", f"AUTH PLAIN {encoded_credentials}"]
    assert len(smtp_server.messages) == 1


@pytest.mark.usefixtures("certificate_path")
async def test_untrusted_certificate_defers_mail(smtp_server, resources):
    with pytest.raises(MailUnavailableError, match="SSLCertVerificationError"):
        await resources.mailer.send_mail(build_mail())


async def test_credentials_are_never_sent_without_tls(smtp_server, settings):
    with pytest.raises(MailUnavailableError):
        await smtp_server.create_mailer(settings, CREDENTIALS).send_mail(build_mail())

    assert [command.split()[0] for command in smtp_server.commands] == ["ehlo"]


@pytest.mark.parametrize("scheme", ["smtp", "smtps"])
async def test_refused_connection_defers_mail(settings, scheme):
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        mailer = create_mailer(settings, f"{scheme}://127.0.0.1:{reserved_socket.getsockname()[1]}")

        with pytest.raises(MailUnavailableError, match="ConnectionRefusedError"):
            await mailer.send_mail(build_mail())


@pytest.mark.parametrize(
    ("title", "expected_subject"),
    [
        ("Zoë\r\nBcc: other@example.com", "Zoë Bcc: other@example.com"),
        ("=?utf-8?q?=0ABcc:_x?=", "= ?utf-8?q?=0ABcc:_x?="),
    ],
)
async def test_user_text_stays_inside_subject(smtp_server, resources, title, expected_subject):
    await resources.mailer.send_mail(build_mail(title))

    [message] = smtp_server.messages
    assert (message["Subject"], message["Bcc"]) == (expected_subject, None)


def test_user_text_is_escaped_in_html_only():
    mail = build_mail("<b>Ada</b> & co")

    assert "&lt;b&gt;Ada&lt;/b&gt; &amp; co" in mail.html
    assert "<b>Ada</b> & co" in mail.text


@pytest.mark.parametrize("recipient", ["zoë@example.com", "=?utf-8?q?=0Ax?=@example.com"])
@pytest.mark.usefixtures("smtp_server")
async def test_address_that_server_cannot_receive_is_rejected(resources, recipient):
    with pytest.raises(MailRejectedError):
        await resources.mailer.send_mail(build_mail(recipient=recipient))


def test_invalid_url_stops_start_with_setting_name(settings):
    with pytest.raises(SystemExit, match="SMTP_URL"):
        create_mailer(settings, "https://example.com")


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("554 refused", MailRejectedError), ("451 later", MailUnavailableError)],
)
async def test_reply_to_content_decides_whether_mail_is_retried(
    smtp_server, resources, reply, expected_error
):
    smtp_server.replies["CONTENT"] = reply

    with pytest.raises(expected_error):
        await resources.mailer.send_mail(build_mail())
