from uuid import UUID

from fastapi import APIRouter, UploadFile

from app.dependencies import AnyArtist, AppResources, IdempotencyKey, Now, Session
from app.images.dependencies import UrlSigner, receive_image
from app.portfolio import service
from app.portfolio.queries import build_portfolio_item, fetch_portfolio
from app.portfolio.schemas import PortfolioItem, PortfolioOrder, PortfolioPage

router = APIRouter(tags=["portfolio"])


@router.get("/portfolio")
async def get_portfolio(artist: AnyArtist, session: Session, signer: UrlSigner) -> PortfolioPage:
    return PortfolioPage(items=await fetch_portfolio(session, artist.id, signer), next_cursor=None)


@router.post("/portfolio", status_code=201)
async def add_portfolio_image(
    file: UploadFile,
    artist: AnyArtist,
    session: Session,
    resources: AppResources,
    signer: UrlSigner,
    now: Now,
    idempotency_key: IdempotencyKey = None,
) -> PortfolioItem:
    upload = await receive_image(file, artist, session, resources)
    image = await service.add_image(
        session, resources.storage, artist.id, upload, idempotency_key, now
    )
    return build_portfolio_item(image.model_dump(), signer)


@router.put("/portfolio/order", status_code=204)
async def reorder_portfolio(body: PortfolioOrder, artist: AnyArtist, session: Session) -> None:
    await service.reorder_images(session, artist.id, body.image_ids)


@router.delete("/portfolio/{image_id}", status_code=204)
async def remove_portfolio_image(
    image_id: UUID, artist: AnyArtist, session: Session, resources: AppResources
) -> None:
    await service.remove_image(session, resources.storage, artist.id, image_id)
