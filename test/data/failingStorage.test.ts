import fc from 'fast-check';
import { saveRecords } from '../../libs/redux/actions/saving';
import { exportData } from '../../libs/redux/backup/exportData';
import { failing } from '../fakes/storage';
import { exported, launch, onDisk, restore } from '../support/app';
import { doings, perform, usedPhone } from './doings';

const SEEDED = { seed: 1448, numRuns: 40 };
const WRITES = ['setMany', 'removeMany'];

const luck = fc.array(fc.boolean(), { minLength: 1, maxLength: 12 });

/** Fails these calls whenever the next of `pattern` says so. */
function failingBy(pattern, calls) {
  let step = 0;
  return call => pattern[step++ % pattern.length] && failing(...calls)(call);
}

it('with writes failing at any step, a retry saves everything', () =>
  fc.assert(
    fc.asyncProperty(doings, luck, async (list, pattern) => {
      const app = await usedPhone();
      app.storage.before = failingBy(pattern, WRITES);
      await perform(app, list);
      const expected = onDisk(await usedPhone(list));
      if (!app.state().status.saveFailed) {
        expect(onDisk(app)).toEqual(expected);
      }
      app.storage.before = failing();
      expect(await app.run(saveRecords())).toBe(true);
      expect(onDisk(app)).toEqual(expected);
    }),
    SEEDED,
  ));

it('with reads failing at any step, no record is written that was not read', () =>
  fc.assert(
    fc.asyncProperty(doings, doings, luck, async (earlier, later, pattern) => {
      const old = await usedPhone(earlier);
      const file = await exported(await usedPhone(later));
      const unread = new Set(old.storage.texts.keys());
      const overwritten = [];
      const failSometimes = failingBy(pattern, ['getMany', 'getAllKeys']);
      old.storage.before = (call, keys) => {
        failSometimes(call);
        if (WRITES.includes(call)) {
          overwritten.push(...keys.filter(key => unread.has(key)));
        }
        keys.forEach(key => unread.delete(key));
      };
      const app = await launch(old.services);
      await perform(app, later);
      await Promise.allSettled([restore(app, file)]);
      expect(overwritten).toEqual([]);
    }),
    SEEDED,
  ));

it('with the app ended at any step, the disk holds all that was done up to then', () =>
  fc.assert(
    fc.asyncProperty(doings, fc.nat(20), async (list, writesLeft) => {
      const [whole, cut] = [await usedPhone(), await usedPhone()];
      let saved = onDisk(cut);
      cut.storage.before = call =>
        WRITES.includes(call) &&
        writesLeft-- <= 0 &&
        new Promise(() => undefined);
      for (const doing of list) {
        await Promise.all([perform(whole, [doing]), perform(cut, [doing])]);
        saved = writesLeft >= 0 ? onDisk(whole) : saved;
      }
      cut.storage.before = failing();
      const next = await launch(cut.services);
      expect(await next.run(exportData('json', true))).toBe('whole');
      expect(onDisk(next)).toEqual(saved);
    }),
    SEEDED,
  ));
