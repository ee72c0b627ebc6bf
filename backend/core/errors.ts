import { Refusal } from '../../domain/refusal';

/** A refusal with its own HTTP status. Any other `Refusal` is a 400. */
export class HttpRefusal extends Refusal {
  constructor(
    readonly status: number,
    code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(code, message);
  }
}

export const invalid = (message: string) => new Refusal('invalid_input', message);

export const unauthorised = (message: string) => new HttpRefusal(401, 'unauthorised', message);

/** Also the answer for a record that is somebody else's, so that its existence stays unknown. */
export const notFound = (noun: string) =>
  new HttpRefusal(404, 'not_found', `There is no such ${noun}.`);

export const toWireError = ({ code, message }: Refusal) => ({ code, message });
