"""The access rules that a route can declare, as the outcome for each kind of caller."""

from dataclasses import dataclass

# Attribute names of the scenario. None of these users owns the resource under test.
APPROVED_ARTISTS = frozenset({"other_artist"})
ARTISTS = APPROVED_ARTISTS | {"applicant", "suspended_artist"}
CLIENTS = frozenset({"other_client"})
DIRECTORS = frozenset({"director"})
USERS = ARTISTS | CLIENTS | DIRECTORS
CALLERS = USERS | {"anonymous"}


@dataclass(frozen=True)
class AccessRule:
    admitted_callers: frozenset
    # The attribute name of a user whose request succeeds.
    authorized_user: str
    # The request names a resource of `authorized_user`, so an admitted caller gets 404.
    is_owner_only: bool = False

    def get_refusal_status(self, caller):
        """Return None when the rule lets `caller` through."""
        if caller not in self.admitted_callers:
            return 401 if caller == "anonymous" else 403
        return 404 if self.is_owner_only else None


PUBLIC = AccessRule(CALLERS, "anonymous")
ANY_USER = AccessRule(USERS, "artist")
ARTIST_OR_DIRECTOR = AccessRule(ARTISTS | DIRECTORS, "artist")
ANY_ARTIST = AccessRule(ARTISTS, "artist")
# The route admits any artist, and its service refuses a suspended one.
UNSUSPENDED_ARTIST = AccessRule(ARTISTS - {"suspended_artist"}, "artist")
APPROVED_ARTIST = AccessRule(APPROVED_ARTISTS, "artist")
ANY_CLIENT = AccessRule(CLIENTS, "client")
DIRECTOR = AccessRule(DIRECTORS, "director")
OWNING_ARTIST = AccessRule(ARTISTS, "artist", is_owner_only=True)
OWNING_APPROVED_ARTIST = AccessRule(APPROVED_ARTISTS, "artist", is_owner_only=True)
OWNING_CLIENT = AccessRule(CLIENTS, "client", is_owner_only=True)
