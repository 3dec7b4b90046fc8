// These tests run the real SDK. Only fetch and the native module are replaced.
import * as Sentry from '@sentry/react-native';
import { NativeModules } from 'react-native';

import { createSentryCrashReporter } from './sentryCrashReporter';

jest.mock('@sentry/react-native', () => {
  jest.requireActual('react-native').NativeModules.RNSentry = {
    initNativeSdk: jest.fn(),
    disableNativeFramesTracking: jest.fn(),
  };
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://key@sentry.invalid/1';
const MARKER = 'PrivateMarker';

const fetchMock = jest.fn();
globalThis.fetch = fetchMock;

async function readSentBodies() {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, { body }]) => Buffer.from(body).toString());
}

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
});

afterEach(() => Sentry.close());

it('sends nothing without a DSN', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  createSentryCrashReporter(null).reportError(new Error('failure'));
  expect(await readSentBodies()).toEqual([]);
});

it('sends one envelope with the type of the error', async () => {
  createSentryCrashReporter(DSN).reportError(new RangeError('failure'));
  expect(await readSentBodies()).toEqual([expect.stringContaining('"type":"RangeError"')]);
});

it('sends the position and source map id of a Hermes frame', async () => {
  const stack = 'Error\n    at saveQuote (address at /Endleaf.app/main.jsbundle:1:48212)';
  const debugId = '5b0f4c6e-1d2a-4b3c-9d4e-5f6a7b8c9d0e';
  // Sentry's Metro plugin defines this global in a release bundle.
  Object.assign(globalThis, { _sentryDebugIds: { [stack]: debugId } });

  createSentryCrashReporter(DSN).reportError(Object.assign(new Error(), { stack }));

  const [body = ''] = await readSentBodies();
  const filename = 'app:///main.jsbundle';
  expect(JSON.parse(body.slice(body.lastIndexOf('\n')))).toMatchObject({
    exception: { values: [{ stacktrace: { frames: [{ filename, lineno: 1, colno: 48_212 }] } }] },
    debug_meta: { images: [{ code_file: filename, debug_id: debugId }] },
  });
});

it('sends no marker from the scope', async () => {
  const reporter = createSentryCrashReporter(DSN);
  Sentry.withScope((scope) => {
    scope
      .setUser({ id: MARKER })
      .setTag(MARKER, MARKER)
      .setExtra('parameters', [MARKER])
      .setContext('device', { name: MARKER })
      .setTransactionName(MARKER)
      .setFingerprint([MARKER])
      .addBreadcrumb({ message: MARKER, data: { url: MARKER } })
      .addAttachment({ filename: MARKER, data: MARKER });
    reporter.reportError(new Error('failure'));
  });
  expect(await readSentBodies()).toEqual([expect.not.stringContaining(MARKER)]);
});

it.each([
  ['a message', new Error(MARKER)],
  ['a cause', new Error('failure', { cause: new Error(MARKER) })],
  ['a message that looks like a stack', new Error(`\n    at ${MARKER} (${MARKER}.js:1:2)`)],
  ['a thrown string', MARKER],
  ['a thrown object', { name: MARKER, [MARKER]: MARKER }],
])('sends no marker from %s', async (_name, error) => {
  createSentryCrashReporter(DSN).reportError(error);
  expect(await readSentBodies()).toEqual([expect.not.stringContaining(MARKER)]);
});

it('tells Sentry not to infer the IP address', async () => {
  createSentryCrashReporter(DSN).reportError(new Error('failure'));
  expect(await readSentBodies()).toEqual([expect.stringContaining('"infer_ip":"never"')]);
});

it('does not start the native SDK', async () => {
  createSentryCrashReporter(DSN);
  await Sentry.flush();
  expect(NativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled();
});

it('keeps reporting after Sentry was unreachable', async () => {
  const reporter = createSentryCrashReporter(DSN);
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  reporter.reportError(new Error('first failure'));
  await Sentry.flush();
  reporter.reportError(new RangeError('second failure'));
  expect((await readSentBodies()).at(-1)).toContain('RangeError');
});
