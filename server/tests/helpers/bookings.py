async def request_booking(client, artist, start_at, headers=None, **fields):
    body = {"artistId": str(artist.id), "startAt": start_at, **fields}
    return await client.api.post("/client/bookings", json=body, headers=headers)
