import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

function emailSender({ url, from }) {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return ({ to, text }) => transport.sendMail({ from, to, subject: 'Your sign-in code', text });
}

const smsSender =
  ({ url, token }) =>
  async ({ to, code, text }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify({ to, code, text }),
      // A redirect could carry the code to a plain-HTTP address.
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw Object.assign(new Error('The SMS gateway refused'), {
        code: `HTTP_${response.status}`,
      });
    }
  };

/** The senders of sign-in codes, each `({ to, code, text }) => Promise`, or undefined if not set up. */
export const codeDelivery = ({ smtp, sms }) => ({
  email: smtp && emailSender(smtp),
  sms: sms && smsSender(sms),
});
