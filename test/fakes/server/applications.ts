import type { ArtistApplication, SocialHandle } from '../../../src/generated';

import { buildApplication } from './artistFixtures';
import { portfolioState } from './artists';
import { database, defineState } from './database';
import { buildError, defineRoute } from './routing';

/** Without a stored application, one is derived from the artist's status. */
export const applicationState = defineState(() => ({ latest: null as ArtistApplication | null }));

export const applicationHandlers = [
  defineRoute<ArtistApplication>('get', '/application', () => {
    const { status } = database.me;
    if (status === 'draft') {
      return buildError(404, 'not_found', "We couldn't find that application.");
    }
    return (
      applicationState.latest ??
      buildApplication({ status: status === 'rejected' ? 'rejected' : 'submitted' })
    );
  }),
  defineRoute<ArtistApplication>('post', '/application', ({ body }) => {
    const socialHandles: SocialHandle[] = body.socialHandles;
    const phoneIndex = socialHandles.findIndex(({ handle }) => /\d{7}/.test(handle));
    if (phoneIndex >= 0) {
      const message = "Personal contact details can't be shared.";
      const fields = { [`socialHandles.${phoneIndex}.handle`]: message };
      return buildError(422, 'invalid_input', message, fields);
    }
    if (database.me.status === 'applicant') {
      return buildError(409, 'application_open', 'Your application is already with us.');
    }
    if (portfolioState.images.length < 3) {
      return buildError(422, 'portfolio_too_small', 'Add at least 3 portfolio pictures.');
    }
    database.me.status = 'applicant';
    applicationState.latest = buildApplication({ id: 'application-2', socialHandles });
    return applicationState.latest;
  }),
];
