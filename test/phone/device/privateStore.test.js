import { phone } from '../../stand-ins/native';
import { privateStore as store } from '../../../src/device/privateStore';

const STEPS = [0, 1, 2, 3, 4, 5, 6, 7];

/** The store keeps nothing of its files in memory, so a disk that works again is as good as a restart. */
async function killedAfter(steps, job) {
  phone.disk.killAfter(steps);
  await job().catch(() => {});
  phone.disk.killAfter(Infinity);
}

beforeEach(() => phone.reset());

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

test('text outlasts the process', async () => {
  await store.write('journal', 'Rake');
  phone.relaunch();
  expect(await require('../../../src/device/privateStore').privateStore.read('journal')).toBe('Rake');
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

test('a name has one holder, and an old release does not free the next', async () => {
  const release = await store.claim('journal');
  expect(await store.claim('journal')).toBeNull();
  release();
  expect(await store.claim('journal')).toEqual(expect.any(Function));
  release();
  expect(await store.claim('journal')).toBeNull();
});

test('an exclusive job gives its answer', async () => {
  expect(await store.exclusively(async () => 7)).toBe(7);
});
