import { createTransport } from 'nodemailer';

const STALL_MS = 7000;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Returns a function that sends one message, and rejects if the server refuses or stalls. */
export function smtpSender({ smtpUrl, mailFrom, supportEmail, production }) {
  const { hostname, searchParams } = new URL(smtpUrl);
  const transport = createTransport(
    {
      url: smtpUrl,
      // Whoever reads a link gets the account.
      requireTLS: production && !LOOPBACK.test(hostname) && !searchParams.has('requireTLS'),
      dnsTimeout: STALL_MS,
      connectionTimeout: STALL_MS,
      greetingTimeout: STALL_MS,
      socketTimeout: STALL_MS,
    },
    { from: { name: 'Land Description Locator', address: mailFrom }, replyTo: supportEmail },
  );
  return (message) => transport.sendMail(message);
}
