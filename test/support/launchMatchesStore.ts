import { createMatchesStore } from '../../src/stores/matchesStore';
import { createServices } from '../../src/stores/services';
import type { FakeDevice } from '../fakes/FakeDevice';

/** Loads only the matches store from `device`, and returns it with its services. */
export async function launchMatchesStore(device: FakeDevice) {
  const services = createServices(device.createAdapters());
  const store = createMatchesStore(services, () => []);
  await store.getState().load();
  return { ...services, store, getState: store.getState };
}
