export default {
  input: '../backend/openapi.json',
  output: 'src/services/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/sdk',
    // The generated infinite options lose the page type; see createCursorQueryOptions.
    { name: '@tanstack/react-query', queryKeys: { tags: true }, infiniteQueryOptions: false, infiniteQueryKeys: false },
  ],
};
