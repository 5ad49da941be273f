"""Field validators for text that crosses between artist and client."""

from pydantic import AfterValidator

from app.contact_safety.detection import find_contact_spans
from app.core.schemas import build_validation_error

CONTACT_DETAILS_MESSAGE = "Personal contact details can't be shared."


def reject_contact_details(text: str) -> str:
    if find_contact_spans(text):
        raise build_validation_error(CONTACT_DETAILS_MESSAGE)
    return text


NoContactDetails = AfterValidator(reject_contact_details)
