import { createAppServices } from '../../src/services/createAppServices';
import { createFakePlatform } from '../fakes/platform';
import { database } from '../fakes/server/database';

/** The app's services without any screen, signed in as `database.me`. */
export async function createSignedInServices() {
  const platform = createFakePlatform();
  const services = createAppServices(platform);
  await services.account.restore();
  await services.account.signIn(database.tokens);
  return { ...services, platform };
}
