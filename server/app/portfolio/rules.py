from app.artists.rules import ensure_not_suspended
from app.core.errors import ConflictError
from app.models.artist import ArtistStatus

MIN_IMAGE_COUNT = 3
MAX_IMAGE_COUNT = 12


def ensure_editable(status: ArtistStatus) -> None:
    if status is ArtistStatus.APPLICANT:
        raise ConflictError(
            "portfolio_locked", "Your portfolio can't change while your application is in review."
        )
    ensure_not_suspended(status)


def ensure_can_add_image(image_count: int) -> None:
    if image_count >= MAX_IMAGE_COUNT:
        raise ConflictError(
            "portfolio_full",
            f"A portfolio holds up to {MAX_IMAGE_COUNT} pictures. Remove one first.",
        )


def ensure_can_remove_image(status: ArtistStatus, image_count: int) -> None:
    if status is ArtistStatus.APPROVED and image_count <= MIN_IMAGE_COUNT:
        raise ConflictError(
            "portfolio_too_small",
            f"Keep at least {MIN_IMAGE_COUNT} portfolio pictures. Add another one first.",
        )
