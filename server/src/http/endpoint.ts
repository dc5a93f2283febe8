import type { Request, Response } from 'express';
import type { z } from 'zod';
import { bodyReader, type Upload } from './body';
import { Refusal } from './refusal';
import { sendJson } from './send-json';

interface Description {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** As Express writes it: `/v1/stations/:id`. */
  path: string;
  summary: string;
  /** Of a success: by default 200, or 204 without a `response`. A handler may set another. */
  status?: number;
  upload?: Upload;
}

interface Definition<Params, Query, Body, Answer, Actor> extends Description {
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  response?: z.ZodType<Answer>;
  /** Finds who is calling from the bearer token, or refuses. It runs before the input is read. */
  guard?: (request: Request) => Promise<Actor>;
}

interface Call<Params, Query, Body, Actor> {
  params: Params;
  query: Query;
  body: Body;
  actor: Actor;
  request: Request;
  response: Response;
}

export interface Endpoint extends Definition<unknown, unknown, unknown, unknown, unknown> {
  handle(request: Request, response: Response): Promise<void>;
}

const MOST_ERRORS_LISTED = 20;

function checked<T>(schema: z.ZodType<T> | undefined, input: unknown): T {
  const result = schema?.safeParse(input);
  if (!result || result.success) return result?.data as T;
  const errors = result.error.issues
    .slice(0, MOST_ERRORS_LISTED)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  throw new Refusal('invalid', `${errors[0].path || 'body'}: ${errors[0].message}`, { errors });
}

/** One call of the API. Its schemas check the input, type the handler and fill the OpenAPI document. */
export function endpoint<Params, Query, Body, Answer = void, Actor = undefined>(
  definition: Definition<Params, Query, Body, Answer, Actor>,
  handler: (call: Call<Params, Query, Body, Actor>) => NoInfer<Answer> | Promise<NoInfer<Answer>>,
): Endpoint {
  const status = definition.status ?? (definition.response ? 200 : 204);
  const readBody = (definition.body ?? definition.upload) && bodyReader(definition.upload);
  return {
    ...definition,
    status,
    async handle(request, response) {
      const actor = (await definition.guard?.(request)) as Actor;
      await readBody?.(request, response);
      response.status(status);
      const answer = await handler({
        actor,
        params: checked<Params>(definition.params, request.params),
        query: checked<Query>(definition.query, request.query),
        body: checked(definition.body, request.body),
        request,
        response,
      });
      if (response.headersSent) return;
      if (definition.response) await sendJson(response, answer);
      else response.end();
    },
  };
}
