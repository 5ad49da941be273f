import type { OwnArtist, PortfolioItem, PortfolioPage } from '../../../src/generated';

import { buildPortfolioItem } from './artistFixtures';
import { database, defineState } from './database';
import { buildError, buildPage, defineRoute } from './routing';

export const portfolioState = defineState(() => ({ images: [] as PortfolioItem[] }));

export function addPortfolioImages(count: number) {
  portfolioState.images = Array.from({ length: count }, (_, index) =>
    buildPortfolioItem(`image-${index + 1}`),
  );
}

function updateMe(fields: Partial<OwnArtist>) {
  return Object.assign(database.me, fields);
}

function ensureEditablePortfolio() {
  if (database.me.status === 'applicant') {
    const message = "Your portfolio can't change while your application is in review.";
    throw buildError(409, 'portfolio_locked', message);
  }
}

export const artistHandlers = [
  defineRoute<OwnArtist>('put', '/me', ({ body }) => {
    if (/\d{7}/.test(body.bio)) {
      const message = "Personal contact details can't be shared.";
      return buildError(422, 'invalid_input', message, { bio: message });
    }
    return updateMe(body);
  }),
  defineRoute<OwnArtist>('put', '/me/preferences', ({ body }) => updateMe(body)),
  defineRoute<OwnArtist>('post', '/me/avatar', ({ body }) => updateMe({ avatarUrl: body.fileUri })),
  defineRoute<OwnArtist>('delete', '/me/avatar', () => updateMe({ avatarUrl: null })),
  defineRoute<PortfolioPage>('get', '/portfolio', () => buildPage(portfolioState.images)),
  // The id of an uploaded image is the URI of its file.
  defineRoute<PortfolioItem>('post', '/portfolio', ({ body }) => {
    ensureEditablePortfolio();
    const image = buildPortfolioItem(body.fileUri);
    portfolioState.images.push(image);
    return image;
  }),
  defineRoute('put', '/portfolio/order', ({ body }) => {
    ensureEditablePortfolio();
    portfolioState.images = body.imageIds.map(buildPortfolioItem);
  }),
  defineRoute('delete', '/portfolio/:imageId', ({ params }) => {
    ensureEditablePortfolio();
    if (database.me.status === 'approved' && portfolioState.images.length <= 3) {
      const message = 'Keep at least 3 portfolio pictures. Add another one first.';
      throw buildError(409, 'portfolio_too_small', message);
    }
    portfolioState.images = portfolioState.images.filter(({ id }) => id !== params.imageId);
  }),
];
