// The native project comes from the root configuration. This one only lets Metro serve the dev build.
const { name, slug, scheme, version, platforms, ios, android } = require('expo/config').getConfig(
  `${__dirname}/../..`,
  { skipPlugins: true },
).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms,
  ios,
  android: { package: android.package },
};
