"""The access rule and a valid request of every operation in the OpenAPI document.

A new route needs a row here.
"""

import httpx

from tests.api import access_rules as rules
from tests.helpers.images import encode_image

IMAGE_FILES = {"file": ("picture.jpg", encode_image(), "image/jpeg")}
REASON = {"reason": "Something came up"}
MESSAGE = {"body": "See you soon"}
DATE_RANGE = {"from": "2027-02-01T00:00:00Z", "to": "2027-02-08T00:00:00Z"}


class Route:
    def __init__(self, rule, path=None, *, query=None, body=None, files=None, user=None):
        """`user` overrides the rule's `authorized_user`."""
        self.rule = rule
        self.authorized_user = user or rule.authorized_user
        self.inputs = {
            "path": path or {},
            "query": query or {},
            "header": {},
            "body": body,
            "files": files,
        }


def build_account_routes(scenario):
    signup = {"email": "new@example.com", "password": "a long password", "acceptedTerms": True}
    refresh_token = {"refreshToken": scenario.refresh_token}
    notification_filter = {"kind": "message_received", "subjectId": scenario.booking.id}
    return {
        "get_health": Route(rules.PUBLIC),
        "sign_up_artist": Route(rules.PUBLIC, body=signup),
        "sign_up_client": Route(rules.PUBLIC, body=signup | {"firstName": "Al", "timeZone": "UTC"}),
        "log_in": Route(rules.PUBLIC, body=scenario.login),
        "refresh_tokens": Route(rules.PUBLIC, body=refresh_token),
        "log_out": Route(rules.PUBLIC, body=refresh_token),
        "request_password_reset": Route(rules.PUBLIC, body={"email": scenario.artist.email}),
        "reset_password": Route(rules.PUBLIC, body=scenario.login | {"code": scenario.reset_code}),
        "delete_account": Route(rules.ANY_USER, body={"password": scenario.artist.password}),
        "register_device": Route(rules.ANY_USER, body={"pushPlayerId": "a1", "platform": "ios"}),
        "list_notifications": Route(rules.ANY_USER),
        "list_pending_notifications": Route(rules.ANY_USER),
        "list_upcoming_reminders": Route(rules.ANY_USER),
        "acknowledge_notifications": Route(
            rules.ANY_USER, body={"ids": [scenario.notification.id]}
        ),
        "mark_notifications_read": Route(rules.ANY_USER, body=notification_filter),
    }


def build_profile_routes(scenario):
    profile = {
        "displayName": "Amara",
        "bio": "Bridal first",
        "specialties": ["bridal"],
        "priceCents": 4500,
        "currency": "EUR",
        "sessionMinutes": 45,
        "timeZone": "Europe/Berlin",
    }
    preferences = {"timeZone": "Asia/Tokyo", "isAcceptingBookings": False}
    handles = {"socialHandles": [{"platform": "instagram", "handle": "amara"}]}
    image_ids = [image["id"] for image in reversed(scenario.images)]
    image_url = httpx.URL(scenario.permanent_images[0]["url"])
    image_path = {"storage_path": image_url.path.removeprefix("/images/")}
    return {
        "get_me": Route(rules.ARTIST_OR_DIRECTOR),
        "update_profile": Route(rules.UNSUSPENDED_ARTIST, body=profile),
        "update_preferences": Route(rules.ARTIST_OR_DIRECTOR, body=preferences),
        "upload_avatar": Route(rules.UNSUSPENDED_ARTIST, files=IMAGE_FILES),
        "remove_avatar": Route(rules.ANY_ARTIST),
        "get_portfolio": Route(rules.ANY_ARTIST),
        "add_portfolio_image": Route(rules.UNSUSPENDED_ARTIST, files=IMAGE_FILES),
        "reorder_portfolio": Route(rules.UNSUSPENDED_ARTIST, body={"imageIds": image_ids}),
        "remove_portfolio_image": Route(rules.OWNING_ARTIST, {"image_id": image_ids[0]}),
        # The signature is the credential.
        "download_image": Route(rules.PUBLIC, image_path, query=dict(image_url.params)),
        "get_latest_application": Route(rules.ANY_ARTIST, user="applicant"),
        "submit_application": Route(rules.UNSUSPENDED_ARTIST, body=handles, user="rejected_artist"),
    }


def build_booking_routes(scenario):
    booking = {"booking_id": scenario.booking.id}
    request = {"booking_id": scenario.request.id}
    live_booking = {"booking_id": scenario.live_booking.id}
    last_message = {"lastMessageId": scenario.message["id"]}
    row = {"weekday": 1, "startMinute": 540, "endMinute": 720, "exceptionDate": "2027-02-08"}
    availability = {"rows": [row | {"isBlocked": False}], "bufferMinutes": 15, "minNoticeHours": 2}
    note = {"privateNotes": "Went well", "recommendedProducts": "Cream blush"}
    return {
        "get_home": Route(rules.APPROVED_ARTIST),
        "get_earnings": Route(rules.APPROVED_ARTIST),
        "get_availability": Route(rules.APPROVED_ARTIST),
        "replace_availability": Route(rules.APPROVED_ARTIST, body=availability),
        "list_bookings": Route(rules.ANY_ARTIST),
        "list_booking_day_counts": Route(rules.ANY_ARTIST, query=DATE_RANGE),
        "get_booking": Route(rules.OWNING_ARTIST, booking),
        "accept_booking": Route(rules.OWNING_APPROVED_ARTIST, request),
        "decline_booking": Route(rules.OWNING_APPROVED_ARTIST, request, body=REASON),
        "cancel_booking": Route(rules.OWNING_APPROVED_ARTIST, booking, body=REASON),
        "create_room": Route(rules.OWNING_APPROVED_ARTIST, live_booking),
        "end_call": Route(rules.OWNING_APPROVED_ARTIST, live_booking),
        "list_messages": Route(rules.OWNING_ARTIST, booking),
        "send_message": Route(rules.OWNING_APPROVED_ARTIST, booking, body=MESSAGE),
        "mark_messages_read": Route(rules.OWNING_ARTIST, booking, body=last_message),
        "get_session_note": Route(rules.OWNING_APPROVED_ARTIST, booking),
        "save_session_note": Route(rules.OWNING_APPROVED_ARTIST, booking, body=note),
    }


def build_client_record_routes(scenario):
    client = {"client_id": scenario.client.id}
    return {
        "list_clients": Route(rules.APPROVED_ARTIST),
        "list_blocked_clients": Route(rules.APPROVED_ARTIST),
        "get_client_detail": Route(rules.OWNING_APPROVED_ARTIST, client),
        "list_client_history": Route(rules.OWNING_APPROVED_ARTIST, client),
        "get_beauty_profile": Route(rules.OWNING_APPROVED_ARTIST, client),
        "update_beauty_profile": Route(rules.OWNING_APPROVED_ARTIST, client, body={"label": "Mom"}),
        "block_client": Route(rules.OWNING_APPROVED_ARTIST, client),
        "unblock_client": Route(rules.OWNING_APPROVED_ARTIST, client),
    }


def build_client_app_routes(scenario):
    artist = {"artist_id": scenario.artist.id}
    booking = {"booking_id": scenario.booking.id}
    last_message = {"lastMessageId": scenario.message["id"]}
    request = {"artistId": scenario.artist.id, "startAt": "2027-02-10T10:00:00Z"}
    return {
        "list_artists": Route(rules.ANY_CLIENT),
        "get_listed_artist": Route(rules.ANY_CLIENT, artist),
        "list_slots": Route(rules.ANY_CLIENT, artist, query=DATE_RANGE),
        "list_client_bookings": Route(rules.ANY_CLIENT),
        "request_booking": Route(rules.ANY_CLIENT, body=request),
        "get_client_booking": Route(rules.OWNING_CLIENT, booking),
        "cancel_client_booking": Route(rules.OWNING_CLIENT, booking, body=REASON),
        "create_client_room": Route(rules.OWNING_CLIENT, {"booking_id": scenario.live_booking.id}),
        "list_incoming_calls": Route(rules.ANY_CLIENT),
        "list_client_messages": Route(rules.OWNING_CLIENT, booking),
        "send_client_message": Route(rules.OWNING_CLIENT, booking, body=MESSAGE),
        "mark_client_messages_read": Route(rules.OWNING_CLIENT, booking, body=last_message),
    }


def build_support_routes(scenario):
    ticket = {"ticket_id": scenario.ticket["id"]}
    new_ticket = {
        "category": "other",
        "description": "A question about pay",
        "bookingId": scenario.booking.id,
        "screenshotId": scenario.screenshot["id"],
    }
    return {
        "list_tickets": Route(rules.ANY_ARTIST),
        "create_ticket": Route(rules.OWNING_ARTIST, body=new_ticket),
        "upload_screenshot": Route(rules.ANY_ARTIST, files=IMAGE_FILES),
        "get_ticket": Route(rules.OWNING_ARTIST, ticket),
        "list_ticket_replies": Route(rules.OWNING_ARTIST, ticket),
        "reply_to_ticket": Route(rules.OWNING_ARTIST, ticket, body=MESSAGE),
        "close_ticket": Route(rules.OWNING_ARTIST, ticket),
        "list_director_tickets": Route(rules.DIRECTOR),
        "get_director_ticket": Route(rules.DIRECTOR, ticket),
        "list_director_ticket_replies": Route(rules.DIRECTOR, ticket),
        "answer_ticket": Route(rules.DIRECTOR, ticket, body=MESSAGE),
        "close_director_ticket": Route(rules.DIRECTOR, ticket),
    }


def build_director_routes(scenario):
    application = {"application_id": scenario.application.id}
    artist = {"artist_id": scenario.artist.id}
    return {
        "list_open_applications": Route(rules.DIRECTOR),
        "open_application": Route(rules.DIRECTOR, application),
        "approve_application": Route(rules.DIRECTOR, application),
        "reject_application": Route(rules.DIRECTOR, application, body=REASON),
        "list_roster": Route(rules.DIRECTOR),
        "get_artist_review": Route(rules.DIRECTOR, artist),
        "list_director_actions": Route(rules.DIRECTOR, artist),
        "suspend_artist": Route(rules.DIRECTOR, artist, body=REASON),
        "reinstate_artist": Route(rules.DIRECTOR, {"artist_id": scenario.suspended_artist.id}),
        "dismiss_flag": Route(rules.DIRECTOR, artist | {"flag_id": scenario.flag.id}),
    }


def build_route_table(scenario):
    return (
        build_account_routes(scenario)
        | build_profile_routes(scenario)
        | build_booking_routes(scenario)
        | build_client_record_routes(scenario)
        | build_client_app_routes(scenario)
        | build_support_routes(scenario)
        | build_director_routes(scenario)
    )
