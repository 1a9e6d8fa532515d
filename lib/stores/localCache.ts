// Values that let a cold start draw without the network. They are cleared on sign-out.
import AsyncStorage from '@react-native-async-storage/async-storage';

/** The version is part of the key, so a later format can find and migrate these values. */
const KEY_PREFIX = 'cache:v1:';

/** Values stay serialized until they are read, so launch parses only what it shows. */
const jsonByKey = new Map<string, string>();

export async function loadLocalCache(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  jsonByKey.clear();
  for (const [key, json] of await AsyncStorage.multiGet(keys)) {
    if (json) jsonByKey.set(key, json);
  }
}

export function readCachedValue<T>(name: string): T | undefined {
  const json = jsonByKey.get(KEY_PREFIX + name);
  return json === undefined ? undefined : (JSON.parse(json) as T);
}

export function writeCachedValue(name: string, value: unknown): void {
  const key = KEY_PREFIX + name;
  const json = JSON.stringify(value);
  if (jsonByKey.get(key) === json) return;
  jsonByKey.set(key, json);
  AsyncStorage.setItem(key, json).catch(console.warn);
}

/** With `coupleId`, clears only the values whose name or content mentions that couple. */
export async function clearLocalCache(coupleId = ''): Promise<void> {
  const keys = [...jsonByKey]
    .filter(([key, json]) => key.includes(coupleId) || json.includes(coupleId))
    .map(([key]) => key);
  for (const key of keys) jsonByKey.delete(key);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
