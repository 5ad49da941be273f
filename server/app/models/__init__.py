"""SQLModel tables, one subject a module."""

import importlib
import pkgutil

# Imported first: it sets the naming convention that each table reads when it is defined.
from app.models import base as base


def import_all_models() -> None:
    """Register every table in SQLModel.metadata, for Alembic."""
    for module in pkgutil.iter_modules(__path__):
        importlib.import_module(f"{__name__}.{module.name}")
