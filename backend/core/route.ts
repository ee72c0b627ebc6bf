import type Joi from 'joi';

import type { Write } from './companyWrite';
import type { Context, Driver, Office, Scope } from './context';

/** `uploader` is a driver whose token may have been cut off, and can still hand in earlier work. */
export type Access = 'public' | 'driver' | 'uploader' | 'office';

interface CompanyCall {
  scope: Scope;
  write<T>(work: (write: Write) => Promise<T>): Promise<T>;
}

interface Callers {
  public: unknown;
  driver: CompanyCall & { driver: Driver };
  uploader: Callers['driver'];
  office: CompanyCall & { office: Office };
}

export type Call<A extends Access, Body = unknown, Query = unknown> = Callers[A] & {
  context: Context;
  /** The path's `:id`. */
  id: string;
  body: Body;
  query: Query;
};

/** An answer that is sent as it stands. */
export class FileAnswer {
  constructor(
    readonly mediaType: string,
    /** Pieces are sent as the client takes them, so a large answer is never held whole. */
    readonly content: Buffer | string | AsyncIterable<Buffer | string>,
    /** Offers the file as a download under this name. */
    readonly fileName?: string,
  ) {}
}

/** One declaration gives a route its guard, its validation and its OpenAPI entry. */
export interface Route<A extends Access = Access, Body = unknown, Query = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: A;
  /** A weighbridge's key may make this call, and no other. */
  forWeighbridges?: boolean;
  summary: string;
  query?: Joi.ObjectSchema<Query>;
  body?: Joi.Schema<Body>;
  /** Where a JSON body must be smaller than usual. */
  bodyBytes?: number;
  /** The full shape, where `body` leaves the items of a batch to the handler. */
  documentedBody?: Joi.Schema;
  /** The body is a file of one of these media types, not JSON. */
  accepts?: string[];
  answer?: Joi.Schema;
  /** The media types of a `FileAnswer`. */
  produces?: string[];
  status?: number;
  handle(call: Call<A, Body, Query>): unknown;
}

type Address = `${Uppercase<Route['method']>} /${string}`;

const routesFor =
  <A extends Access>(access: A) =>
  <Body, Query>(
    address: Address,
    spec: Omit<Route<A, Body, Query>, 'method' | 'path' | 'access'>,
  ) => {
    const [method, path] = address.split(' ');
    return { ...spec, access, method: method!.toLowerCase(), path } as Route;
  };

export const publicRoute = routesFor('public');
export const driverRoute = routesFor('driver');
export const uploadRoute = routesFor('uploader');
export const officeRoute = routesFor('office');
