/** The subset of AsyncStorage's interface that a storage entry needs. */
export interface TextStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, text: string) => Promise<void>;
}
