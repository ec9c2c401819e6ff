import { once } from 'node:events';
import { endpoints } from '@second-take/contract';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { smtpMailer } from '../../../server/src/adapters/smtp';
import { readSettings } from '../../../server/src/platform/settings';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();

test('every missing or bad setting is named at once', () => {
  const names = [
    'DATABASE_URL',
    'PORT',
    'PUBLIC_URL',
    'APP_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'SUPPORT_EMAIL',
    'ROLE',
    'MEDIA_DIR or MEDIA_S3_URL',
  ];
  expect(() => readSettings({ PORT: 'eighty', APP_SECRET: 'short', ROLE: 'boss' })).toThrow(
    new RegExp(names.join(': .*\\n  ')),
  );
});

test('a MEDIA_S3_URL without a bucket is named with the other bad settings', () => {
  expect(() => readSettings({ MEDIA_S3_URL: 'https://key:secret@s3.example.com/?region=eu' })).toThrow(
    'MEDIA_S3_URL: must name a bucket',
  );
});

test('a MEDIA_S3_URL with a bucket is accepted', () => {
  const MEDIA_S3_URL = 'http://key:secret@127.0.0.1:8333/media/prefix?region=eu';
  expect(readSettings({ ...server.environment, MEDIA_DIR: '', MEDIA_S3_URL })).toMatchObject({
    MEDIA_S3_URL,
  });
});

test.each([
  ['{"email":', 'application/json', 422],
  ['', 'application/json', 422],
  ['[]', 'application/json', 422],
  ['<a/>', 'text/xml', 422],
  [JSON.stringify({ email: 'a'.repeat(70_000) }), 'application/json', 413],
])('an unreadable body gets a clear error (%#)', async (body, type, status) => {
  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ error: { code: expect.any(String), message: expect.any(String) } });
});

test('a request is logged under the id that its reply carries', async () => {
  const reqId = (await fetch(`${server.url}/health`)).headers.get('x-request-id');
  await expect
    .poll(() => server.logLines.map((line) => JSON.parse(line)))
    .toContainEqual(expect.objectContaining({ reqId, route: '/health', status: 200 }));
});

test('the OpenAPI document describes requests and replies', async () => {
  const { paths } = await server.client().openApi();
  const { requestBody, responses } = paths['/auth/signup'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['email', 'password', 'dob']);
  expect(responses[200].content['application/json'].schema.properties).toHaveProperty('accessToken');
});

test('the OpenAPI document has an operation for every endpoint and for the socket', async () => {
  const { paths } = await server.client().openApi();
  const operations = Object.values(paths).flatMap((pathItem) => Object.values(pathItem));
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    [...Object.keys(endpoints), 'openSocket'].sort(),
  );
});

test('the error for a rejected mail omits the SMTP reply, which quotes the address', async () => {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(new Error(`<${address}> is unknown`)),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const mailer = smtpMailer(`smtp://127.0.0.1:${smtp.server.address().port}`, 'hello@example.com');

  await expect(
    mailer.send({ to: 'ana@example.com', subject: 'Subject', text: 'Text' }),
  ).rejects.toMatchObject({
    message: 'The SMTP server rejected RCPT TO with status 550.',
  });
});
