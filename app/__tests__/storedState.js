import { files } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { secrets } from 'react-native-keychain';

const DATABASES = ['preflight', 'preflight-logbook'];

const parsed = (entries) =>
  Object.fromEntries(entries.map(([name, text]) => [name, JSON.parse(text)]));
const asTexts = (values) =>
  Object.entries(values).map(([name, value]) => [name, JSON.stringify(value)]);

/** Every row, file and secret on the mocked phone. */
export async function everythingStored() {
  const databases = {};
  for (const name of DATABASES) {
    const database = createAsyncStorage(name);
    databases[name] = parsed(Object.entries(await database.getMany(await database.getAllKeys())));
  }
  return {
    databases,
    files: parsed([...files].filter(([path]) => path.startsWith('/documents/'))),
    keychain: parsed(
      [...secrets].map(([name, text]) => [name, text.replace(/(?<=oken":")[^"]+/g, 'made-up')])
    ),
  };
}

export async function putOnPhone(sample) {
  for (const [name, rows] of Object.entries(sample.databases))
    await createAsyncStorage(name).setMany(Object.fromEntries(asTexts(rows)));
  asTexts(sample.files).forEach(([path, text]) => files.set(path, text));
  asTexts(sample.keychain).forEach(([service, text]) => secrets.set(service, text));
}
