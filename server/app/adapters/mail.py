"""Outgoing e-mail."""

import asyncio
import smtplib
import ssl
from contextlib import closing, suppress
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote

from pydantic import AnyUrl, TypeAdapter, UrlConstraints, ValidationError

from app.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 10
DEFAULT_PORTS = {"smtp": 587, "smtps": 465}
MIN_PERMANENT_REPLY_CODE = 500


class SmtpUrl(AnyUrl):
    _constraints = UrlConstraints(allowed_schemes=list(DEFAULT_PORTS), host_required=True)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class MailUnavailableError(Exception):
    """The same mail may be accepted later."""


class MailRejectedError(Exception):
    """The same mail will never be accepted."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise MailUnavailableError or MailRejectedError unless the server accepted `mail`."""


def build_message(mail: Mail, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    # The subject holds user text. A line break would end the header, and "=?" would be decoded
    # as the start of an RFC 2047 encoded word.
    message["Subject"] = " ".join(mail.subject.replace("=?", "= ?").split())
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text, cte="quoted-printable")
    message.add_alternative(mail.html, subtype="html", cte="quoted-printable")
    return message


class SmtpMailer:
    def __init__(self, url: SmtpUrl, sender: str) -> None:
        self.url = url
        self.sender = sender

    async def send_mail(self, mail: Mail) -> None:
        try:
            await asyncio.to_thread(self.run_conversation, mail)
        except OSError as error:
            # The message of an SMTPException can contain the recipient, which must not be logged.
            raise MailUnavailableError(type(error).__name__) from None

    def run_conversation(self, mail: Mail) -> None:
        with closing(self.open_connection()) as connection:
            self.authenticate_connection(connection)
            self.transmit_mail(connection, mail)
            # The mail has been accepted, so a failure from here on must not cause a retry.
            with suppress(OSError):
                connection.quit()

    def open_connection(self) -> smtplib.SMTP:
        host = str(self.url.host).strip("[]")
        port = self.url.port or DEFAULT_PORTS[self.url.scheme]
        if self.url.scheme == "smtps":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def authenticate_connection(self, connection: smtplib.SMTP) -> None:
        """Upgrade to TLS when it is offered. Credentials are never sent without it."""
        connection.ehlo_or_helo_if_needed()
        if self.url.scheme == "smtp" and (self.url.username or connection.has_extn("starttls")):
            connection.starttls(context=ssl.create_default_context())
        if self.url.username:
            connection.login(unquote(self.url.username), unquote(self.url.password or ""))

    def transmit_mail(self, connection: smtplib.SMTP, mail: Mail) -> None:
        try:
            connection.send_message(build_message(mail, self.sender), to_addrs=[mail.recipient])
        except (ValueError, smtplib.SMTPNotSupportedError):
            raise MailRejectedError("The recipient address cannot be encoded") from None
        except smtplib.SMTPRecipientsRefused as error:
            [(reply_code, _)] = error.recipients.values()
            if reply_code >= MIN_PERMANENT_REPLY_CODE:
                raise MailRejectedError(f"RCPT was answered with {reply_code}") from None
            raise
        except smtplib.SMTPDataError as error:
            if error.smtp_code >= MIN_PERMANENT_REPLY_CODE:
                raise MailRejectedError(f"DATA was answered with {error.smtp_code}") from None
            raise


def create_smtp_mailer(settings: Settings) -> Mailer:
    try:
        url = TypeAdapter(SmtpUrl).validate_python(settings.smtp_url.get_secret_value())
    except ValidationError as error:
        raise SystemExit(f"Invalid settings. SMTP_URL: {error.errors()[0]['msg']}") from None
    return SmtpMailer(url, settings.mail_from)
