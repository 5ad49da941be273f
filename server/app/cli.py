"""Operator commands: `python -m app.cli --help`."""

import asyncio
import json
import sys
from typing import Annotated

import typer
from pydantic import ValidationError

from app.auth.accounts import create_director_account
from app.auth.schemas import SignupRequest
from app.core.clock import get_current_time
from app.core.database import Database
from app.core.errors import ConflictError
from app.core.settings import DatabaseSettings, load_settings
from app.openapi import build_openapi_document

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


async def store_director(credentials: SignupRequest) -> None:
    database = Database(load_settings(DatabaseSettings).sqlalchemy_url)
    try:
        async with database.open_write_session.begin() as session:
            await create_director_account(
                session, credentials.email, credentials.password, get_current_time()
            )
    finally:
        await database.close()


@cli.command()
def create_director(
    email: str,
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create a beauty director's account."""
    if password_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        credentials = SignupRequest(email=email, password=password, accepted_terms=True)
        asyncio.run(store_director(credentials))
    except ValidationError as error:
        detail = error.errors()[0]
        raise SystemExit(f"Invalid {detail['loc'][0]}: {detail['msg']}") from None
    except ConflictError:
        raise SystemExit(f"An account with email={email} already exists.") from None
    typer.echo(f"Created director {credentials.email}")


@cli.command()
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(build_openapi_document(), indent=2))


if __name__ == "__main__":
    cli()
