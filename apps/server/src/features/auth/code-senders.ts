import type { Logger } from 'pino';
import { z } from 'zod';
import type { Config } from '../../base/settings/config.ts';
import { Refusal } from '../../base/http/refusal.ts';

const TIMEOUT_MS = 10_000;

export interface Codes {
  code: string;
  /** Too long to guess, so it works however many wrong codes were tried. */
  long?: string;
}

export interface CodeSender<Channel extends string = string> {
  channel: Channel;
  /** Throws a `Refusal` when the address is at fault, and anything else when the service is. */
  send: (to: string, codes: Codes) => Promise<void>;
}

const longLine = (long?: string) => (long ? ` Long code, if asked: ${long.match(/\d{4}/g)?.join(' ')}` : '');

/** It fits one text message of 160 characters. */
function wording({ code, long }: Codes): string {
  return `${code} is your Visual Ai Answer code. It works for 10 minutes. If you did not ask for it, ignore this message.${longLine(long)}`;
}

function logSender(log: Logger): CodeSender<'log'> {
  // The code has to show even where LOG_LEVEL hides everything else.
  const always = log.child({}, { level: 'info' });
  return {
    channel: 'log',
    send: async (to, { code, long }) => always.info(`Sign-in for ${to}, code: ${code}${longLine(long)}`),
  };
}

export async function smtpTransport(url: string) {
  const { createTransport } = await import('nodemailer');
  return createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
}

interface SmtpError {
  command?: string;
  response?: string;
}

/** "550 5.7.1": the reply code and, where there is one, the enhanced status of RFC 3463. */
const smtpCodes = /^\d{3}(?:[ -](\d\.\d+\.\d+))?/;
/** No such mailbox or domain, bad syntax, moved, a domain that takes no mail, and a disabled or full mailbox. */
const recipientFaults = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1', '5.2.2'];

/** A relay also refuses the sender, or a missing login, only once it hears the recipient. */
function isAddressAtFault({ command, response = '' }: SmtpError): boolean {
  if (command !== 'RCPT TO') return false;
  const status = smtpCodes.exec(response)?.[1];
  if (status) return recipientFaults.includes(status);
  return /^5(?:01|50|53)/.test(response) && !/relay|auth|sender/i.test(response.replace(/\S+@\S+/g, ''));
}

function smtpSender(url: string, from: string): CodeSender<'mail'> {
  return {
    channel: 'mail',
    async send(to, codes) {
      const transport = await smtpTransport(url);
      try {
        await transport.sendMail({
          from,
          to: { name: '', address: to },
          subject: `Your sign-in code: ${codes.code}`,
          text: wording(codes),
        });
      } catch (error) {
        if (isAddressAtFault(error as SmtpError)) {
          throw new Refusal(400, 'undeliverable', 'Mail cannot be delivered to that address. Check its spelling.');
        }
        // The reply's words may quote the address, so only its codes reach the log.
        throw Object.assign(error as Error, { status: smtpCodes.exec((error as SmtpError).response ?? '')?.[0] });
      }
    },
  };
}

const twilioReasons: Partial<Record<number, string>> = {
  21211: 'That is not a valid phone number. Check it and try again.',
  21408: 'Text messages cannot be sent to that country. Sign in with email instead.',
  21608:
    'This service may send text messages only to numbers that its operator has verified. Sign in with email instead.',
  21610: 'That number has opted out of our text messages. Sign in with email instead.',
  21612: 'Text messages from this service do not reach that number. Sign in with email instead.',
  21614: 'That number cannot receive text messages. Use a mobile number.',
};

export function twilioHeaders(account: string, token: string) {
  return { authorization: `Basic ${Buffer.from(`${account}:${token}`).toString('base64')}` };
}

function twilioSender(base: string, account: string, token: string, from: string): CodeSender<'sms'> {
  return {
    channel: 'sms',
    async send(to, codes) {
      const sender = from.startsWith('MG') ? 'MessagingServiceSid' : 'From';
      const response = await fetch(`${base}/2010-04-01/Accounts/${account}/Messages.json`, {
        method: 'POST',
        headers: twilioHeaders(account, token),
        body: new URLSearchParams({ To: to, [sender]: from, Body: wording(codes) }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (response.ok) return response.body?.cancel();
      const fault = z.object({ code: z.int() }).parse(await response.json()).code;
      const reason = twilioReasons[fault];
      if (reason) throw new Refusal(400, 'undeliverable', reason);
      throw Object.assign(new Error('Twilio refused the message'), { code: fault, status: response.status });
    },
  };
}

/** In production, a way of signing in that has no sender is not offered. */
export function chooseSenders(config: Config, log: Logger) {
  const { SMTP_URL, MAIL_FROM, TWILIO_ACCOUNT_SID: account, TWILIO_AUTH_TOKEN: token, TWILIO_FROM: from } = config;
  const fallback = config.NODE_ENV === 'production' ? undefined : logSender(log);
  return {
    email: SMTP_URL && MAIL_FROM ? smtpSender(SMTP_URL, MAIL_FROM) : fallback,
    phone: account && token && from ? twilioSender(config.TWILIO_URL, account, token, from) : fallback,
  };
}
