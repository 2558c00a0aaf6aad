/** A request that cannot be carried out. Its message is a sentence for the user; `fields` puts sentences beside form fields. */
export class Refusal extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export const invalid = (message, field) => new Refusal(422, 'invalid', message, field && { [field]: message });
export const forbidden = (message = 'Your role does not allow that.') => new Refusal(403, 'forbidden', message);
export const notFound = (what = 'record') => new Refusal(404, 'not_found', `That ${what} could not be found.`);
export const stale = (message) => new Refusal(409, 'stale', message);
/** The request is good, but wants sending again with `?confirmed=true`. */
export const unconfirmed = (message) => new Refusal(409, 'unconfirmed', message);
export const tooLarge = (message) => new Refusal(413, 'too_large', message);
export const tooMany = (message) => new Refusal(429, 'too_many', message);
export const unavailable = (message) => new Refusal(503, 'unavailable', message);
export const signedOut = (message = 'Please sign in again.') => new Refusal(401, 'signed_out', message);

/** Runs a rule and returns its refusal, or null if it passes. */
export const refusalOf = (rule) => {
  try {
    rule();
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
};
