module.exports = {
  name: 'Twinleaf',
  slug: 'twinleaf',
  version: require('../../app.json').expo.version,
  platforms: ['web'],
};
