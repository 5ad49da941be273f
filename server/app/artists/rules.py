"""What an artist may do in each status."""

from app.core.errors import ForbiddenError
from app.models.artist import Artist, ArtistStatus


def ensure_not_suspended(status: ArtistStatus | None) -> None:
    if status is ArtistStatus.SUSPENDED:
        raise ForbiddenError("suspended", "Your account is suspended.")


def ensure_approved(status: ArtistStatus | None) -> None:
    ensure_not_suspended(status)
    if status is not ArtistStatus.APPROVED:
        raise ForbiddenError("not_approved", "Your application must be approved first.")


def is_listed(artist: Artist) -> bool:
    return artist.status is ArtistStatus.APPROVED and artist.listed
