from app.models.notification import NotificationKind
from app.notifications.service import create_notification


async def notify_user(user, kind="booking_requested", title="New request", subject_id=None):
    async with user.resources.open_transaction() as session:
        create_notification(
            session,
            recipient_id=user.id,
            kind=NotificationKind(kind),
            title=title,
            body="For Tue 2 Feb at 9:00 AM.",
            subject_id=subject_id,
            now=user.resources.clock(),
        )


async def list_items(user, path="/notifications"):
    return (await user.api.get(path)).json()["items"]


async def list_kinds(user, path="/notifications"):
    return [item["kind"] for item in await list_items(user, path)]
