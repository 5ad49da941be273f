"""Labels, beauty profiles, notes and products for the busy artist's history."""

import random

from app.clients.profiles import update_profile
from app.clients.schemas import BeautyProfileUpdate
from app.models.booking import BookingStatus
from app.models.session_note import SessionNote
from dev.seed.context import SeedContext

PROFILES = {
    "priya": {
        "label": "Sister's wedding in June",
        "skin_tone": "tan",
        "undertone": "warm",
        "skin_type": "combination",
        "sensitivities": "Fragrance, lash glue",
        "shade_matches": "Skin tint 11, concealer in Caramel",
        "general_notes": "Left-handed. Learns fastest when I mirror her.",
    },
    "jules": {
        "label": "Gallery curator",
        "skin_tone": "fair",
        "undertone": "cool",
        "skin_type": "dry",
        "shade_matches": "Foundation 1C1",
        "general_notes": "Wears glasses. Wants one strong feature and nothing else.",
    },
    "noor": {
        "label": "Cabin crew",
        "skin_tone": "medium",
        "undertone": "olive",
        "skin_type": "oily",
        "sensitivities": "Coconut oil",
        "general_notes": "Everything has to last a 14-hour flight.",
    },
    "elena": {"skin_tone": "light", "undertone": "neutral", "skin_type": "normal"},
    "grace": {
        "label": "On camera for work",
        "skin_tone": "deep",
        "undertone": "neutral",
        "skin_type": "combination",
        "shade_matches": "Foundation 460, orange corrector",
        "general_notes": "Avoid silica powder: it flashes back under her ring light.",
    },
    "tomoko": {
        "skin_tone": "light",
        "undertone": "warm",
        "skin_type": "dry",
        "sensitivities": "Nickel (lash curlers)",
        "general_notes": "Wears contacts, so nothing on the waterline.",
    },
    "aisha": {"label": "Bride, September", "skin_tone": "rich", "undertone": "cool"},
    "hannah": {"skin_tone": "porcelain", "skin_type": "dry", "sensitivities": "Lanolin"},
    "meera": {"skin_tone": "dark", "undertone": "warm", "shade_matches": "NC44"},
}
# Each booking takes one private note of the entry whose key occurs in its goal.
NOTES = {
    "Soft glam": [
        "Blends too high: remind her to keep eyes open and chin level.",
        "Much softer edges this time. Next: lashes, and a timed run-through.",
    ],
    "office face": [
        "Down to seven minutes. Brows take the longest, so start there.",
        "Prefers fingers to brushes. Skipped powder and liked the finish.",
    ],
    "Winged liner": [
        "Map the wing with eyes open. Her left lid folds lower than her right.",
        "Shadow first, then liner, gave her the confidence. Elbow on the table.",
    ],
    "dark circles": [
        "Uses three times the corrector she needs. Inner corner only.",
        "Let the concealer sit for a minute before blending. No creasing today.",
    ],
    "red lip": [
        "Overdraws the cupid's bow. Starting with an X helped.",
        "Blot, powder through a tissue, second coat. Survived her coffee.",
    ],
    "Base": [
        "Two thin layers beat one thick one. Powder the T-zone only.",
        "Her moisturizer pills under primer: wait five minutes between them.",
    ],
    "Party eyes": [
        "Eyes before base, because of the fallout. Loved the bronze.",
        "Half lashes went on first try. Ready for a cut crease.",
    ],
    "contour": [
        "Places bronzer too low. Aim from the top of the ear and blend upward.",
        "Check in daylight: her bathroom light hides the edges.",
    ],
}
EXTRA_PRODUCTS = ["Small tapered blending brush", "Hydrating mist", "Damp makeup sponge"]
NOTE_PROBABILITY = 0.85


async def seed_client_records(context: SeedContext) -> None:
    artist_id = context.artists["amara"].id
    for client_key, fields in PROFILES.items():
        update = BeautyProfileUpdate.model_validate(fields)
        await update_profile(context.session, artist_id, context.clients[client_key].id, update)

    generator = random.Random(11)
    for booking in context.bookings:
        if booking.status is not BookingStatus.COMPLETED or generator.random() > NOTE_PROBABILITY:
            continue
        notes = next(notes for key, notes in NOTES.items() if key in booking.goal_note)
        products = [*booking.client_products.splitlines()[:2], generator.choice(EXTRA_PRODUCTS)]
        context.session.add(
            SessionNote(
                booking_id=booking.id,
                private_notes=generator.choice(notes),
                private_notes_version=1,
                recommended_products="\n".join(products),
                recommended_products_version=1,
            )
        )
