import * as SecureStore from "expo-secure-store";
import Storage from "expo-sqlite/kv-store";

import type { KeyValueStorage, SessionStorage } from "@/services/types";

const TOKEN_KEY = "token";
const ACCOUNT_KEY = "account";

export const deviceKeyValue: KeyValueStorage = {
  read: (key) => Storage.getItem(key),
  write: (key, value) => Storage.setItem(key, value),
  remove: (key) => Storage.removeItem(key),
};

/** Only the token is in the secure store, which limits the size of a value. */
export const deviceSession: SessionStorage = {
  async read() {
    const [token, account] = await Promise.all([
      SecureStore.getItemAsync(TOKEN_KEY),
      deviceKeyValue.read(ACCOUNT_KEY),
    ]);
    return token && account ? { token, user: JSON.parse(account) } : null;
  },
  async write({ token, user }) {
    await deviceKeyValue.write(ACCOUNT_KEY, JSON.stringify(user));
    await SecureStore.setItemAsync(TOKEN_KEY, token);
  },
  async clear() {
    await deviceKeyValue.remove(ACCOUNT_KEY);
    await SecureStore.deleteItemAsync(TOKEN_KEY);
  },
};
