"""Reduces `name`, `@name` and a profile link to the name."""

import re
from enum import StrEnum
from urllib.parse import unquote

from app.contact_safety.detection import contains_phone_or_email
from app.contact_safety.validation import CONTACT_DETAILS_MESSAGE
from app.core.schemas import build_validation_error


class SocialPlatform(StrEnum):
    INSTAGRAM = "instagram"
    TIKTOK = "tiktok"
    YOUTUBE = "youtube"
    PINTEREST = "pinterest"
    FACEBOOK = "facebook"
    X = "x"


# What precedes the name in a profile link. The lookaheads exclude links to posts, shares and ids.
PROFILE_LINK_PREFIXES = {
    SocialPlatform.INSTAGRAM: r"instagram\.com/(?!(?:p|reels?|stories|share|explore)/)",
    SocialPlatform.TIKTOK: r"tiktok\.com/@",
    SocialPlatform.YOUTUBE: r"youtube\.com/(?:c/|user/|(?!(?:channel|watch|shorts|playlist)[/?]))",
    SocialPlatform.PINTEREST: r"pinterest\.[a-z.]{2,6}/(?!pin/)",
    SocialPlatform.FACEBOOK: r"(?:facebook|fb)\.com/(?!(?:share|people|p|groups)/|\w+\.php)",
    SocialPlatform.X: r"(?:x|twitter)\.com/(?!i/)",
}
NAME_PATTERN = re.compile(r"(?=.*\w)[\w.-]{1,60}")


def extract_linked_name(platform: SocialPlatform, link: str) -> str:
    pattern = rf"(?:https?://)?(?:[a-z-]+\.)?{PROFILE_LINK_PREFIXES[platform]}([^/?#]+)"
    match = re.match(pattern, link, re.IGNORECASE)
    if match is None:
        raise build_validation_error(
            "That link isn't a profile on this platform. Type your username instead."
        )
    return unquote(match[1])


def normalize_handle(platform: SocialPlatform, text: str) -> str:
    name = (extract_linked_name(platform, text) if "/" in text else text).removeprefix("@")
    if contains_phone_or_email(name):
        raise build_validation_error(CONTACT_DETAILS_MESSAGE)
    if not NAME_PATTERN.fullmatch(name):
        raise build_validation_error(
            "Enter your username without spaces, or paste your profile link."
        )
    return name
