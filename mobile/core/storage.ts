import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read back a value over 2 MB, and a character takes three bytes at most. */
const PIECE_LENGTH = 500_000;

function pieceKeys(key: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${key}#${index}`);
}

function split(value: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < value.length;) {
    const cutsPair = /[\uD800-\uDBFF]/.test(value.charAt(start + PIECE_LENGTH - 1));
    const end = start + PIECE_LENGTH - Number(cutsPair);
    pieces.push(value.slice(start, end));
    start = end;
  }
  return pieces;
}

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** After a failed read nothing is written, so that empty state never replaces the old. */
  hasFailedRead(): boolean;
}

/** Values of any size over AsyncStorage: the key holds the number of pieces. */
export function createStorage(): Storage {
  let failedRead = false;
  let lastWrite = Promise.resolve();
  const countOf = async (key: string): Promise<number> => Number(await AsyncStorage.getItem(key));

  async function write(key: string, pieces: string[]): Promise<void> {
    if (failedRead) return;
    const stale = pieceKeys(key, await countOf(key)).slice(pieces.length);
    const entries = pieceKeys(key, pieces.length).map((name, index): [string, string] => [
      name,
      pieces[index] ?? '',
    ]);
    await AsyncStorage.multiSet([...entries, [key, String(pieces.length)]]);
    if (stale.length > 0) await AsyncStorage.multiRemove(stale);
  }

  function writeInTurn(key: string, pieces: string[]): Promise<void> {
    const run = (): Promise<void> => write(key, pieces);
    lastWrite = lastWrite.then(run, run);
    return lastWrite;
  }

  return {
    async getItem(key) {
      try {
        const pieces = await Promise.all(
          pieceKeys(key, await countOf(key)).map((name) => AsyncStorage.getItem(name)),
        );
        if (pieces.includes(null)) throw new Error(`A piece of "${key}" is missing`);
        return pieces.length > 0 ? pieces.join('') : null;
      } catch (error) {
        failedRead = true;
        throw error;
      }
    },
    setItem: (key, value) => writeInTurn(key, split(value)),
    removeItem: (key) => writeInTurn(key, []),
    hasFailedRead: () => failedRead,
  };
}
