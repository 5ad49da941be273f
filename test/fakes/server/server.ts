import { setupServer } from 'msw/node';

import { accountHandlers } from './accounts';
import { applicationHandlers } from './applications';
import { artistHandlers } from './artists';
import { authHandlers } from './auth';
import { availabilityHandlers } from './availability';
import { bookingHandlers } from './bookings';
import { callHandlers } from './calls';
import { clientHandlers } from './clients';
import { directorHandlers } from './director';
import { homeHandlers } from './home';
import { messageHandlers } from './messages';
import { noteHandlers } from './notes';
import { notificationHandlers } from './notifications';
import { supportHandlers } from './support';

/** The in-memory server: the app's routes and their status rules. */
export const server = setupServer(
  ...accountHandlers,
  ...applicationHandlers,
  ...artistHandlers,
  ...authHandlers,
  ...availabilityHandlers,
  ...bookingHandlers,
  ...callHandlers,
  ...clientHandlers,
  ...directorHandlers,
  ...homeHandlers,
  ...messageHandlers,
  ...noteHandlers,
  ...notificationHandlers,
  ...supportHandlers,
);
