import { endpoints, ErrorReply } from '@second-take/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleReceiptVerifier } from '../../../dev/server/sample-receipts';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { openSocket } from '../../support/socket-client';
import { ROLES, ROUTE_ACCESS, SOCKET_ACCESS } from './access-table';
import { createScenario, sendRequest } from './scenario';

const server = await serverForFile({
  adapters: { receiptVerifier: sampleReceiptVerifier({ now: () => new Date() }) },
});

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const EDGE_VALUES = [
  ...[undefined, null, true, {}, [], [null], [NIL_UUID], ['\0'], { length: 1 }],
  ...[0, -1, 0.5, 90, -180, 2 ** 31, 1e308, 5e-324],
  ...['', ' ', '\0', 'a\0b', 'ab\ud800', '\u202eab', '👩‍👩‍👧'.repeat(6), 'a'.repeat(5000), 'a\r\nBcc: b'],
  ...["'; --", '%_\\', '$1 {0}', '__proto__', 'NaN', ',,', NIL_UUID],
  ...['0000-01-01', '2027-02-30', '2000-01-01T00:00:00+23:59', '2099-12-31T23:59:59.999999999-23:59'],
];
const VALUES = [
  ...EDGE_VALUES,
  ...fc.sample(fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })), {
    seed: 7,
    numRuns: 8,
  }),
];

// `encodeURIComponent` throws on a lone surrogate.
const toUrlValue = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

/** The result of `buildInput` with one field, or the whole body, replaced by each of `VALUES`. */
function* mutateInput(endpoint, buildInput) {
  for (const value of VALUES) {
    if (endpoint.body) yield { ...buildInput(), body: value };
    for (const part of ['params', 'query', 'body']) {
      for (const field of Object.keys(endpoint[part]?.shape ?? {})) {
        const input = buildInput();
        yield { ...input, [part]: { ...input[part], [field]: part === 'body' ? value : toUrlValue(value) } };
      }
    }
  }
}

function expectSuccessOrClientError({ status, text }, input) {
  const description = JSON.stringify(input)?.slice(0, 300);
  expect(status, description).toBeLessThan(500);
  if (status >= 400) expect(ErrorReply.safeParse(JSON.parse(text)).success, description).toBe(true);
}

const ENDPOINTS_WITH_INPUT = Object.entries(endpoints).filter(
  ([, { params, query, body }]) => params ?? query ?? body,
);

test.each(ENDPOINTS_WITH_INPUT)('%s never returns a 5xx status', async (name, endpoint) => {
  const [expectedStatuses, buildInput] = ROUTE_ACCESS[name];
  const { callers, ids } = await createScenario(server);
  const authorizedRole = ROLES[expectedStatuses.findIndex((status) => status < 400)];
  for (const input of mutateInput(endpoint, () => buildInput(ids))) {
    expectSuccessOrClientError(await sendRequest(server, callers[authorizedRole], name, input), input);
  }
});

test.each([...Object.keys(endpoints.uploadMedia.form.shape), 'file'])(
  'the upload field %s never causes a 5xx status',
  async (field) => {
    const member = await addMember(server);
    const [, buildInput] = ROUTE_ACCESS.uploadMedia;
    for (const value of VALUES) {
      const input = buildInput();
      const text = toUrlValue(value) ?? '';
      input.body.delete('file');
      input.body.set(field, text);
      input.body.set('file', new Blob([text]));
      expectSuccessOrClientError(await sendRequest(server, member, 'uploadMedia', input), value);
    }
  },
);

test.each(Object.entries(SOCKET_ACCESS))(
  'invalid %s events cause no internal error and keep the socket open',
  async (type, [, buildFields]) => {
    const { callers, ids } = await createScenario(server);
    const socket = await openSocket(server, callers.owner);
    for (const value of VALUES) {
      const event = { type, ...buildFields(ids) };
      socket.send(value ?? null);
      for (const field of Object.keys(event)) socket.send({ ...event, [field]: value });
      await socket.settle();
    }

    const errorCodes = socket.events.map(({ error }) => error?.code);
    expect(errorCodes).toContain('invalid');
    expect(errorCodes).not.toContain('internal');
  },
);
