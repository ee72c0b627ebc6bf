import express, { type RequestHandler } from 'express';

import { LIMITS } from '../../../domain/limits';
import { HttpRefusal, invalid } from '../errors';

/** No body of ours has more than four levels. */
const DEEPEST_NESTING = 10;

/** Runs before validation, which costs far more for each value than counting it does. */
function refuseOddStructure(body: unknown) {
  let values = 0;
  function walk(value: unknown, depth: number) {
    if (typeof value !== 'object' || value === null) return;
    if (depth > DEEPEST_NESTING) throw invalid(`The body is nested over ${DEEPEST_NESTING} deep.`);
    // Copying an object would turn this key's value into fields that it only seems to have.
    if (Object.hasOwn(value, '__proto__')) throw invalid('"__proto__" is not allowed.');
    const inside = Object.values(value);
    values += inside.length;
    if (values > LIMITS.jsonValues) {
      throw new HttpRefusal(413, 'too_large', `The body holds over ${LIMITS.jsonValues} values.`);
    }
    for (const inner of inside) walk(inner, depth + 1);
  }
  walk(body, 1);
}

const wrongType = (mediaTypes: string[]) =>
  invalid(`Send a body of type ${mediaTypes.join(' or ')}.`);

/** A request with no body counts as one with no fields. */
export const readJson = (limit: number = LIMITS.jsonBytes): RequestHandler[] => [
  express.json({ limit }),
  (request, _response, next) => {
    const { 'content-length': length, 'transfer-encoding': chunked } = request.headers;
    if (!request.body && (chunked || Number(length) > 0)) throw wrongType(['application/json']);
    request.body ??= {};
    refuseOddStructure(request.body);
    next();
  },
];

export const readFile = (mediaTypes: string[]): RequestHandler[] => [
  express.raw({ type: mediaTypes, limit: LIMITS.photoBytes }),
  (request, _response, next) => next(request.body ? undefined : wrongType(mediaTypes)),
];
