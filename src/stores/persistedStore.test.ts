import { z } from 'zod';

import { createInMemoryKeyValueStore } from '@test/fakes/inMemoryStorage';

import { definePersistedStore } from './persistedStore';

const store = definePersistedStore(
  'example',
  z.object({ isEnabled: z.boolean(), count: z.number() }),
  { isEnabled: true, count: 3 },
);

function loadState(storedText: string) {
  const keyValueStore = createInMemoryKeyValueStore();
  keyValueStore.setItem('example', storedText);
  return store.getInstance(keyValueStore).getState();
}

it('keeps a stored false and 0', () => {
  expect(loadState('{"state":{"isEnabled":false,"count":0},"version":0}')).toEqual({
    isEnabled: false,
    count: 0,
  });
});

it('gives a missing field its default', () => {
  expect(loadState('{"state":{"count":7},"version":0}')).toEqual({ isEnabled: true, count: 7 });
});

it.each(['{"state":{"count":"many"},"version":0}', '{"sta'])(
  'uses the defaults for the invalid state %s',
  (storedText) => {
    expect(loadState(storedText)).toEqual({ isEnabled: true, count: 3 });
  },
);
