// Only the web build is served under /app/. On a phone the prefix would end up in the assets' paths.
module.exports = ({ config }) => ({ ...config, experiments: { baseUrl: process.env.WEB_BASE_URL } });
