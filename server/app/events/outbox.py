"""Events that are published only after the session's transaction commits."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.events.schemas import ChangedResource, ChangeEvent

DIRECTORS_TOPIC = "directors"


def get_user_topic(user_id: UUID) -> str:
    """`user_id` is an Artist.id or a Client.id."""
    return f"user:{user_id}"


def get_room_topic(booking_id: UUID) -> str:
    return f"room:{booking_id}"


def get_queued_events(session: AsyncSession) -> list[tuple[str, str]]:
    events: list[tuple[str, str]] = session.info.setdefault("queued_events", [])
    return events


def queue_change(
    session: AsyncSession, topic: str, resource: ChangedResource, resource_id: UUID
) -> None:
    payload = ChangeEvent(resource=resource, id=resource_id).model_dump_json(by_alias=True)
    get_queued_events(session).append((topic, payload))
