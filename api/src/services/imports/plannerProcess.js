// Runs as a process of its own: see planner.js. It is sent the upload and then the firm's records, and answers once.
import { randomUUID } from 'node:crypto';
import { on } from 'node:events';
import { Refusal } from '../../../../rules/basics/refusal.js';
import { planImport } from '../../../../rules/imports/plan.js';
import { digest } from '../plumbing/digest.js';
import { sheetsIn } from './sheets.js';

const messages = on(process, 'message');
const nextMessage = async () => (await messages.next()).value[0];

const answer = async () => {
  const { kind, file, choices } = await nextMessage();
  const sheets = await sheetsIn(file);
  const firm = { ...(await nextMessage()), newId: randomUUID };
  const { result, preview, batches } = planImport(kind, sheets, firm, choices);
  const fingerprint = digest(JSON.stringify([preview.rows, preview.notes]));
  return {
    result,
    preview: { ...preview, fingerprint },
    // As lines of JSON, which the server stores without taking the time to read them.
    batches: batches.map((batch) => JSON.stringify(batch)),
  };
};

try {
  process.send({ plan: await answer() });
} catch (error) {
  process.send(error instanceof Refusal ? { refusal: { ...error, message: error.message } } : { error });
}
