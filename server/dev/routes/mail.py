"""Shows the stand-in's mail to the dev panel and the end-to-end tests."""

from fastapi import APIRouter

from app.adapters.mail import Mail
from app.dependencies import AppResources
from dev.mail import create_dev_mailer

MAX_MAIL_COUNT = 10

router = APIRouter()


@router.get("/mail")
def list_mail(resources: AppResources, recipient: str | None = None) -> list[Mail]:
    return create_dev_mailer(resources.settings).list_mail(recipient)[:MAX_MAIL_COUNT]
