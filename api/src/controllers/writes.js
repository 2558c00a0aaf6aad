import * as z from 'zod';
import { name } from '../../../rules/basics/fields.js';
import { outcomeOfWrite } from '../middleware/replay.js';
import { route } from '../middleware/route.js';

export default [
  route(
    'POST /writes/settle',
    {
      who: 'signed-in',
      body: z.object({ key: name }),
      replay: 'never',
      summary: 'Find out whether a write whose reply was lost was done. If not, it now never will be',
    },
    (call) => outcomeOfWrite(call, call.body.key),
  ),
];
