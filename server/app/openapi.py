"""Builds the OpenAPI document, WebSocket messages included."""

from typing import Any

from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from app.calls.protocol import SOCKET_MODELS as CALL_SOCKET_MODELS
from app.events.schemas import EventSocketCommand, ServerEvent
from app.main import build_api

SOCKET_MODELS: list[type[BaseModel]] = [ServerEvent, EventSocketCommand, *CALL_SOCKET_MODELS]


def build_openapi_document() -> dict[str, Any]:
    document = build_api().openapi()
    _, socket_schemas = models_json_schema(
        [(model, "serialization") for model in SOCKET_MODELS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = socket_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
