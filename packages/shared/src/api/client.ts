import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod';
import type { ErrorCode } from '../copy/catalog';
import type { Language } from '../copy/language';
import { ApiError } from './api-error';
import type { Endpoint, RequestInput, ResponseBody } from './endpoint';
import { SERVER_TIME_HEADER } from './headers';
import { endpoints, type Endpoints } from './registry';

const REQUEST_TIMEOUT_MS = 12_000;
const UPLOAD_TIMEOUT_MS = 60_000;

export interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  getLanguage?: () => Language;
  onServerTime?: (serverTime: Date) => void;
  /** Receives the rejected token, which may no longer be the current one. */
  onUnauthorized?: (token: string) => void;
}

type CallArguments<E extends Endpoint> = keyof RequestInput<E> extends never ? [] : [input: RequestInput<E>];

export type ApiClient = {
  [Name in keyof Endpoints]: (
    ...input: CallArguments<Endpoints[Name]>
  ) => Promise<ResponseBody<Endpoints[Name]>>;
};

interface UntypedInput {
  params?: Record<string, string | number>;
  query?: Record<string, unknown>;
  headers?: Record<string, string>;
  body?: unknown;
}

const errorBodySchema = z.looseObject({ code: z.string(), message: z.string() });

export function buildPath(pathTemplate: string, params: Record<string, string | number> = {}): string {
  return pathTemplate.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(params[name])));
}

function toApiError(response: AxiosResponse): ApiError {
  const body = errorBodySchema.safeParse(response.data);
  // A proxy or captive portal answered, so the request's outcome is unknown.
  if (!body.success) return new ApiError(0, 'serverUnreachable');
  const { code, ...details } = body.data;
  return new ApiError(response.status, code as ErrorCode, details);
}

/** Creates one method per endpoint. Each resolves to the validated response or rejects with `ApiError`. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({ baseURL: options.baseUrl, validateStatus: null });

  async function callEndpoint(endpoint: Endpoint, input: UntypedInput = {}): Promise<unknown> {
    const token = options.getToken();
    const response = await http
      .request<unknown>({
        method: endpoint.method,
        url: buildPath(endpoint.path, input.params),
        params: input.query,
        data: input.body,
        timeout: endpoint.isMultipart ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
        headers: {
          ...input.headers,
          'Accept-Language': options.getLanguage?.(),
          'Content-Type': endpoint.isMultipart
            ? 'multipart/form-data'
            : endpoint.body
              ? 'application/json'
              : null,
          Authorization: token && `Bearer ${token}`,
        },
      })
      .catch(() => {
        throw new ApiError(0, 'serverUnreachable');
      });

    const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
    if (typeof serverTime === 'string') options.onServerTime?.(new Date(serverTime));

    if (response.status >= 300) {
      const error = toApiError(response);
      if (error.status === 401 && token !== null) options.onUnauthorized?.(token);
      throw error;
    }
    if (!endpoint.response) return response.data;
    const body = endpoint.response.safeParse(response.data);
    if (!body.success) throw new ApiError(0, 'serverUnreachable');
    return body.data;
  }

  const methods = Object.entries(endpoints).map(([name, endpoint]) => [
    name,
    (input?: UntypedInput) => callEndpoint(endpoint, input),
  ]);
  return Object.fromEntries(methods) as ApiClient;
}
