import { TurboModuleRegistry } from 'react-native';

/** Firebase's real JavaScript runs here, down to the calls that would reach the phone. */
const sent: { message: string; frames: { file: string }[] }[] = [];
const keep = async (report: (typeof sent)[number]) => void sent.push(report);
const settings = { isCrashlyticsCollectionEnabled: true, isErrorGenerationOnJSCrashEnabled: true };
const firebaseApps = {
  NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
  FIREBASE_RAW_JSON: '{}',
};
const nativeModules: Partial<Record<string, object>> = {
  NativeRNFBTurboApp: { getConstants: () => firebaseApps, addListener() {}, removeListeners() {} },
  NativeRNFBTurboCrashlytics: {
    getConstants: () => settings,
    recordErrorPromise: keep,
    crashWithStackPromise: keep,
    setAttribute: async () => null,
  },
};

const enablePromiseRejectionTracker = jest.fn();
let monitoring: typeof import('./monitoring');

beforeAll(() => {
  const { get, getEnforcing } = TurboModuleRegistry;
  Object.assign(TurboModuleRegistry, {
    get: (name: string) => nativeModules[name] ?? get(name),
    getEnforcing: (name: string) => nativeModules[name] ?? getEnforcing(name),
  });
  let handler = () => {};
  Object.assign(globalThis, {
    __DEV__: false,
    HermesInternal: { enablePromiseRejectionTracker },
    ErrorUtils: { getGlobalHandler: () => handler, setGlobalHandler: (next: () => void) => (handler = next) },
  });
  monitoring = jest.requireActual('./monitoring');
  monitoring.startMonitoring();
});

async function reports() {
  await new Promise<void>((done) => setImmediate(done));
  return sent.splice(0);
}

it('reports where an error happened, caught or not, but nothing that a user may have typed', async () => {
  const error = new TypeError('Cannot read "am I pregnant\n   at home:1:2"');
  monitoring.recordCrash(error);
  await ErrorUtils.getGlobalHandler()(error, true);
  await ErrorUtils.getGlobalHandler()('am I pregnant', false);

  const all = await reports();
  expect(all.map(({ message }) => message)).toEqual(['TypeError', 'TypeError', 'Unknown error']);
  expect(JSON.stringify(all[0]?.frames)).toContain('monitoring.test');
  expect(JSON.stringify(all)).not.toMatch(/pregnant|at home/);
});

it('reports a rejection that nothing handled, of any class, without its message', async () => {
  const [{ allRejections, onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(1, new RangeError('am I pregnant'));

  const all = await reports();
  expect(allRejections).toBe(true);
  expect(all).toMatchObject([{ message: 'RangeError' }]);
  expect(all[0]?.frames[0]?.file).toBe('UnhandledRejection');
  expect(JSON.stringify(all)).not.toMatch(/pregnant/);
});

it('names a dropped block only by a type that the app knows', async () => {
  monitoring.recordDroppedBlock('map');
  monitoring.recordDroppedBlock('pregnant');
  expect((await reports()).map(({ message }) => message)).toEqual(['map', 'unknown']);
});

it('reports first content only when it took over a second', async () => {
  monitoring.recordSlowFirstContent(1_000, 'ask');
  monitoring.recordSlowFirstContent(1_400, 'ask');
  expect((await reports()).map(({ message }) => message)).toEqual(['ask: 1400 ms']);
});
