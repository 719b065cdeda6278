import {FAULTS, phoneStore} from '../../__tests__/fakes/memoryStore';
import {damageFields} from '../../__tests__/support/storage';
import {createDiaryStore} from '.';
import {createDevice} from '../device';
import {settingsChanged} from './slices/settings';
import {openDiary} from './thunks/launch';
import {changeLock} from './thunks/lock';

const KEYS = ['settings', 'settings-copy'];
const LOCK = {
  lockType: 'passcode',
  lockHash: 'a1'.repeat(32),
  lockSalt: 'salt',
  failedAttempts: 4,
};
const STATES = {
  whole: () => {},
  missing: key => phoneStore.values.delete(key),
  damaged: key => phoneStore.values.set(key, '{"lockType":'),
  unreadable: key => phoneStore.unreadable.add(key),
};
let store;

async function run(action) {
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(50);
}
async function restart() {
  phoneStore.kill();
  store = createDiaryStore(createDevice());
  await run(openDiary(store));
  return store.getState();
}
const copies = () => KEYS.map(key => phoneStore.values.get(key));

beforeEach(async () => {
  jest.useFakeTimers();
  phoneStore.reset();
  await restart();
  await run(settingsChanged(LOCK));
});

test.each(
  Object.keys(STATES).flatMap(first =>
    Object.keys(STATES).map(copy => [first, copy]),
  ),
)(
  'with the first key %s and the copy %s, a locked diary opens only if both are gone',
  async (...states) => {
    const sound = copies();
    states.forEach((state, i) => STATES[state](KEYS[i]));
    const faulty = copies();
    const {session, settings} = await restart();
    if (states.includes('whole')) {
      expect([session, settings]).toMatchObject([
        {phase: 'ready', locked: true},
        LOCK,
      ]);
      expect([copies(), phoneStore.unreadable.size]).toEqual([sound, 0]);
    } else if (states.every(state => state === 'missing')) {
      expect(session).toMatchObject({phase: 'ready', locked: false});
    } else {
      expect(session).toMatchObject({
        phase: 'loading',
        failure: expect.anything(),
      });
      expect(copies()).toEqual(faulty);
    }
  },
);

test('a damaged count of wrong attempts comes from the copy', async () => {
  damageFields(phoneStore, 'settings', {failedAttempts: '{'});
  expect((await restart()).settings).toMatchObject(LOCK);
});

test('a launch with two like copies writes neither', async () => {
  const {writes} = phoneStore;
  await restart();
  expect(phoneStore.writes).toBe(writes);
});

test.each(FAULTS)(
  'when the write of a change of lock %s, both keys have the old lock or both the new',
  async fault => {
    for (const [write, lock] of [0, 1].flatMap(nth => [
      [nth, null],
      [nth, {kind: 'pattern', code: '0124'}],
    ])) {
      await run(settingsChanged(LOCK));
      phoneStore.breakWrite(write, fault);
      await run(changeLock(lock, () => true));
      expect(phoneStore.faultWasHit || write > 0).toBe(true);
      expect(new Set(copies()).size).toBe(1);
      phoneStore.mend();
      expect(['passcode', lock?.kind ?? 'off']).toContain(
        (await restart()).settings.lockType,
      );
    }
  },
);
