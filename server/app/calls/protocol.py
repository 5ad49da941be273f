from pydantic import BaseModel

SOCKET_MODELS: list[type[BaseModel]] = []
