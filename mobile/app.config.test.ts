const createConfig = require('./app.config');

test.each(['', 'http://api.example.com', 'api.example.com'])('refuses to build with the API address "%s"', (apiUrl) => {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  expect(() => createConfig({ config: {} })).toThrow(`EXPO_PUBLIC_API_URL must be an https:// URL, got "${apiUrl}"`);
});

test('removes a trailing slash from the API address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';
  expect(createConfig({ config: { name: 'Lipat' } })).toEqual({
    name: 'Lipat',
    extra: { apiUrl: 'https://api.example.com' },
  });
});
