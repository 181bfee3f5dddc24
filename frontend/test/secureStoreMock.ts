export const secureItems = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const getItemAsync = jest.fn(async (key) => secureItems.get(key) ?? null);
export const setItemAsync = jest.fn(async (key, value) => void secureItems.set(key, value));
export const deleteItemAsync = jest.fn(async (key) => void secureItems.delete(key));
