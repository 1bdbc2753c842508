import { setImmediate as waitForMacrotask } from 'node:timers/promises';

import { createFakeServices } from '../../test/fakes/fake-services';
import { createFlagsStore, getPreferredLogMode, setPreferredLogMode } from './flags-store';

async function createHydratedStore(services) {
  const store = createFlagsStore(services);
  await waitForMacrotask();
  return store;
}

test('setting a flag before the stored flags are read keeps them in storage', async () => {
  const services = createFakeServices();
  setPreferredLogMode(await createHydratedStore(services), 'project-1', 'total');

  createFlagsStore(services).setState({ cachedAppearance: 'dark' });
  await waitForMacrotask();

  expect(getPreferredLogMode(await createHydratedStore(services), 'project-1')).toBe('total');
});
