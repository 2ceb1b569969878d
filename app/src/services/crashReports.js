import * as Sentry from '@sentry/react-native';

const FAILED_REQUEST = 'failed-request';
let reporting = false;

/** "/invites/AB23CD45?x=1" gives "/invites/:id". */
const routeOf = (path) =>
  path.replace(/\?.*/, '').replace(/^(\/[^/]+)\/[^/]*[\dA-Z][^/]*/, '$1/:id');

// Sentry takes any later line of a message that has a slash in it for a frame of the stack.
const isCode = (frame) => frame.colno !== undefined;

const withoutText = ({ type, mechanism, stacktrace }) => ({
  type,
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: stacktrace && { frames: stacktrace.frames?.filter(isCode) },
});

/**
 * Rebuilds an event from the fields that are known to be safe. An error's message is left out, as
 * it can quote a name, an amount or a GSTIN: its type and stack say where to look.
 */
function safeEvent(event) {
  const values = event.exception?.values?.map(withoutText);
  if (!values) return null;
  const { event_id, timestamp, platform, level, release, environment, sdk, breadcrumbs } = event;
  const facts = { event_id, timestamp, platform, level, release, environment, sdk };
  return { ...facts, exception: { values }, breadcrumbs };
}

export function startCrashReports({ dsn, release }) {
  if (!dsn) return;
  Sentry.init({
    dsn,
    release,
    // The native SDKs send events of their own, which `beforeSend` never sees.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeBreadcrumb: (breadcrumb) => (breadcrumb.category === FAILED_REQUEST ? breadcrumb : null),
    beforeSend: safeEvent,
  });
  reporting = true;
}

export function reportCrash(error) {
  if (reporting) Sentry.captureException(error);
}

export function noteFailedRequest({ method, path, status }) {
  if (!reporting) return;
  const message = `${method} ${routeOf(path)} ${status ?? 'no reply'}`;
  Sentry.addBreadcrumb({ category: FAILED_REQUEST, level: 'warning', message });
}
