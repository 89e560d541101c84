import {
  ApiError,
  ERROR_STATUSES,
  errorReplySchema,
  MAX_JSON_BYTES,
  routes,
  SECOND_MS,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  type Routes,
} from '@nightdome/contracts';
import axios, { isAxiosError } from 'axios';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
/** A file extends the timeout by its transfer time on a 64 kbit/s uplink. */
const MIN_UPLOAD_BYTES_PER_MS = 8;

export type DeviceRouteName =
  | 'enrollDevice'
  | { [Name in RouteName]: Routes[Name]['access'] extends 'device' ? Name : never }[RouteName];

export interface RequestOptions<Name extends DeviceRouteName> {
  query?: RouteInput<Routes[Name], 'query'>;
  body?: RouteInput<Routes[Name], 'body'>;
  /** JPEG data, for a route with a `fileField`. */
  file?: Uint8Array;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface ServerClient {
  /** Rejects with `ApiError` when the server refuses, and with `ConnectionError` otherwise. */
  callRoute<Name extends DeviceRouteName>(
    name: Name,
    options?: RequestOptions<Name>,
  ): Promise<RouteOutput<Routes[Name], 'response'>>;
}

export interface ServerClientOptions {
  serverUrl: string;
  deviceToken?: string;
  /** Cancels all requests. */
  signal?: AbortSignal;
  /** Called when the server no longer accepts `deviceToken`. */
  onRevoked?: () => void;
}

/** Carries no reference to the request, so logging it cannot expose a token. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

function convertRequestError(name: DeviceRouteName, error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const reply = errorReplySchema.safeParse(error.response?.data);
  if (reply.success) return new ApiError(reply.data.error.code, reply.data.error.message);
  if (error.status === ERROR_STATUSES.PAYLOAD_TOO_LARGE) {
    return new ApiError(
      'PAYLOAD_TOO_LARGE',
      `Request ${name} exceeds a reverse proxy's body limit`,
    );
  }
  return new ConnectionError(`Request ${name} failed: ${error.message || error.code}`);
}

function createMultipartBody(metadata: unknown, fileField: string, file: Uint8Array): FormData {
  const form = new FormData();
  form.append('metadata', JSON.stringify(metadata));
  form.append(fileField, new Blob([new Uint8Array(file)], { type: 'image/jpeg' }), 'upload.jpg');
  return form;
}

export function createServerClient(clientOptions: ServerClientOptions): ServerClient {
  const { serverUrl, deviceToken, onRevoked } = clientOptions;
  const httpClient = axios.create({
    baseURL: serverUrl,
    headers: deviceToken ? { Authorization: `Bearer ${deviceToken}` } : {},
    maxContentLength: MAX_JSON_BYTES,
    maxRedirects: 0,
    proxy: false,
  });

  return {
    async callRoute(name, { query, body, file, timeoutMs = REQUEST_TIMEOUT_MS, signal } = {}) {
      const route: RouteDefinition = routes[name];
      try {
        const { data } = await httpClient.request({
          method: route.method,
          url: route.path,
          params: query,
          data: route.fileField && file ? createMultipartBody(body, route.fileField, file) : body,
          timeout: timeoutMs + Math.ceil((file?.length ?? 0) / MIN_UPLOAD_BYTES_PER_MS),
          signal: signal ?? clientOptions.signal,
          // A captive portal's 200 must not count as an accepted upload.
          validateStatus: (status) => status === (route.status ?? (route.response ? 200 : 204)),
        });
        return route.response?.parse(data) as RouteOutput<Routes[typeof name], 'response'>;
      } catch (cause) {
        const error = convertRequestError(name, cause);
        if (error instanceof ApiError && error.code === 'UNAUTHENTICATED') onRevoked?.();
        throw error;
      }
    },
  };
}
