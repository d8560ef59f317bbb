import { idSchema } from '@warehouse/core/model/fields';
import type { Member } from '@warehouse/core/model/member';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call a route. One that does not say is for supervisors. */
    access?: 'anyone' | 'handIn' | 'member' | 'supervisor';
  }
  interface FastifyRequest {
    /** The caller, on every route that needs one. */
    member: Member;
  }
}

/** Fastify, with routes typed by their zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const USUAL_BODY_BYTES = 100_000;
/** For routes that take up to 50,000 ids. */
export const MAX_ID_LIST_BYTES = 2_500_000;
/** For routes that take a file's rows, a task's lines or a device's queue. */
export const MAX_BODY_BYTES = 10_000_000;

export const forAnyone = { config: { access: 'anyone' }, bodyLimit: 10_000 } as const;
/** Members, and for 7 days those who were removed, so that work which they had queued is not lost. */
export const forHandIn = { config: { access: 'handIn' } } as const;
export const forMembers = { config: { access: 'member' } } as const;
export const forSupervisors = { config: { access: 'supervisor' } } as const;

export const idParams = z.object({ id: idSchema });
export const emptySchema = z.object({});

/** A query string in which a parameter with no value (`?since=`) counts as left out. */
export function queryOf<T extends z.ZodType>(schema: T): z.ZodType<z.output<T>> {
  return z.preprocess(
    (query) => Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== '')),
    schema,
  );
}
