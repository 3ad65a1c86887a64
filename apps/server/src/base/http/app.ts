import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

/** Routes need a session and get `request.userId`, unless they set `config: { public: true }`. */
export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
    sessionId: string;
  }
  interface FastifyContextConfig {
    public?: boolean;
    /** Its body may take minutes to arrive. */
    largeBody?: boolean;
  }
}
