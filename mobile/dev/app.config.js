const { expo } = require('../app.json');

// Asset paths in app.json are relative to the parent directory.
const appConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...appConfig,
  name: 'Lipat (dev)',
  slug: 'lipat-dev',
  platforms: [...appConfig.platforms, 'web'],
};
