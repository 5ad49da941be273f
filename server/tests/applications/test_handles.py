import pytest
from pydantic import ValidationError

from app.applications.schemas import SocialHandleInput


@pytest.mark.parametrize(
    ("platform", "text"),
    [
        ("instagram", "imani.mua"),
        ("instagram", " @imani.mua "),
        ("instagram", "instagram.com/imani.mua"),
        ("instagram", "https://www.Instagram.com/imani.mua/?igsh=12345678901"),
        ("tiktok", "https://www.tiktok.com/@imani.mua?_t=8k"),
        ("youtube", "https://m.youtube.com/@imani.mua/videos"),
        ("youtube", "https://www.youtube.com/c/imani.mua"),
        ("pinterest", "https://www.pinterest.co.uk/imani.mua/"),
        ("facebook", "https://facebook.com/imani.mua#about"),
        ("x", "https://twitter.com/imani.mua"),
    ],
)
def test_stores_only_the_name(platform, text):
    assert SocialHandleInput(platform=platform, handle=text).handle == "imani.mua"


@pytest.mark.parametrize("name", ["imani.com", "glam_by_imani2024", "メイク"])
def test_accepts_a_name_that_is_not_a_phone_number_or_email(name):
    assert SocialHandleInput(platform="youtube", handle=name).handle == name


@pytest.mark.parametrize(
    ("platform", "text", "expected_message"),
    [
        ("instagram", "555 123 4567", "contact details"),
        ("instagram", "imani@example.com", "contact details"),
        ("instagram", "https://instagram.com/imani5551234567", "contact details"),
        ("instagram", "https://instagram.com/p/Cxyz/", "isn't a profile"),
        ("instagram", "https://tiktok.com/@imani", "isn't a profile"),
        ("tiktok", "https://vm.tiktok.com/ZMabc/", "isn't a profile"),
        ("youtube", "https://youtube.com/watch?v=abc", "isn't a profile"),
        ("facebook", "https://facebook.com/profile.php?id=1000", "isn't a profile"),
        ("instagram", "https://instagram.com/imani%00", "without spaces"),
        ("instagram", "imani cole", "without spaces"),
        ("instagram", "@", "without spaces"),
    ],
)
def test_refuses_other_text(platform, text, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        SocialHandleInput(platform=platform, handle=text)
