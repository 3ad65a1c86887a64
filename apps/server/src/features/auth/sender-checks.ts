import { z } from 'zod';
import { Finding, given, TIMEOUT_MS, type Check } from '../../base/check.ts';
import { downloadJson } from '../../base/net/download.ts';
import type { Config } from '../../base/settings/config.ts';
import { smtpTransport, twilioHeaders } from './code-senders.ts';

const twilioAccount = z.object({ status: z.string(), type: z.string() });
const twilioNumbers = z.object({
  incoming_phone_numbers: z.array(z.object({ capabilities: z.object({ sms: z.boolean() }) })),
});

async function tryTwilio({ TWILIO_URL, TWILIO_AUTH_TOKEN = '', TWILIO_FROM = '' }: Config, sid: string) {
  const options = { headers: twilioHeaders(sid, TWILIO_AUTH_TOKEN), timeoutMs: TIMEOUT_MS, maxBytes: 1_000_000 };
  const address = `${TWILIO_URL}/2010-04-01/Accounts/${sid}`;
  const { status, type } = await downloadJson(`${address}.json`, twilioAccount, options);
  if (status !== 'active') throw new Finding(`The account is ${status}. Reactivate it in Twilio’s console.`);
  if (type === 'Trial') throw new Finding('A trial account texts only numbers that you have verified. Upgrade it.');
  if (!TWILIO_FROM.startsWith('+'))
    return 'The account is active. TWILIO_FROM is no phone number, and was not checked.';

  const query = new URLSearchParams({ PhoneNumber: TWILIO_FROM });
  const owned = await downloadJson(`${address}/IncomingPhoneNumbers.json?${query}`, twilioNumbers, options);
  if (!owned.incoming_phone_numbers.some(({ capabilities }) => capabilities.sms)) {
    throw new Finding(`The account cannot send texts from ${TWILIO_FROM}. Set TWILIO_FROM to one of its SMS numbers.`);
  }
  return 'The account is active and owns TWILIO_FROM. Nothing was sent.';
}

export function senderChecks(config: Config): Check[] {
  return [
    {
      name: 'Mail',
      run: given(config.SMTP_URL, async (url) => {
        await (await smtpTransport(url)).verify();
        return 'The mail server took the connection. Nothing was sent.';
      }),
      fixes: {
        EAUTH: 'Check the user and password in SMTP_URL. Characters such as @ and / must be percent-encoded.',
        otherwise: 'Check the host and port of SMTP_URL: smtps:// is for port 465, smtp:// for 587.',
      },
    },
    {
      name: 'Twilio',
      run: given(config.TWILIO_ACCOUNT_SID, (sid) => tryTwilio(config, sid)),
      fixes: {
        401: 'Check TWILIO_ACCOUNT_SID and TWILIO_AUTH_TOKEN.',
        otherwise: 'Check TWILIO_ACCOUNT_SID, and that this machine can reach TWILIO_URL.',
      },
    },
  ];
}
