export { fakeApi } from './api/FakeApi';
export { FakeApiError } from './api/FakeApiError';
export { returnToForeground, setOnline } from './connectivity';
export { createDeferred } from './createDeferred';
export { buildConfig, buildUser } from './factories/session';
export { fakeDevice } from './fakeDevice';
export { fakeSocket } from './FakeSocket';
export { renderScreen } from './renderScreen';
