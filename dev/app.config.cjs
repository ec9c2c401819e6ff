const { createAppConfig } = require('tsx/cjs/api').require('../mobile/app.config.ts', __filename);

const IMAGE_DIRECTORY = '../mobile/assets/images';

module.exports = {
  ...createAppConfig(IMAGE_DIRECTORY),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: `${IMAGE_DIRECTORY}/favicon.png` },
};
