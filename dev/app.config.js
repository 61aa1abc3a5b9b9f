const { expo } = require('../app.json');

// The native settings hold paths relative to the repository root, and Expo Go uses none of them.
const { name, slug, version, scheme, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
