import { PROBLEM_STATUS, type ProblemCode } from '@perron/domain/problem';
import type { Backend } from '@perron/mobile/lib/api/client';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

interface MemoryRequest {
  /** Such as "GET /v1/stations/alder". */
  call: string;
  /** The path's `:names`, and the query. */
  params: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

/** Returns the answer's body, a `refusal` or `NO_ANSWER`. One that takes too long meets the client's timeout. */
type Handler = (request: MemoryRequest) => unknown;

class Refusal {
  constructor(readonly code: ProblemCode) {}
}

export const refusal = (code: ProblemCode) => new Refusal(code);

/** The connection fails. */
export const NO_ANSWER = Symbol('no answer');

const matcher = (route: string) => new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);

function withinTimeout(answer: unknown, config: InternalAxiosRequestConfig) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AxiosError('Timeout', 'ECONNABORTED', config)), config.timeout);
    void Promise.resolve(answer)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Stands in for the server in the app's unit tests, below the real API client. */
export class MemoryBackend implements Backend {
  readonly url = 'https://perron.example';
  readonly requests: MemoryRequest[] = [];
  private readonly routes: { pattern: RegExp; handler: Handler }[] = [];

  /** Answers a route such as "GET /v1/stations/:id", in place of any earlier handler. */
  on(route: string, handler: Handler): this {
    this.routes.unshift({ pattern: matcher(route), handler });
    return this;
  }

  requestsTo(route: string): MemoryRequest[] {
    return this.requests.filter(({ call }) => matcher(route).test(call));
  }

  adapter: AxiosAdapter = async (config) => {
    const call = `${config.method?.toUpperCase()} ${config.url}`;
    const route = this.routes.find(({ pattern }) => pattern.test(call));
    const inPath = Object.entries(route?.pattern.exec(call)?.groups ?? {});
    const request = {
      call,
      params: {
        ...config.params,
        ...Object.fromEntries(inPath.map(([name, value]) => [name, decodeURIComponent(value)])),
      },
      headers: config.headers.toJSON(),
      body: config.data && JSON.parse(config.data),
    };
    this.requests.push(request);

    const answer = await withinTimeout(route ? route.handler(request) : refusal('not_found'), config);
    if (answer === NO_ANSWER) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const response = { config, headers: {}, statusText: '' };
    if (!(answer instanceof Refusal)) return { ...response, status: 200, data: JSON.stringify(answer) };
    const { code } = answer;
    const status = PROBLEM_STATUS[code];
    const data = { title: code, detail: code, code, status };
    throw new AxiosError(code, 'ERR_BAD_REQUEST', config, undefined, { ...response, status, data });
  };
}
