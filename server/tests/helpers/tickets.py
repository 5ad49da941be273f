async def create_ticket(artist, headers=None, **fields):
    body = {"category": "app_problem", "description": "The timer froze.", **fields}
    return await artist.api.post("/tickets", json=body, headers=headers)


async def create_ticket_id(artist, **fields):
    return (await create_ticket(artist, **fields)).json()["id"]
