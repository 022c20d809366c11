import type { z } from 'zod';

/**
 * - `public`: anyone; a valid bearer token identifies the viewer.
 * - `session`: a verified e-mail address, before or after sign-up.
 * - `fan`: any account.
 * - `operator`: an account with the operator role.
 */
export type Access = 'public' | 'session' | 'fan' | 'operator';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** The handler receives the token hash and authenticates it, so that lookups can be batched. */
  defersAuthentication?: true;
  /** A suspended account can read, but can write only to endpoints with this flag. */
  allowsSuspended?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** The request body is `multipart/form-data` instead of JSON. */
  isMultipart?: true;
  /** The JSON response. Omitted when the handler writes a stream, file or page itself. */
  response?: z.ZodType;
}

export type EndpointGroup = Record<string, Endpoint>;

export function defineEndpoints<const Group extends EndpointGroup>(group: Group): Group {
  return group;
}

type RequestPart = 'params' | 'query' | 'headers' | 'body';

/** The request as a client writes it. */
export type RequestInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.input<E[Part]>;
} & (E extends { isMultipart: true } ? { body: FormData } : unknown);

/** The request after validation and normalization. */
export type ParsedRequest<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> };

export type ResponseBody<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : unknown;
