import AsyncStorage from '@react-native-async-storage/async-storage';
import { backend } from '../config/settings';
import { createClock } from '../services/clock';
import { noteFailedRequest } from '../services/crashReports';
import { createTransport } from '../services/transport';
import { reportOnline } from './connection';
import { toast } from './feedback';
import { currentMembership, endSession, updateSession, useSession } from './session';

export const clock = createClock({ storage: AsyncStorage });

const transport = createTransport({
  baseUrl: backend.url,
  fetch: (...request) => fetch(...request),
  clock,
  onExchange(exchange) {
    reportOnline(exchange.status !== undefined);
    if (!(exchange.status < 400)) noteFailedRequest(exchange);
  },
});

/** A request with its own `token` and `businessId`, whose refusal can end or change the session. */
export async function request(options) {
  try {
    return await transport(options);
  } catch (error) {
    const isCurrent = options.token && options.token === useSession.getState().token;
    if (isCurrent && error.code === 'not_signed_in') {
      toast('You were signed out. Sign in again to continue.');
      await endSession();
    }
    // If this fails, the next refusal asks again.
    if (isCurrent && error.code === 'no_membership') refreshAccount().catch(() => {});
    throw error;
  }
}

function call(method, path, options) {
  const session = useSession.getState();
  const { businessId } = currentMembership(session) ?? {};
  return request({ method, path, token: session.token, businessId, ...options });
}

/** Requests as the signed-in user, to the open business. */
export const api = {
  get: (path, options) => call('GET', path, options),
  post: (path, body) => call('POST', path, { body }),
  patch: (path, body) => call('PATCH', path, { body }),
  delete: (path) => call('DELETE', path),
};

/** Fetches the user's memberships again and, given `businessId`, opens that business. */
export async function refreshAccount(businessId) {
  const { token } = useSession.getState();
  const account = await api.get('/account');
  const session = useSession.getState();
  const changed = businessId || JSON.stringify(account) !== JSON.stringify(session.account);
  if (changed && token === session.token) {
    // Pinned, so that a newly approved membership does not take over the screen.
    await updateSession({
      account,
      businessId: businessId ?? currentMembership(session)?.businessId,
    });
  }
  return account;
}
