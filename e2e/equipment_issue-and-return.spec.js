import { choose, fill, openFromMenu, openTab, pickOption, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

test('an item is catalogued, issued and returned, and its holder sees each step', async ({ firm, open }) => {
  const worker = await open(firm.worker);
  await openFromMenu(worker, 'Issued to me');
  await expect(text(worker, 'Nothing is issued')).toBeVisible();

  const office = await open(firm.office);
  await openFromMenu(office, 'Equipment');
  await tap(office, 'Issue an item');
  await tap(office, 'Add an item to the catalogue');
  await fill(office, 'Name', 'Harness');
  await choose(office, 'PPE');
  await tap(office, 'Save');
  await pickOption(office, 'Item', 'Harness');
  await pickOption(office, 'Worker', 'Will Work');
  await fill(office, 'Quantity', '2');
  await fill(office, 'Size (optional)', 'L');
  await fill(office, 'Issued on', '4/2/25');
  await tap(office, 'Save');
  await expect(text(worker, '2 × Harness')).toBeVisible();
  await expect(text(worker, 'PPE · size L')).toBeVisible();

  await tap(office, /2 × Harness/);
  await fill(office, 'Returned on', '3/2/25');
  await tap(office, 'Record return');
  await expect(text(office, 'It cannot be returned before the day it was issued.')).toBeVisible();
  await fill(office, 'Returned on', '7/2/25');
  await tap(office, 'Record return');
  await expect(text(worker, 'Nothing is issued')).toBeVisible();
  await openTab(worker, 'Returned');
  await expect(text(worker, 'returned 7 Feb 2025')).toBeVisible();

  await openTab(office, 'Returned');
  await tap(office, /2 × Harness/);
  await tap(office, 'Remove record');
  await tap(office, 'Remove');
  await expect(text(worker, 'Nothing has been returned')).toBeVisible();
  await openTab(office, 'Catalogue');
  await tap(office, /Harness/);
  await tap(office, 'Remove item');
  await tap(office, 'Remove');
  await expect(text(office, 'No items yet')).toBeVisible();
});

test('a return recorded in error is undone', async ({ firm, open }) => {
  const item = await firm.office.post('/equipment/items', { name: 'Harness', category: 'ppe' });
  const values = { item_id: item.id, user_id: firm.worker.id, qty: 1, issued_on: '2026-06-01' };
  const issue = await firm.office.post('/equipment/issues', values);
  await firm.office.post(`/equipment/issues/${issue.id}/return`, { returned_on: '2026-06-02' });
  const page = await open(firm.office, { path: 'menu/equipment' });
  await openTab(page, 'Returned');
  await tap(page, /Harness/);
  await tap(page, 'Undo the return');
  await expect(text(page, 'Nothing has been returned')).toBeVisible();
  expect(await firm.worker.get('/equipment/issues')).toMatchObject([{ id: issue.id }]);
});
