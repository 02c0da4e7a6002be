const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, so a change must invalidate the transform cache.
  cacheVersion: [process.env.LOTLANE_API_URL, process.env.LOTLANE_WEBSITE_URL].join(),
  resolver: { blockList: [/[/\\]server[/\\]\.(venv|mypy_cache|uploads)[/\\].*/, /[/\\]test-results[/\\].*/] },
});
