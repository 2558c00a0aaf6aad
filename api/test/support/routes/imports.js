import { randomUUID } from 'node:crypto';
import { ADMIN, OFFICE } from './who.js';

const sheet = (heading, columns) => () => ({
  query: { preview: false },
  body: { id: randomUUID(), columns },
  file: Buffer.from(`${heading}\nMill ${randomUUID().slice(0, 8)},Red`),
});

export default {
  'GET /imports/progress': [OFFICE],
  'POST /imports/people': [ADMIN, sheet('Name,Notes', 'name,')],
  'POST /imports/jobs': [OFFICE, sheet('Site,Client', 'address,client')],
};
