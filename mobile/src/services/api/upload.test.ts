import { createDeferred } from '../../../test/createDeferred';

type NativeRequest = { headers: Record<string, string>; body: { getParts: () => object[] } };

const mockNativeRequest = createDeferred<NativeRequest>();
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    sendRequest: (
      ...[, , , headers, body]: [string, string, string, NativeRequest['headers'], NativeRequest['body']]
    ) => mockNativeRequest.resolve({ headers, body }),
    addListener: () => ({ remove() {} }),
  },
}));

test("passes the file's uri to native networking as a multipart part", async () => {
  // axios selects its transport at import, so it is loaded again after React Native's globals are installed.
  jest.resetModules();
  Object.assign(globalThis, {
    XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
    FormData: require('react-native/Libraries/Network/FormData').default,
    navigator: { product: 'ReactNative' },
  });
  jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);
  require('./generated/client.gen').client.setConfig({ baseURL: 'https://api.test' });
  const photo = { uri: 'file:///cache/scale.jpg', name: 'photo.jpg', type: 'image/jpeg' };

  void require('./upload').sendPhoto(photo);

  const { headers, body } = await mockNativeRequest.promise;
  expect(body.getParts()).toMatchObject([{ fieldName: 'file', ...photo }]);
  // Android rejects any other explicit type; both platforms default to this one.
  expect(headers['content-type'] ?? 'multipart/form-data').toBe('multipart/form-data');
});
