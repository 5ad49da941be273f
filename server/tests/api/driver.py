"""Sends a request to an operation of the OpenAPI document."""

import json
from dataclasses import dataclass
from urllib.parse import quote, urlencode

import httpx

from app.openapi import build_openapi_document
from app.resources import Resources
from tests.api.snapshot import read_snapshot, restore_snapshot

OPENAPI_DOCUMENT = build_openapi_document()
OPERATIONS = {
    operation["operationId"]: {"method": method, "path": path, **operation}
    for path, methods in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in methods.items()
}


def encode_text(value):
    """Unlike str.encode, lets a lone surrogate through, as invalid UTF-8."""
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


def build_request(api, operation, inputs, user):
    """`inputs` has the keys path, query, header, body and files. A bytes body is sent as it is."""
    path_values = {name: quote(encode_text(value)) for name, value in inputs["path"].items()}
    query = urlencode({name: encode_text(value) for name, value in inputs["query"].items()})
    headers = {"Authorization": f"Bearer {user.create_access_token()}"} if user else {}
    content = inputs["body"]
    if content is not None:
        headers["Content-Type"] = "application/json"
        content = content if isinstance(content, bytes) else json.dumps(content, default=str)
    return api.build_request(
        operation["method"],
        f"{operation['path'].format(**path_values)}?{query}",
        headers={name: encode_text(value) for name, value in (headers | inputs["header"]).items()},
        content=content,
        files=inputs["files"],
    )


@dataclass
class ApiDriver:
    api: httpx.AsyncClient
    resources: Resources
    snapshot: set

    async def send_request(self, operation_id, inputs, user):
        """Return the response and the rows afterwards, then undo what the request wrote."""
        request = build_request(self.api, OPERATIONS[operation_id], inputs, user)
        response = await self.api.send(request)
        rows = self.snapshot if request.method == "GET" else await read_snapshot(self.resources)
        if rows != self.snapshot:
            await restore_snapshot(self.resources, self.snapshot)
        return response, rows
