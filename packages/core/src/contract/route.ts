import { z } from 'zod';
import { Id } from '../identifiers/id';

/** In place of a JSON body: a file's bytes. */
export const Upload = z.custom<Uint8Array>(
  (body) => body instanceof Uint8Array && body.length > 0,
  'Le fichier est vide.',
);

/** In place of a JSON answer: a file or a page. */
export const Download = z.never();

/** The answer of a route that has nothing to say. */
export const Done = z.object({});
export type Done = z.infer<typeof Done>;

/** One HTTP route: the server's check, the app's typed client and the OpenAPI document all read it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A parameter named `:id` is a UUID; any other is text. */
  path: string;
  summary: string;
  /** Who may call it. By default, any signed-in driver. */
  access?: 'public' | 'premium';
  /** Its handler reads many records: the server runs other requests first, and the app waits longer. */
  isBulk?: true;
  query?: z.ZodType;
  body?: z.ZodType;
  answer: z.ZodType;
}

export type Routes = Record<string, Route>;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

type Params<R extends Route> = [ParamNames<R['path']>] extends [never]
  ? unknown
  : { params: Record<ParamNames<R['path']>, string> };

/** What a caller sends. */
export type RequestOf<R extends Route> = object &
  Params<R> &
  (R extends { query: infer Query } ? { query: z.input<Query> } : unknown) &
  (R extends { body: infer Body } ? { body: z.input<Body> } : unknown);

/** The same, once checked and cleaned. */
export type CheckedRequestOf<R extends Route> = object &
  Params<R> &
  (R extends { query: infer Query } ? { query: z.output<Query> } : unknown) &
  (R extends { body: infer Body } ? { body: z.output<Body> } : unknown);

export type AnswerOf<R extends Route> = z.output<R['answer']>;

export function paramsSchemaOf({ path }: Route): z.ZodType {
  const names = path
    .split('/')
    .flatMap((segment) => (segment.startsWith(':') ? segment.slice(1) : []));
  const Token = z.string().regex(/^[\w.:-]+$/, 'Ce lien est invalide.');
  return z.object(Object.fromEntries(names.map((name) => [name, name === 'id' ? Id : Token])));
}

/** Turns a `RequestOf` the route into its `CheckedRequestOf`. */
export function requestSchemaOf<R extends Route>(route: R): z.ZodType<CheckedRequestOf<R>> {
  const { path, query, body } = route;
  const parts = {
    ...(path.includes(':') && { params: paramsSchemaOf(route) }),
    ...(query && { query }),
    ...(body && { body }),
  };
  return z.object(parts) as z.ZodType as z.ZodType<CheckedRequestOf<R>>;
}
