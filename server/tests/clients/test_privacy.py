import pytest

from app.models.notification import Notification
from app.openapi import build_openapi_document

PRIVATE_PROPERTIES = {
    "privateNotes",
    "previousNotes",
    "skinTone",
    "undertone",
    "skinType",
    "sensitivities",
    "shadeMatches",
    "generalNotes",
}
PRIVATE_PATHS = {
    "/bookings/{booking_id}/note",
    "/clients/{client_id}/history",
    "/clients/{client_id}/profile",
}
SECRET = "only-for-the-artist"


@pytest.fixture(scope="module")
def document():
    return build_openapi_document()


def collect_properties(document, root):
    """Return the name of every property that is reachable from `root`, through references."""
    names, visited_references, pending_nodes = set(), set(), [root]
    while pending_nodes:
        node = pending_nodes.pop()
        if isinstance(node, list):
            pending_nodes += node
        elif isinstance(node, dict):
            names |= set(node.get("properties", ()))
            pending_nodes += node.values()
            reference = node.get("$ref")
            if reference and reference not in visited_references:
                visited_references.add(reference)
                pending_nodes.append(document["components"]["schemas"][reference.split("/")[-1]])
    return names


def collect_response_properties(document, path):
    responses = [operation["responses"] for operation in document["paths"][path].values()]
    return collect_properties(document, responses)


def test_only_the_artists_record_routes_can_return_private_fields(document):
    paths = {
        path
        for path in document["paths"]
        if collect_response_properties(document, path) & PRIVATE_PROPERTIES
    }

    assert paths == PRIVATE_PATHS


def test_every_listed_private_field_exists(document):
    property_sets = [collect_response_properties(document, path) for path in PRIVATE_PATHS]

    assert set().union(*property_sets) >= PRIVATE_PROPERTIES


def test_no_client_or_director_response_can_contain_private_fields_or_the_label(document):
    paths = [path for path in document["paths"] if path.startswith(("/client/", "/director/"))]
    properties = set().union(*(collect_response_properties(document, path) for path in paths))

    assert "recommendedProducts" in properties
    assert not properties & {*PRIVATE_PROPERTIES, "clientLabel"}


@pytest.fixture
async def booking(factory, artist, client):
    booking = await factory.create_booking(artist, client, "2027-01-10T10:00Z", "completed")
    note = {"privateNotes": SECRET, "recommendedProducts": "Skin tint"}
    await artist.api.put(f"/bookings/{booking.id}/note", json=note)
    profile = {"label": SECRET, "sensitivities": SECRET, "generalNotes": SECRET}
    await artist.api.patch(f"/clients/{client.id}/profile", json=profile)
    return booking


def get_private_paths(booking):
    return [
        path.format(booking_id=booking.id, client_id=booking.client_id) for path in PRIVATE_PATHS
    ]


async def test_private_routes_refuse_everyone_but_the_artist(
    factory, api, artist, client, director, booking
):
    other_artist = await factory.create_artist()
    callers = [artist.api, other_artist.api, client.api, director.api, api]

    for path in get_private_paths(booking):
        statuses = [(await caller.get(path)).status_code for caller in callers]
        assert statuses == [200, 404, 403, 403, 401]


async def test_another_artist_of_the_same_client_sees_none_of_the_records(factory, client, booking):
    other_artist = await factory.create_artist()
    other_booking = await factory.create_booking(other_artist, client)
    paths = ["/clients", "/bookings", f"/clients/{client.id}", *get_private_paths(other_booking)]

    responses = [await other_artist.api.get(path) for path in paths]

    assert {response.status_code for response in responses} == {200}
    for text in (SECRET, "Skin tint", str(booking.id)):
        assert not any(text in response.text for response in responses)
    assert (await other_artist.api.get(f"/clients?search={SECRET}")).json()["items"] == []


async def test_another_artist_cannot_change_the_records(factory, artist, client, booking):
    other_artist = await factory.create_artist()
    await factory.create_booking(other_artist, client)

    await other_artist.api.put(f"/bookings/{booking.id}/note", json={"privateNotes": "changed"})
    await other_artist.api.patch(f"/clients/{client.id}/profile", json={"generalNotes": "changed"})

    for path in get_private_paths(booking):
        assert "changed" not in (await artist.api.get(path)).text


async def test_records_reach_neither_the_client_nor_a_notification(factory, client, booking):
    assert SECRET not in (await client.api.get("/client/bookings")).text
    assert await factory.list_rows(Notification) == []
