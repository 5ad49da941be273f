import pytest

PATH = "/director/artists"


def get_names(items):
    return [item["displayName"] for item in items]


async def test_roster_is_sorted_by_name_across_pages(factory, list_all_items):
    names = ["Amara", "bea", "Chloe", "Chloe", "Chloe", "dana"]
    for name in reversed(names):
        await factory.create_artist(display_name=name)

    items = await list_all_items(PATH)

    assert get_names(items) == names
    assert len({item["id"] for item in items}) == len(names)


async def test_roster_holds_only_approved_and_suspended_artists(factory, list_all_items):
    for status in ("draft", "applicant", "rejected", "approved", "suspended"):
        await factory.create_artist(status=status, display_name=status)
    deleted_artist = await factory.create_artist(display_name="deleted")
    await factory.update_row(deleted_artist.row, auth_subject=None)

    assert get_names(await list_all_items(PATH)) == ["approved", "suspended"]


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        (" DÉLG ", ["Rosa Delgado"]),
        ("studio@", ["Rosa Delgado"]),
        ("%", ["100% Glam"]),
        ("_", []),
        ("\\", []),
    ],
)
async def test_search_matches_literal_part_of_name_or_email(
    factory, list_all_items, search, expected_names
):
    await factory.create_artist(display_name="Rosa Delgado", email="studio@example.com")
    await factory.create_artist(display_name="100% Glam")

    assert get_names(await list_all_items(PATH, search=search)) == expected_names


async def test_open_flags_are_counted_by_kind(artist, create_flag, list_all_items, clock):
    for kind in ("late_cancellation", "late_cancellation", "no_show"):
        await create_flag(artist, kind)
    await create_flag(artist, "no_show", dismissed_at=clock.now)

    [item] = await list_all_items(PATH)

    assert (item["lateCancellationCount"], item["noShowCount"]) == (2, 1)


@pytest.mark.parametrize("roster_filter", ["flagged", "suspended"])
async def test_filter_selects_matching_artists(
    factory, artist, create_flag, list_all_items, clock, roster_filter
):
    await create_flag(artist, dismissed_at=clock.now)
    await create_flag(await factory.create_artist(display_name="flagged"))
    await factory.create_artist(display_name="suspended", status="suspended")

    assert get_names(await list_all_items(PATH, filter=roster_filter)) == [roster_filter]
