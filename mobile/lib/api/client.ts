import { Problem } from '@perron/domain/problem';
import axios, { type AxiosAdapter, type Method } from 'axios';
import type { ZodType } from 'zod';
import { ApiError } from './api-error';

const TIMEOUT_MS = 10_000;

export interface Backend {
  url: string;
  /** Carries requests in place of HTTP. */
  adapter?: AxiosAdapter;
}

interface Caller {
  installId(): Promise<string>;
  language(): string;
}

interface ApiSession {
  token: string;
  /** Called when the server no longer knows this token. */
  onLapsed(): void;
}

interface CallOptions {
  params?: Record<string, string | number | undefined>;
  body?: unknown;
  signal?: AbortSignal;
  /** Sent in place of the current session's. */
  token?: string;
}

function toApiError(error: unknown): ApiError {
  if (!axios.isAxiosError(error)) return new ApiError('unreachable');
  if (!error.response) {
    return new ApiError(
      error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable',
    );
  }
  const { data, status, headers } = error.response;
  const code = Problem.safeParse(data).data?.code ?? 'bad_answer';
  return new ApiError(code, status, Number(headers['retry-after']) || undefined);
}

/** Every call rejects with an `ApiError` only. */
export function createApi({ url, adapter }: Backend, caller: Caller) {
  const http = axios.create({ baseURL: url, adapter, timeout: TIMEOUT_MS });
  let session: ApiSession | undefined;

  async function send(method: Method, path: string, options: CallOptions = {}): Promise<unknown> {
    const { params, body, signal, token = session?.token } = options;
    const headers = {
      'X-Install-Id': await caller.installId(),
      'Accept-Language': caller.language(),
      Authorization: token && `Bearer ${token}`,
    };
    try {
      return (await http.request({ method, url: path, params, data: body, signal, headers })).data;
    } catch (thrown) {
      const error = toApiError(thrown);
      if (error.status === 401 && error.code !== 'wrong_code' && token === session?.token)
        session?.onLapsed();
      throw error;
    }
  }

  const answered =
    (method: Method) =>
    async <Answer>(path: string, answer: ZodType<Answer>, options?: CallOptions): Promise<Answer> => {
      // A train's Wi-Fi portal answers 200 with its own page.
      const parsed = answer.safeParse(await send(method, path, options));
      if (!parsed.success) throw new ApiError('bad_answer');
      return parsed.data;
    };

  return {
    get: answered('GET'),
    post: answered('POST'),
    put: answered('PUT'),
    patch: answered('PATCH'),
    /** For calls whose answer is not read. */
    send,
    setSession(next: ApiSession | undefined) {
      session = next;
    },
  };
}

export type Api = ReturnType<typeof createApi>;
