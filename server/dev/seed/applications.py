from datetime import datetime, timedelta

from app.models.application import ApplicationStatus
from dev.application_factories import insert_application
from dev.seed.context import SeedContext

HANDLES = {
    "amara": {"instagram": "amara.okafor.mua", "youtube": "AmaraTeaches"},
    "lena": {"instagram": "lena.skinfirst", "pinterest": "lenafischer"},
    "rosa": {"tiktok": "rosa.liner", "instagram": "rosadelgado_art"},
    "dana": {"instagram": "danawhitfield"},
    "imani": {"instagram": "imanicole.mua", "tiktok": "imanidoesmakeup"},
    "yuki": {"instagram": "yuki.mori.makeup", "youtube": "YukiMori"},
    "chloe": {"tiktok": "chloe.freshface"},
}


async def seed_application(
    context: SeedContext,
    key: str,
    status: ApplicationStatus,
    submitted_at: datetime,
    reject_reason: str | None = None,
) -> None:
    is_reviewed = status is not ApplicationStatus.SUBMITTED
    await insert_application(
        context.session,
        context.artists[key],
        status,
        submitted_at,
        social_handles=[
            {"platform": platform, "handle": handle} for platform, handle in HANDLES[key].items()
        ],
        reviewer_id=context.artists["director"].id if is_reviewed else None,
        reject_reason=reject_reason,
    )


async def seed_applications(context: SeedContext) -> None:
    now = context.now
    for key in ("amara", "lena", "rosa", "dana"):
        submitted_at = context.artists[key].created_at + timedelta(hours=1)
        await seed_application(context, key, ApplicationStatus.APPROVED, submitted_at)
    await seed_application(
        context, "imani", ApplicationStatus.REJECTED, now - timedelta(days=12), "Photos too dark"
    )
    await seed_application(context, "imani", ApplicationStatus.IN_REVIEW, now - timedelta(days=2))
    await seed_application(context, "yuki", ApplicationStatus.SUBMITTED, now - timedelta(hours=5))
    await seed_application(
        context,
        "chloe",
        ApplicationStatus.REJECTED,
        now - timedelta(days=3),
        "The pictures are heavily filtered, so we can't see your work. "
        "Please add close-ups taken in daylight.",
    )
