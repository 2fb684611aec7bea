import {
  pathOf,
  Refusal,
  refusalSchema,
  type RequestOf,
  type ResponseOf,
  type Route,
} from '@sealpost/contract/links';
import axios from 'axios';
import { idleTimeout } from './idle-timeout';

const TIMEOUT_MS = 60_000;

/** No answer came from a Sealpost server. The request may or may not have been carried out. */
export class Unreachable extends Error {
  override readonly name = 'Unreachable';

  constructor(cause?: unknown) {
    super('Can’t reach the server. Check your connection and try again.', { cause });
  }
}

export interface ApiOptions {
  /** Empty for the page's own origin. */
  baseUrl: string;
  /** A session token, or a visitor's pass. */
  token?: string;
  /** For a person who is waiting: a call fails as unreachable after this long without a byte. */
  idleTimeoutMs?: number;
  /** Hears whether each call was answered, and of each refusal. */
  onOutcome?: (failure: Refusal | Unreachable | null) => void;
}

export interface CallOptions {
  signal?: AbortSignal;
  /** For a `bytes` response: the bytes from `start` up to, but not including, `end`. */
  range?: { start: number; end: number };
}

export interface Answer {
  status: number;
  data: string | ArrayBuffer;
}

/** Posts a body that the platform holds itself, such as a file on disk. */
export type Post = (url: string, headers: Record<string, string>) => Promise<Answer>;

type Request = { params?: Record<string, string>; query?: object; body?: unknown };

export type Api = ReturnType<typeof createApi>;

/** The error that a failed response stands for. Anything but a refusal came from a proxy or a captive portal. */
export function failureOf(text: string): Refusal | Unreachable {
  try {
    const { code, details, message } = refusalSchema.parse(JSON.parse(text));
    return new Refusal(code, details, message);
  } catch (cause) {
    return new Unreachable(cause);
  }
}

function read(route: Route, { status, data }: Answer): unknown {
  if (status >= 300) throw failureOf(typeof data === 'string' ? data : new TextDecoder().decode(data));
  if (typeof data !== 'string') return new Uint8Array(data);
  if (route.response === undefined || route.response === 'bytes') {
    if (status !== 204) throw new Unreachable();
    return undefined;
  }
  return route.response.parse(JSON.parse(data));
}

/** axios sends the whole buffer behind a view, so a view of part of one is copied first. */
const wholeBuffer = (bytes: Uint8Array) =>
  bytes.byteLength === bytes.buffer.byteLength ? bytes.buffer : new Uint8Array(bytes).buffer;

export function createApi({ baseUrl, token, idleTimeoutMs, onOutcome }: ApiOptions) {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};

  function urlOf<R extends Route>(route: R, request: Omit<RequestOf<R>, 'body'>): string {
    const { params, query } = request as Request;
    return axios.getUri({ url: baseUrl + pathOf(route, params), params: query });
  }

  async function answered<R extends Route>(
    route: R,
    signal: AbortSignal | undefined,
    answer: Promise<Answer>,
  ) {
    try {
      const result = read(route, await answer) as ResponseOf<R>;
      onOutcome?.(null);
      return result;
    } catch (error) {
      if (signal?.aborted) throw error;
      const failure =
        error instanceof Refusal || error instanceof Unreachable ? error : new Unreachable(error);
      onOutcome?.(failure);
      throw failure;
    }
  }

  async function call<R extends Route>(
    route: R,
    request: RequestOf<R>,
    { signal, range }: CallOptions = {},
  ): Promise<ResponseOf<R>> {
    const { body } = request as Request;
    const movesBytes = route.body === 'bytes' || route.response === 'bytes';
    const waiting = idleTimeoutMs ? idleTimeout(idleTimeoutMs, signal) : undefined;
    return answered(
      route,
      signal,
      axios
        .request<string | ArrayBuffer>({
          method: route.method,
          url: urlOf(route, request),
          data: body instanceof Uint8Array ? wholeBuffer(body) : body,
          headers: {
            ...headers,
            'Content-Type':
              route.body === 'bytes' ? 'application/octet-stream' : route.body ? 'application/json' : false,
            Range: range ? `bytes=${range.start}-${range.end - 1}` : false,
          },
          responseType: route.response === 'bytes' ? 'arraybuffer' : 'text',
          // A chunk on a slow line takes far longer than any other call.
          timeout: movesBytes ? 10 * TIMEOUT_MS : TIMEOUT_MS,
          maxRedirects: 0,
          validateStatus: null,
          signal,
          ...waiting?.options,
        })
        .finally(waiting?.end),
    );
  }

  const postWith = <R extends Route>(
    route: R,
    request: Omit<RequestOf<R>, 'body'>,
    post: Post,
    signal?: AbortSignal,
  ) =>
    answered(
      route,
      signal,
      post(urlOf(route, request), { ...headers, 'Content-Type': 'application/octet-stream' }),
    );

  /** `urlOf` and `headers` serve transfers that the platform makes itself. */
  return { call, postWith, urlOf, headers };
}
