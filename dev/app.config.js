module.exports = {
  name: 'Palier',
  slug: 'palier',
  scheme: 'palier',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};
