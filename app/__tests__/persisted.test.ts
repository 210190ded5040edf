import { storage } from '@platform/storage';
import { configureStore, createSlice } from '@reduxjs/toolkit';
import { intactEntries, persisted } from '@store/persisted';
import { persistStore } from 'redux-persist';
import * as v from 'valibot';

import { pass, resetPhone, storeSlice } from './support/phone';

const slice = createSlice({
  name: 'bag',
  initialState: { owner: 'nobody', items: [], isOpen: false },
  reducers: { changed: (state, { payload }) => ({ ...state, ...payload }) },
});
const schema = v.object({
  owner: v.string(),
  items: intactEntries(v.string(), 3),
});

const open = async (migrations?) => {
  const store = configureStore({
    reducer: persisted(slice, schema, migrations)(),
    middleware: (defaults) => defaults({ serializableCheck: false }),
  });
  persistStore(store);
  await pass();
  const change = async (fields) => {
    store.dispatch(slice.actions.changed(fields));
    await pass();
  };
  return { ...store, change };
};

beforeEach(() => resetPhone(0));
afterEach(() => jest.restoreAllMocks());

test("only the schema's fields outlive the app", async () => {
  await (await open()).change({ owner: 'me', isOpen: true });
  expect((await open()).getState()).toMatchObject({
    owner: 'me',
    isOpen: false,
  });
});

test('a damaged field or entry is lost alone', async () => {
  await storeSlice('bag', { owner: 7, items: ['a', {}, 'b', null, 'c', 'd'] });
  expect((await open()).getState()).toMatchObject({
    owner: 'nobody',
    items: ['a', 'b', 'c'],
  });
});

test('each older version goes through the migrations after it, once', async () => {
  const migrations = [
    ({ name, ...rest }) => ({ ...rest, owner: name }),
    (stored) => ({ ...stored, owner: `${stored.owner}!` }),
  ];
  await storeSlice('bag', { name: 'first' }, 1);
  expect((await open(migrations)).getState().owner).toBe('first!');
  expect((await open(migrations)).getState().owner).toBe('first!');

  await storeSlice('bag', { owner: 'second' }, 2);
  expect((await open(migrations)).getState().owner).toBe('second!');
});

test("a newer version's data keeps whatever still fits", async () => {
  await storeSlice('bag', { owner: 'me', items: { a: 1 }, colour: 'red' }, 9);
  const { _persist, ...state } = (await open()).getState();
  expect(state).toEqual({ owner: 'me', items: [], isOpen: false });
});

test('a read that fails does not wipe the data, and later changes are saved', async () => {
  await storeSlice('bag', { owner: 'me' });
  const failOnce = () =>
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O'));

  failOnce();
  expect((await open()).getState().owner).toBe('nobody');
  expect((await open()).getState().owner).toBe('me');

  failOnce();
  await (await open()).change({ owner: 'you' });
  expect((await open()).getState().owner).toBe('you');
});
