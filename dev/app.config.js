// The development build is compiled from the root configuration. This root only serves bundles.
const { name, slug, scheme, platforms, userInterfaceStyle, web } = require('../app.config');

module.exports = {
  name,
  slug,
  scheme,
  platforms,
  userInterfaceStyle,
  web: { ...web, favicon: undefined },
};
