from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel


class PasswordReset(SQLModel, table=True):
    """The reset in progress for an account. A repeated request reuses the row."""

    __tablename__ = "password_reset"
    __table_args__ = (Index(None, "mail_due_at", postgresql_where=text("mail_due_at IS NOT NULL")),)

    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", primary_key=True)
    requested_at: datetime
    # The next attempt to send a code; NULL when none is owed.
    mail_due_at: datetime | None = None
    # Both are NULL until the worker generates the code.
    code_hash: str | None = None
    code_expires_at: datetime | None = None
    # Counts across codes, so that requesting another code grants no more guesses.
    failure_count: int = 0
    failure_window_ends_at: datetime
