import { http, HttpResponse } from 'msw';

import type { ErrorResponse } from '../../../src/generated';

import { database } from './database';

export const API_URL = 'http://127.0.0.1:9';

export interface RouteInput {
  params: Record<string, string>;
  query: URLSearchParams;
  headers: Headers;
  body: any;
}

export function buildError(status: number, code: string, message: string, fields?: ErrorResponse['fields']) {
  return HttpResponse.json({ code, message, fields }, { status });
}

/** `resolve` returns the JSON body, nothing for 204, or a Response. It may also throw a Response. */
export function defineRoute<Body>(
  method: 'get' | 'post' | 'put' | 'patch' | 'delete',
  path: string,
  resolve: (input: RouteInput) => Body | Response,
  { isPublic = false } = {},
) {
  return http[method](API_URL + path, async ({ request, params }) => {
    if (!isPublic && request.headers.get('Authorization') !== `Bearer ${database.tokens.accessToken}`) {
      return buildError(401, 'unauthorized', 'Please sign in again.');
    }
    const text = await request.text();
    const result = await resolve({
      params: params as RouteInput['params'],
      query: new URL(request.url).searchParams,
      headers: request.headers,
      body: text ? JSON.parse(text) : undefined,
    });
    if (result instanceof Response) {
      return result;
    }
    return result === undefined ? new HttpResponse(null, { status: 204 }) : HttpResponse.json(result);
  });
}

export function buildPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}
