"""Create extensions"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    # btree_gist serves the overlap constraint on bookings; pg_trgm and unaccent serve name search.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    # An index needs an immutable function, which unaccent is only with a fixed dictionary.
    op.execute(
        "CREATE FUNCTION fold_text(text) RETURNS text LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE"
        " AS $$ SELECT lower(public.unaccent('public.unaccent', $1)) $$"
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION fold_text")
    op.execute("DROP EXTENSION unaccent")
    op.execute("DROP EXTENSION pg_trgm")
    op.execute("DROP EXTENSION btree_gist")
