import {
  buildRoutePath,
  routes,
  SECOND_MS,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  type RouteParams,
  type Routes,
} from '@nightdome/contracts';
import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError, isAxiosError, isCancel, type AxiosResponse } from 'axios';
import { endSession, useSessionStore } from '../stores/session-store.ts';
import { createResponseError, RequestError } from './request-error.ts';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** `{ [Key]: Value }`, optional when `Value` is absent or has no required property. */
type InputPart<Key extends string, Value> = [Value] extends [undefined]
  ? Partial<Record<Key, undefined>>
  : object extends Value
    ? Partial<Record<Key, Value>>
    : Record<Key, Value>;

export type ApiInput<Name extends RouteName> = InputPart<'params', RouteParams<Routes[Name]>> &
  InputPart<'query', RouteInput<Routes[Name], 'query'>> &
  (Routes[Name] extends { body: unknown } ? { body: RouteInput<Routes[Name], 'body'> } : unknown);

export type ApiOutput<Name extends RouteName> = Routes[Name] extends { contentType: string }
  ? string
  : RouteOutput<Routes[Name], 'response'>;

interface RequestParts {
  params?: object;
  query?: object;
  body?: unknown;
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/** Resolves a server-relative path; an absolute URL passes through. */
export function resolveServerUrl(pathOrUrl: string): string {
  return pathOrUrl.startsWith('/') ? useSessionStore.getState().serverUrl + pathOrUrl : pathOrUrl;
}

export function convertAxiosError({ response, code, message }: AxiosError): RequestError {
  if (response) return createResponseError(response.status, response.data);
  return new RequestError(
    code === AxiosError.ETIMEDOUT ? 'REQUEST_TIMEOUT' : 'NETWORK_UNREACHABLE',
    message,
  );
}

function readResponseBody(route: RouteDefinition, { status, data }: AxiosResponse): unknown {
  if (route.contentType) return data;
  // Captive portals and unrelated websites answer any path with 200 and HTML.
  const isExpected = route.response ? typeof data === 'object' : status === 204;
  if (!isExpected) throw createResponseError(status);
  return route.response ? data : undefined;
}

/** Calls a route. Rejects with `RequestError`; a 401 also ends the session. */
export async function callApi<Name extends RouteName>(
  name: Name,
  input: ApiInput<Name>,
  { signal, timeoutMs }: CallOptions = {},
): Promise<ApiOutput<Name>> {
  const route: RouteDefinition = routes[name];
  const { params = {}, query, body } = input as RequestParts;
  const { token } = useSessionStore.getState();
  try {
    const response = await httpClient.request({
      method: route.method,
      url: resolveServerUrl(buildRoutePath(route, params)),
      params: query,
      data: body,
      headers: token === null ? {} : { Authorization: `Bearer ${token}` },
      responseType: route.contentType ? 'text' : undefined,
      timeout: timeoutMs,
      signal,
    });
    onlineManager.setOnline(true);
    return readResponseBody(route, response) as ApiOutput<Name>;
  } catch (cause) {
    if (isCancel(cause) || !isAxiosError(cause)) throw cause;
    const error = convertAxiosError(cause);
    if (error.code !== 'REQUEST_TIMEOUT')
      onlineManager.setOnline(error.code !== 'NETWORK_UNREACHABLE');
    // A late 401 for a previous token must not end the current session.
    if (cause.status === 401 && token === useSessionStore.getState().token) endSession();
    throw error;
  }
}

/** Rejects unless a Nightdome server answers at `serverUrl`. Sends no token. */
export async function verifyServer(serverUrl: string): Promise<void> {
  const { status } = await httpClient
    .get(serverUrl + routes.checkReadiness.path, { validateStatus: (code) => code < 500 })
    .catch((cause: AxiosError) => Promise.reject(convertAxiosError(cause)));
  if (status !== 204)
    throw new RequestError(
      'UNEXPECTED_RESPONSE',
      `Expected status 204 from ${serverUrl}, received ${status}`,
    );
}
