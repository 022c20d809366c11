import { expect } from 'vitest';
import { test } from '../support/api-test';
import { suspendAccount } from '../support/board';
import { uploadImage } from '../support/media';
import { replyToInquiry, sendInquiry } from '../support/support-desk';

async function createInquiry(server) {
  const fan = await server.createFan();
  const imageUrls = [await uploadImage(server, fan, 'inquiry')];
  return { fan, inquiry: (await sendInquiry(server, fan, { imageUrls })).body };
}

test('markup and line breaks in an inquiry stay text', async ({ server }) => {
  const fan = await server.createFan();
  const body = "<b>Hi</b>\n'; -- =1+1";
  await sendInquiry(server, fan, { body });
  expect((await server.getJson('/inquiries', fan)).items).toMatchObject([
    { body, status: 'open', reply: null },
  ]);
});

test('simultaneous retries send one inquiry', async ({ server }) => {
  const fan = await server.createFan();
  await Promise.all([sendInquiry(server, fan), sendInquiry(server, fan)]);
  expect((await server.getJson('/inquiries', fan)).items).toHaveLength(1);
});

test('a fourth image is refused', async ({ server }) => {
  const fan = await server.createFan();
  const imageUrls = await Promise.all([1, 2, 3, 4].map(() => uploadImage(server, fan, 'inquiry')));
  expect((await sendInquiry(server, fan, { imageUrls })).body.fields.imageUrls).toMatchObject({
    code: 'tooManyItems',
    max: 3,
  });
});

test("another fan's image cannot be attached", async ({ server }) => {
  const { imageUrls } = (await createInquiry(server)).inquiry;
  expect((await sendInquiry(server, await server.createFan(), { imageUrls })).body.code).toBe(
    'uploadNotFound',
  );
});

test('an inquiry image is served to its sender and to operators only', async ({ server }) => {
  const { fan, inquiry } = await createInquiry(server);
  const callers = [fan, await server.createOperator(), await server.createFan(), undefined];
  const responses = await Promise.all(
    callers.map((caller) => server.sendRequest('GET', inquiry.imageUrls[0], { caller })),
  );
  expect(responses.map((response) => response.status)).toEqual([200, 200, 404, 404]);
});

test("a fan cannot read another fan's inquiry", async ({ server }) => {
  const { inquiry } = await createInquiry(server);
  const otherFan = await server.createFan();
  expect((await server.getJson(`/inquiries/${inquiry.id}`, otherFan)).code).toBe('notFound');
  expect((await server.getJson('/inquiries', otherFan)).items).toEqual([]);
});

test('the eleventh open inquiry is refused until one is answered', async ({ server }) => {
  const { fan, inquiry } = await createInquiry(server);
  for (let index = 1; index < 10; index++) await sendInquiry(server, fan, { body: `Question ${index}` });
  expect((await sendInquiry(server, fan)).body).toMatchObject({ code: 'tooManyOpenInquiries', max: 10 });
  await replyToInquiry(server, inquiry.id);
  expect((await sendInquiry(server, fan)).status).toBe(200);
});

test('a suspended account can send an inquiry with an image', async ({ server }) => {
  const fan = await server.createFan();
  await suspendAccount(server, fan);
  const imageUrls = [await uploadImage(server, fan, 'inquiry')];
  expect((await sendInquiry(server, fan, { imageUrls })).body).toMatchObject({ status: 'open', imageUrls });
});

test('the queue lists open inquiries oldest first', async ({ server }) => {
  const { fan, inquiry } = await createInquiry(server);
  for (const body of ['Older', 'Newer']) await sendInquiry(server, fan, { body });
  await replyToInquiry(server, inquiry.id);
  expect((await server.getJson('/admin/inquiries', await server.createOperator())).items).toMatchObject([
    { body: 'Older', nickname: fan.nickname },
    { body: 'Newer' },
  ]);
});

test('a retried reply notifies the fan once', async ({ server }) => {
  const { fan, inquiry } = await createInquiry(server);
  await replyToInquiry(server, inquiry.id);
  expect((await replyToInquiry(server, inquiry.id)).status).toBe(200);
  await server.runQueuedJobs();
  expect((await server.getJson('/me/inbox', fan)).items).toMatchObject([
    { link: `/inquiries/${inquiry.id}` },
  ]);
});

test('a second operator cannot overwrite a reply', async ({ server }) => {
  const { fan, inquiry } = await createInquiry(server);
  await replyToInquiry(server, inquiry.id, 'First');
  expect((await replyToInquiry(server, inquiry.id, 'Second')).body.code).toBe('inquiryAlreadyAnswered');
  expect(await server.getJson(`/inquiries/${inquiry.id}`, fan)).toMatchObject({
    status: 'answered',
    reply: 'First',
  });
});
