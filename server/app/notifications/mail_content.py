"""Renders an e-mail as plain text and HTML."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from app.adapters.mail import Mail

templates = Environment(
    loader=PackageLoader("app.notifications"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
)


def render_mail(recipient: str, *, title: str, body: str, footer: str, code: str = "") -> Mail:
    values = {"title": title, "body": body, "footer": footer, "code": code}
    return Mail(
        recipient=recipient,
        subject=title,
        text=templates.get_template("mail.txt").render(values),
        html=templates.get_template("mail.html").render(values),
    )
