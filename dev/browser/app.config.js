module.exports = {
  name: 'Twinleaf',
  slug: 'twinleaf',
  version: require('../../package.json').version,
  platforms: ['web'],
};
