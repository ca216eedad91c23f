import { phone } from '../../stand-ins/native';
import { liveRuntimes } from '../../stand-ins/native/bridge';
import { privateStore as store } from '../../../src/device/privateStore';

const STEPS = [0, 1, 2, 3, 4, 5, 6, 7];

const [runtime] = liveRuntimes();

/** The store keeps nothing of its files in memory, so this is as good as a restart. */
function revive() {
  runtime.isAlive = true;
  phone.killAfter(Infinity);
}

async function killedAfter(steps, job) {
  phone.killAfter(steps);
  await job().catch(() => {});
  revive();
}

beforeEach(() => {
  phone.reset();
  revive();
});

test.each(['', '\uFEFF', '\uFEFFRake\r\n', 'a\0b', '+Küche @庭 🌱'])(
  '%j comes back exactly',
  async (text) => {
    await store.write('journal', text);
    expect(await store.read('journal')).toBe(text);
  },
);

test('calls take effect at once and in order, without being awaited', async () => {
  store.write('a', 'first');
  store.write('b.json', 'kept');
  store.write('a', 'second');
  const between = store.read('a');
  store.remove('a');
  expect(phone.disk.privateFiles()).toEqual(['b.json']);
  expect(await between).toBe('second');
});

test('an unknown name reads as null, and can be removed', async () => {
  await store.remove('nothing');
  expect(await store.read('nothing')).toBeNull();
});

describe.each(STEPS)('killed after %i steps', (steps) => {
  test('a first write leaves all of the text, or no trace', async () => {
    await killedAfter(steps, () => store.write('journal', 'new text'));
    const wasComplete = steps >= 3;
    expect(await store.list()).toEqual(wasComplete ? ['journal'] : []);
    expect(await store.read('journal')).toBe(wasComplete ? 'new text' : null);
    expect(phone.disk.privateFiles()).toEqual(await store.list());
  });

  test('a rewrite leaves a whole text, even if the next one is killed too', async () => {
    for (const nextSteps of STEPS) {
      phone.reset();
      await store.write('journal', 'old text');
      await killedAfter(steps, () => store.write('journal', 'new text'));
      await killedAfter(nextSteps, () => store.write('journal', 'newest text'));
      expect(await store.list()).toEqual(['journal']);
      expect([steps >= 3 ? 'new text' : 'old text', 'newest text']).toContain(await store.read('journal'));
    }
  });

  test('what is removed afterwards does not come back', async () => {
    await store.write('journal', 'old text');
    await killedAfter(steps, () => store.write('journal', 'new text'));
    await store.remove('journal');
    expect(phone.disk.privateFiles()).toEqual([]);
  });
});

test('a write that stops short on a full disk fails, and keeps the old text', async () => {
  await store.write('journal', 'old text');
  phone.disk.fill();
  await expect(store.write('journal', 'new text')).rejects.toThrow('Only part');
  expect(await store.read('journal')).toBe('old text');
});

describe('across runtimes', () => {
  function storeInNewRuntime() {
    phone.startRuntime();
    return require('../../../src/device/privateStore').privateStore;
  }

  test('a text that was written in the background outlasts the process', async () => {
    await storeInNewRuntime().writeInBackground('checkpoint', '\uFEFF+Küche\r\n');
    phone.endProcess();
    expect(await storeInNewRuntime().read('checkpoint')).toBe('\uFEFF+Küche\r\n');
  });

  test('a listing leaves alone what another runtime is writing', async () => {
    const [one, other] = [storeInNewRuntime(), storeInNewRuntime()];
    const writing = one.writeInBackground('checkpoint', 'Rake');
    expect(await other.list()).toEqual([]);
    await writing;
    expect(await other.read('checkpoint')).toBe('Rake');
  });

  test('a name has one holder, until it lets go or ends, and an old release does not free the next', async () => {
    const [one, other] = [storeInNewRuntime(), storeInNewRuntime()];
    const release = await one.claim('journal');
    expect([await one.claim('journal'), await other.claim('journal')]).toEqual([null, null]);
    release();
    expect(await one.claim('journal')).toEqual(expect.any(Function));
    release();
    expect(await other.claim('journal')).toBeNull();
    phone.endProcess();
    expect(await storeInNewRuntime().claim('journal')).toEqual(expect.any(Function));
  });

  test('exclusive jobs take turns, even if one fails', async () => {
    const [one, other] = [storeInNewRuntime(), storeInNewRuntime()];
    let hasEnded = false;
    const first = one.exclusively('files', async () => {
      await new Promise((resolve) => setTimeout(resolve, 80));
      hasEnded = true;
      throw new Error('Refused');
    });
    const second = other.exclusively('files', async () => hasEnded);
    await expect(first).rejects.toThrow('Refused');
    expect(await second).toBe(true);
  });
});
