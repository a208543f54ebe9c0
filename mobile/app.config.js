/** Returns EXPO_PUBLIC_API_URL without a trailing slash. Throws if it is missing or cleartext, which fails the build. */
function readApiUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL, got "${apiUrl}". For a local API, use "npm run dev".`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

module.exports = ({ config }) => ({ ...config, extra: { apiUrl: readApiUrl() } });
