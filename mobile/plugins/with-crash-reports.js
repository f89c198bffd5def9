const { withSentry } = require('@sentry/react-native/expo');

/** Sentry's plugin adds an upload step that fails the build of anyone with no Sentry account. */
module.exports = (config) => (process.env.EXPO_PUBLIC_SENTRY_DSN ? withSentry(config) : config);
