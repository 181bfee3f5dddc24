import { File, Paths } from 'expo-file-system';

const FULL_QUALITY_BYTE_COUNT = 2_000_000;

export const savedImages = [];
export const SaveFormat = { JPEG: 'jpeg' };

function createContext(size) {
  async function saveAsync({ compress }) {
    const file = new File(Paths.cache, `${savedImages.push({ ...size, compress })}.jpg`);
    file.write(new Uint8Array(FULL_QUALITY_BYTE_COUNT * compress));
    return { ...size, uri: file.uri };
  }
  return {
    resize: createContext,
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
}

/** Every source is a 12-megapixel portrait, and a saved file's size is proportional to its quality. */
export const ImageManipulator = { manipulate: () => createContext({ width: 3024, height: 4032 }) };
