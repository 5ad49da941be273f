"""Every router of the API."""

from app.account_deletion.router import router as account_deletion_router
from app.applications.router import router as applications_router
from app.artists.client_router import router as artists_client_router
from app.artists.router import router as artists_router
from app.auth.router import router as auth_router
from app.availability.client_router import router as availability_client_router
from app.availability.router import router as availability_router
from app.bookings.client_router import router as bookings_client_router
from app.bookings.router import router as bookings_router
from app.calls.router import router as calls_router
from app.clients.router import router as clients_router
from app.director.router import router as director_router
from app.earnings.router import router as earnings_router
from app.events.router import router as events_router
from app.home.router import router as home_router
from app.images.router import router as images_router
from app.messages.router import router as messages_router
from app.monitoring.router import router as monitoring_router
from app.notes.router import router as notes_router
from app.notifications.router import router as notifications_router
from app.password_reset.router import router as password_reset_router
from app.portfolio.router import router as portfolio_router
from app.support.router import router as support_router

# Routes are matched in order, so the most requested come first.
ROUTERS = [
    bookings_router,
    home_router,
    artists_router,
    auth_router,
    account_deletion_router,
    applications_router,
    artists_client_router,
    availability_client_router,
    availability_router,
    bookings_client_router,
    calls_router,
    clients_router,
    director_router,
    earnings_router,
    events_router,
    images_router,
    messages_router,
    monitoring_router,
    notes_router,
    notifications_router,
    password_reset_router,
    portfolio_router,
    support_router,
]
