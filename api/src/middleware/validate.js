import { Refusal } from '../../../rules/basics/refusal.js';
import { problemsIn } from '../../../rules/basics/fields.js';

export const validate = (schema, input) => {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [{ path, message }] = parsed.error.issues;
  throw new Refusal(
    422,
    'invalid',
    path.length ? `Check ${path.join('.')}. ${message}` : message,
    problemsIn(parsed.error),
  );
};
