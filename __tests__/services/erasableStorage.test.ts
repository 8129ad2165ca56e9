import {createStandInServices} from '../../dev/standIns/createStandInServices';
import {createErasableStorage} from '../../src/services/erasableStorage';

test('a write that is pending during the erasure is erased too', async () => {
  const storage = createStandInServices('http://127.0.0.1').keyValueStorage;
  const {keyValueStorage, eraseUserKeys} = createErasableStorage({
    ...storage,
    async setMany(entries) {
      await new Promise(resolve => setImmediate(resolve));
      await storage.setMany(entries);
    },
  });

  const write = keyValueStorage.setMany({'collection:user-1:queue:0': '[]'});
  await Promise.all([eraseUserKeys('user-1'), write]);

  expect(await storage.getAllKeys()).toEqual([]);
});
