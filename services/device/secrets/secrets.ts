/** Keys hold only letters, digits, dot, dash and underscore. A read may throw on a locked phone. */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
