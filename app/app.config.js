export default ({ config }) => ({
  ...config,
  extra: {
    apiUrl: process.env.API_URL,
    sentryDsn: process.env.SENTRY_DSN,
    // In development the backend is on the computer that serves the app, at this port.
    devBackendPort: process.env.DEV_BACKEND_PORT,
  },
});
