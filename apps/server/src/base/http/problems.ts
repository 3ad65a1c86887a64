import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { html } from './html.ts';
import { page, pageHeaders } from './page-frame.ts';
import { Refusal } from './refusal.ts';

const diskFull = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|ENOSPC|EDQUOT|53100)$/;
/** Socket errors, and PostgreSQL's classes for a lost connection, a shutdown and a conflict worth retrying. */
const databaseAway =
  /^(E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH)|(08|40|53|57)\w{3}|SQLITE_(BUSY|IOERR)\w*)$/;
/** `pg` gives these no code. */
const connectionLost =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying)/;

function refusalOf(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const tooLong = error.validation.find(
      ({ keyword, instancePath }) => keyword === 'too_big' && instancePath === '/text',
    );
    if (tooLong)
      return new Refusal(413, 'too_large', `The text can be up to ${String(tooLong.params.maximum)} characters long.`);
    const { instancePath = '', message = '' } = error.validation[0] ?? {};
    const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    // Our own messages are whole sentences; zod's do not say which field they mean.
    return new Refusal(
      400,
      'bad_input',
      /^(Invalid|Too|Unrecognized) /.test(message) ? `${field}: ${message}` : message,
    );
  }
  // PostgreSQL's text cannot hold the character NUL.
  if (error.code === '22021') return new Refusal(400, 'bad_input', 'The text holds a character that cannot be stored.');
  if (error.statusCode === 413) return new Refusal(413, 'too_large', 'The request is too large.');
  if (error.statusCode === 415) return new Refusal(400, 'bad_input', 'Send JSON, with Content-Type: application/json.');
  if (error.statusCode && error.statusCode < 500)
    return new Refusal(error.statusCode, 'bad_input', 'The request could not be read.');
  return undefined;
}

function faultOf({ code, message }: FastifyError): Refusal {
  if (diskFull.test(code))
    return new Refusal(507, 'storage_full', 'The server’s storage is full, so nothing was saved. Try again later.', 60);
  if (databaseAway.test(code) || connectionLost.test(message)) {
    return new Refusal(503, 'unavailable', 'The server cannot reach its database. Try again in a moment.', 5);
  }
  return new Refusal(500, 'failed', 'Something went wrong on the server. Try again.');
}

function isOpenedInBrowser({ method, headers }: FastifyRequest): boolean {
  return method === 'GET' && !headers.authorization && Boolean(headers.accept?.includes('text/html'));
}

/** To someone who opens an address, one that is malformed or belongs to the API is as good as none. */
function problemPage(status: number, message: string): string {
  const [title, text] =
    status < 500 && status !== 429
      ? ['There is no page here', 'Check that the address is whole, with nothing added to its end.']
      : ['This page cannot be shown now', message];
  return page(
    title,
    html``,
    html`<h1>${title}</h1>
      <p>${text}</p>`,
  );
}

/** Sends any error as `{code, message}`, or as a page. A message not written for the user never leaves the server. */
export function sendProblem(err: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalOf(err);
  if (!refusal) request.log.error({ err, route: request.routeOptions.url }, 'A request failed');
  const { status, code, message, retryAfterSeconds } = refusal ?? faultOf(err);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (isOpenedInBrowser(request)) reply.status(status).headers(pageHeaders).send(problemPage(status, message));
  else reply.status(status).type('application/json').send({ code, message });
}
