import * as z from 'zod';
import { id } from '../../../rules/basics/fields.js';
import { OFFICE } from '../../../rules/basics/roles.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { noticeSettings } from '../../../rules/vehicles/schemas.js';
import { route } from '../middleware/route.js';
import { listNotices, markDelivered } from '../services/notices/notices.js';
import { getNoticeSettings, setNoticeSettings } from '../services/vehicles/expiryNotices.js';

const receipt = z.object({ ids: z.array(id), device: id });

export default [
  route('GET /notices', { who: OFFICE, summary: 'Your notices that still apply' }, ({ store }) => listNotices(store)),
  route(
    'POST /notices/delivered',
    { who: OFFICE, body: receipt, changes: [TOPIC.notices], summary: 'Record that a device has shown these notices' },
    ({ store, body }) => markDelivered(store, body),
  ),
  route('GET /notice-settings', { who: OFFICE, summary: 'Which notices you get' }, ({ store }) =>
    getNoticeSettings(store),
  ),
  route(
    'PUT /notice-settings',
    { who: OFFICE, body: noticeSettings, changes: [TOPIC.notices], summary: 'Choose which notices you get' },
    ({ store, body }) => setNoticeSettings(store, body),
  ),
];
