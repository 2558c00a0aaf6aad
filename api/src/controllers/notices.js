import * as z from 'zod';
import { OFFICE } from '../../../rules/basics/roles.js';
import { id } from '../../../rules/basics/fields.js';
import { noticeSettings } from '../../../rules/vehicles/schemas.js';
import { route } from '../middleware/route.js';
import { Page } from '../models/paging.js';
import { getNoticeSettings, listNotices, markDelivered, setNoticeSettings } from '../services/notices/notices.js';

const receipt = z.object({ ids: z.array(id), device: id });

export default [
  route(
    'GET /notices',
    { who: OFFICE, summary: 'Your notices that still apply' },
    async ({ store }) => new Page(await listNotices(store)),
  ),
  route(
    'POST /notices/delivered',
    { who: OFFICE, body: receipt, changes: ['notices'], summary: 'Record that a device has shown these notices' },
    ({ store, body }) => markDelivered(store, body),
  ),
  route('GET /notice-settings', { who: OFFICE, summary: 'Which notices you get' }, ({ store }) =>
    getNoticeSettings(store),
  ),
  route(
    'PUT /notice-settings',
    { who: OFFICE, body: noticeSettings, changes: ['notices'], summary: 'Choose which notices you get' },
    ({ store, body }) => setNoticeSettings(store, body),
  ),
];
