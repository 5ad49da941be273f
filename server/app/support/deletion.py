from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.support_ticket import ScreenshotUpload, SupportTicket
from app.support.service import queue_ticket_change


async def delete_artist_tickets(session: AsyncSession, artist_id: UUID) -> list[str]:
    """Delete her tickets, their replies and her uploads. Return the screenshots' storage paths."""
    tickets = (await session.exec(select(SupportTicket).filter_by(artist_id=artist_id))).all()
    uploads = (await session.exec(select(ScreenshotUpload).filter_by(artist_id=artist_id))).all()
    for ticket in tickets:
        await session.delete(ticket)
        queue_ticket_change(session, ticket)
    for upload in uploads:
        await session.delete(upload)
    attached_paths = [ticket.screenshot_path for ticket in tickets if ticket.screenshot_path]
    return attached_paths + [upload.storage_path for upload in uploads]
