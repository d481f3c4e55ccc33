import { createAsyncKeyValueStorage } from '../../../src/services/keyValueStorage/asyncKeyValueStorage.ts';

const mockValues = new Map();

jest.mock('@react-native-async-storage/async-storage', () => ({
    getAllKeys: async () => [...mockValues.keys()],
    multiGet: async (keys) => keys.map((key) => [key, mockValues.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => mockValues.delete(key)),
    async multiSet(entries) {
        if (entries.length === 0) {
            throw new Error('Expected array of key-value pairs as first argument to multiSet');
        }

        entries.forEach(([key, value]) => mockValues.set(key, value));
    },
}));

const storage = createAsyncKeyValueStorage();

beforeEach(() => mockValues.clear());

test('returns only the keys that are stored', async () => {
    await storage.setItems([['stored', 'value']]);

    expect(await storage.getItems(['stored', 'missing'])).toEqual(new Map([['stored', 'value']]));
});

test('accepts an empty batch', async () => {
    await expect(storage.setItems([])).resolves.toBeUndefined();
});

test('removes only the given keys', async () => {
    await storage.setItems(Object.entries({ first: '1', second: '2' }));

    await storage.removeItems(['first']);

    expect(await storage.getKeys()).toEqual(['second']);
});
