module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { plugins: [require.resolve('./tests/support/importAsRequire')] } },
};
