async def list_pages(user, path, **params):
    """Follow `nextCursor` to the end, and return the items of each page."""
    pages = [(await user.api.get(path, params=params)).raise_for_status().json()]
    while cursor := pages[-1]["nextCursor"]:
        response = await user.api.get(path, params={**params, "cursor": cursor})
        pages.append(response.raise_for_status().json())
    return [page["items"] for page in pages]
