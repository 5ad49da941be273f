from typing import Annotated

from fastapi import APIRouter, Query

from app.core.pagination import PageQuery
from app.dependencies import AnyUser, Now, Session
from app.notifications import queries, reminders, service
from app.notifications.schemas import (
    AcknowledgementRequest,
    DeviceRequest,
    NotificationFilter,
    UpcomingReminderList,
    UserNotificationList,
    UserNotificationPage,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    query: Annotated[PageQuery, Query()], user: AnyUser, session: Session
) -> UserNotificationPage:
    """The inbox, newest first."""
    return await queries.list_notifications(session, user.id, query)


@router.get("/notifications/pending")
async def list_pending_notifications(
    user: AnyUser, session: Session, now: Now
) -> UserNotificationList:
    """The notifications that no device has acknowledged, oldest first."""
    return await queries.list_pending_notifications(session, user.id, now)


@router.get("/notifications/reminders")
async def list_upcoming_reminders(
    user: AnyUser, session: Session, now: Now
) -> UpcomingReminderList:
    """The future reminders of the next 24 confirmed bookings, for the device to schedule."""
    return UpcomingReminderList(items=await reminders.list_upcoming_reminders(session, user, now))


@router.post("/notifications/acknowledge", status_code=204)
async def acknowledge_notifications(
    body: AcknowledgementRequest, user: AnyUser, session: Session, now: Now
) -> None:
    """Report notifications as displayed, which stops their replay and their fallback e-mail."""
    await service.acknowledge_notifications(session, user.id, body.ids, now)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    body: NotificationFilter, user: AnyUser, session: Session, now: Now
) -> None:
    await service.mark_notifications_read(session, user.id, body, now)


@router.put("/devices", status_code=204)
async def register_device(body: DeviceRequest, user: AnyUser, session: Session, now: Now) -> None:
    await service.register_device(session, user.id, body, now)
