import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { ErrorCode, paths } from '../../src/services/api/schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonContent<Body> = { content: { 'application/json': Body } };
type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : void;
type RequestBody<Operation> = Operation extends { requestBody: JsonContent<infer Body> } ? Body : unknown;

export interface FakeRequest<Body = unknown> {
  method: string;
  url: string;
  query: Record<string, unknown>;
  body: Body;
  onUploadProgress?: InternalAxiosRequestConfig['onUploadProgress'];
}

type Handler<Operation> = (
  request: FakeRequest<RequestBody<Operation>>,
) => ResponseBody<Operation> | Promise<ResponseBody<Operation>>;

/** Thrown by a handler to answer with an error. Any other exception loses the response. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: object = {},
  ) {
    super(code);
  }
}

const SLOW_RESPONSE_DELAY_MS = 5000;

/** An in-memory transport for axios, whose handlers are typed by the OpenAPI document. */
export class FakeApi {
  /** `slow` delays every response, `down` gives none, and `refusing` answers 503. */
  mode: 'normal' | 'slow' | 'down' | 'refusing' = 'normal';
  readonly requests: FakeRequest[] = [];
  private routes: { method: Method; path: string; pattern: RegExp; handler: (request: never) => unknown }[] =
    [];

  /** A literal path takes precedence over a template, and a later handler over an earlier one. */
  on<Path extends keyof paths, Verb extends Method>(
    method: Verb,
    path: Path,
    handler: Handler<paths[Path][Verb]>,
  ): this {
    this.routes.unshift({
      method,
      path,
      pattern: new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`),
      handler,
    });
    return this;
  }

  findRequests(method: Method, url: string): FakeRequest[] {
    return this.requests.filter(request => request.method === method && request.url === url);
  }

  readonly adapter: AxiosAdapter = async config => {
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      method: config.method ?? 'get',
      url: config.url ?? '',
      query: config.params ?? {},
      body,
      onUploadProgress: config.onUploadProgress,
    };
    this.requests.push(request);
    try {
      return buildResponse(config, 200, (await this.handleRequest(request)) ?? '');
    } catch (error) {
      const response =
        error instanceof FakeApiError
          ? buildResponse(config, error.status, {
              code: error.code,
              message: error.code,
              fields: [],
              ...error.details,
            })
          : undefined;
      throw new AxiosError(String(error), undefined, config, undefined, response);
    }
  };

  private async handleRequest(request: FakeRequest): Promise<unknown> {
    if (this.mode === 'down') {
      throw new Error('FakeApi has mode=down');
    }
    if (this.mode === 'refusing') {
      throw new FakeApiError(503, 'service_unavailable');
    }
    if (this.mode === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
    }
    const routes = this.routes.filter(
      ({ method, pattern }) => method === request.method && pattern.test(request.url),
    );
    const route = routes.find(({ path }) => path === request.url) ?? routes[0];
    if (!route) {
      throw new FakeApiError(404, 'not_found');
    }
    return route.handler(request as never);
  }
}

function buildResponse(config: InternalAxiosRequestConfig, status: number, data: unknown): AxiosResponse {
  return { config, status, statusText: '', headers: {}, data };
}
