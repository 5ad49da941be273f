import asyncio
from datetime import timedelta

from sqlalchemy import Executable, select, union_all
from sqlmodel import col

from app.core.database import fetch_rows
from app.images.files import IMAGE_FILE_PATTERN, list_image_files
from app.jobs import Job
from app.models.artist import Artist
from app.models.portfolio_image import PortfolioImage
from app.models.support_ticket import SupportTicket
from app.resources import Resources

# A screenshot is stored before the ticket that refers to it is sent.
ORPHAN_GRACE_PERIOD = timedelta(days=1)

# Every column that holds a storage path. The job deletes the files of a column missing here.
PATH_COLUMNS = (
    col(PortfolioImage.storage_path),
    col(Artist.avatar_path),
    col(SupportTicket.screenshot_path),
)
SELECT_REFERENCED_PATHS: Executable = union_all(
    *(select(column.label("path")).where(column.is_not(None)) for column in PATH_COLUMNS)
)


async def delete_orphaned_files(resources: Resources) -> None:
    storage = resources.storage
    cutoff = resources.clock() - ORPHAN_GRACE_PERIOD
    old_files = await asyncio.to_thread(storage.list_files, IMAGE_FILE_PATTERN, cutoff)
    async with resources.database.open_read_session() as session:
        rows = await fetch_rows(session, SELECT_REFERENCED_PATHS)
    orphaned_files = old_files.difference(list_image_files(row["path"] for row in rows))
    await asyncio.to_thread(storage.delete_files, orphaned_files)


JOBS = [Job(delete_orphaned_files, timedelta(hours=6))]
