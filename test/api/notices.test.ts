import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { createNotice } from '../support/support-desk';
import { START_TIME } from '../support/test-server';

async function createPublishedNotice(server) {
  const [operator, fan] = [await server.createOperator(), await server.createFan()];
  const { body: notice } = await createNotice(server, operator, { id: randomUUID() });
  const editNotice = (fields) =>
    server.sendRequest('PUT', `/admin/notices/${notice.id}`, {
      caller: operator,
      body: { ...notice, ...fields },
    });
  return { operator, fan, notice, editNotice };
}

async function listInboxItems(server, fan) {
  await server.runQueuedJobs();
  return (await server.getJson('/me/inbox', fan)).items;
}

test('notices are listed newest first', async ({ server }) => {
  const operator = await server.createOperator();
  for (const title of ['Older', 'Newer']) await createNotice(server, operator, { title });
  expect((await server.getJson('/notices')).items).toMatchObject([{ title: 'Newer' }, { title: 'Older' }]);
});

test("a notice reaches a fan's inbox with its link", async ({ server }) => {
  const { fan, notice } = await createPublishedNotice(server);
  expect(await listInboxItems(server, fan)).toMatchObject([
    { title: { en: 'Maintenance' }, link: `/notices/${notice.id}` },
  ]);
});

test('a retry with corrected text publishes and notifies once', async ({ server }) => {
  const { operator, fan, notice } = await createPublishedNotice(server);
  await createNotice(server, operator, { id: notice.id, title: 'Corrected' });
  expect((await server.getJson('/notices')).items).toMatchObject([{ title: 'Corrected' }]);
  expect(await listInboxItems(server, fan)).toHaveLength(1);
});

test('an edit records when it was made', async ({ server }) => {
  const { notice, editNotice } = await createPublishedNotice(server);
  await editNotice({ body: 'Tomorrow at 03:00.' });
  expect(await server.getJson(`/notices/${notice.id}`)).toMatchObject({
    body: 'Tomorrow at 03:00.',
    editedAt: START_TIME.toISOString(),
  });
});

test('an edit corrects the title in the inbox without notifying again', async ({ server }) => {
  const { fan, editNotice } = await createPublishedNotice(server);
  await editNotice({ title: 'Corrected' });
  expect(await listInboxItems(server, fan)).toMatchObject([{ title: { en: 'Corrected' } }]);
});

test('a retried edit succeeds without a new revision', async ({ server }) => {
  const { editNotice } = await createPublishedNotice(server);
  await editNotice({ title: 'Corrected' });
  expect((await editNotice({ title: 'Corrected' })).body.revision).toBe(2);
});

test('an edit of an outdated revision is refused', async ({ server }) => {
  const { editNotice } = await createPublishedNotice(server);
  await editNotice({ title: 'First' });
  expect((await editNotice({ title: 'Second' })).body.code).toBe('noticeChanged');
});

test('publishing and editing are in the operator log', async ({ server }) => {
  const { editNotice } = await createPublishedNotice(server);
  await editNotice({ title: 'Corrected' });
  expect(
    await server.db.selectFrom('operatorActions').select('action').orderBy('sequence').execute(),
  ).toEqual([{ action: 'createNotice' }, { action: 'updateNotice' }]);
});
