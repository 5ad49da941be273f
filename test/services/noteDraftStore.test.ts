import { createDraftStorage } from '../../src/services/draftStorage';
import { ApiError } from '../../src/services/http/apiError';
import { createNoteDraftStore } from '../../src/services/notes/noteDraftStore';
import { createMemoryStorage } from '../fakes/platform';

const NETWORK_ERROR = new ApiError(undefined);

function startStore(keychain = createMemoryStorage()) {
  const sendEdit = jest.fn(
    async (edit: { text: string; baseVersion: number }) => edit.baseVersion + 1,
  );
  const isOnline = jest.fn(() => true);
  const storage = createDraftStorage<never>(keychain, 'drafts');
  const store = createNoteDraftStore({ storage, isOnline, sendEdit });
  return {
    store,
    keychain,
    sendEdit,
    isOnline,
    stop: store.start(),
    typeText: (text: string) =>
      store.editDraft({ bookingId: 'b1', field: 'privateNotes', text, baseVersion: 0 }),
    getDraft: () => store.getDraft('b1', 'privateNotes'),
    listSaves: () => sendEdit.mock.calls.map(([edit]) => [edit.text, edit.baseVersion]),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('continuous typing is saved once, after a pause', async () => {
  const { typeText, listSaves } = startStore();

  for (const text of ['C', 'Ch', 'Chin']) {
    typeText(text);
    await jest.advanceTimersByTimeAsync(300);
  }
  await jest.runAllTimersAsync();

  expect(listSaves()).toEqual([['Chin', 0]]);
});

test('the keychain holds a draft only until it is saved', async () => {
  const { typeText, keychain } = startStore();

  typeText('Chin level');
  await jest.advanceTimersByTimeAsync(0);
  expect(keychain.entries.get('drafts')).toContain('Chin level');

  await jest.runAllTimersAsync();
  expect(keychain.entries.size).toBe(0);
});

test('text typed during a save waits for it and uses its version', async () => {
  const { typeText, sendEdit, listSaves, getDraft } = startStore();
  let finishSave = (_version: number) => {};
  sendEdit.mockReturnValueOnce(new Promise(resolve => (finishSave = resolve)));
  typeText('First');
  await jest.runAllTimersAsync();

  typeText('Second');
  await jest.runAllTimersAsync();
  expect(listSaves()).toEqual([['First', 0]]);
  finishSave(1);
  await jest.runAllTimersAsync();

  expect(listSaves().at(-1)).toEqual(['Second', 1]);
  expect(getDraft()).toMatchObject({ text: 'Second', status: 'saved' });
});

test('a failed save is repeated only on request', async () => {
  const { store, typeText, sendEdit } = startStore();
  sendEdit.mockRejectedValueOnce(NETWORK_ERROR);
  typeText('Chin level');
  await jest.runAllTimersAsync();

  await store.savePendingDrafts('b1');
  expect(sendEdit).toHaveBeenCalledTimes(1);

  expect(await store.saveBookingDrafts('b1')).toBe(true);
});

test('a save without an answer is sent again before newer text', async () => {
  const { typeText, sendEdit, listSaves } = startStore();
  sendEdit.mockRejectedValueOnce(NETWORK_ERROR);
  typeText('First');
  await jest.runAllTimersAsync();

  typeText('Second');
  await jest.runAllTimersAsync();

  expect(listSaves().slice(1)).toEqual([
    ['First', 0],
    ['Second', 1],
  ]);
});

test('a refused text is not sent again', async () => {
  const { typeText, sendEdit, listSaves } = startStore();
  sendEdit.mockRejectedValueOnce(new ApiError(422));
  typeText('Refused');
  await jest.runAllTimersAsync();

  typeText('Corrected');
  await jest.runAllTimersAsync();

  expect(listSaves().slice(1)).toEqual([['Corrected', 0]]);
});

test('typing on during a conflict sends nothing', async () => {
  const { typeText, sendEdit, getDraft } = startStore();
  sendEdit.mockRejectedValueOnce(new ApiError(409, { code: 'note_changed' }));
  typeText('Mine');
  await jest.runAllTimersAsync();

  typeText('Mine, longer');
  await jest.runAllTimersAsync();

  expect(sendEdit).toHaveBeenCalledTimes(1);
  expect(getDraft()).toMatchObject({ text: 'Mine, longer', status: 'conflict' });
});

test('a draft typed offline is restored after a restart, and is not sent unasked', async () => {
  const firstRun = startStore();
  firstRun.isOnline.mockReturnValue(false);
  firstRun.typeText('Chin level');
  await jest.runAllTimersAsync();
  firstRun.stop();

  const secondRun = startStore(firstRun.keychain);
  await jest.runAllTimersAsync();

  expect(secondRun.getDraft()).toMatchObject({ text: 'Chin level', status: 'pending' });
  expect([...firstRun.listSaves(), ...secondRun.listSaves()]).toEqual([]);
});

test('a save that fails after sign-out writes nothing to the keychain', async () => {
  const { typeText, sendEdit, keychain, stop } = startStore();
  let failSave = (_error: Error) => {};
  sendEdit.mockReturnValueOnce(new Promise((_resolve, reject) => (failSave = reject)));
  typeText('Chin level');
  await jest.runAllTimersAsync();

  stop();
  await keychain.clear();
  failSave(NETWORK_ERROR);
  await jest.runAllTimersAsync();

  expect(keychain.entries.size).toBe(0);
});

test('a failing keychain does not stop the save', async () => {
  const rejectCall = () => Promise.reject(new Error('Keystore unavailable'));
  const keychain = { ...createMemoryStorage(), getItem: rejectCall, setItem: rejectCall };
  const { typeText, getDraft } = startStore(keychain);

  typeText('Chin level');
  await jest.runAllTimersAsync();

  expect(getDraft()?.status).toBe('saved');
});
