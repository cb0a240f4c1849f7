import fc from 'fast-check';
import { readEverything, userDataOf } from '../../libs/redux/backup/gather';
import { fakeStorage } from '../fakes/storage';
import { exported, launch, preview, restore, start } from '../support/app';
import { doings, usedPhone } from './doings';

const SEEDED = { seed: 1448, numRuns: 40 };

const everything = async app =>
  userDataOf(await start(app.services).run(readEverything()));

it('export and then restore on a new phone gives back everything', () =>
  fc.assert(
    fc.asyncProperty(doings, async list => {
      const old = await usedPhone(list);
      const fresh = await launch({ ...old.services, storage: fakeStorage() });
      expect(await restore(fresh, await exported(old))).toBe('whole');
      expect(await everything(fresh)).toEqual(await everything(old));
    }),
    SEEDED,
  ));

it('restoring into a used phone removes no entry, fast or mark, and twice is the same as once', () =>
  fc.assert(
    fc.asyncProperty(doings, doings, async (theirs, mine) => {
      const [other, app] = [await usedPhone(theirs), await usedPhone(mine)];
      const sources = [await everything(other), await everything(app)];
      const file = await exported(other);
      await restore(app, file);
      const once = await everything(app);
      for (const table of ['entries', 'fasts', 'marks']) {
        expect(new Set(Object.keys(once[table]))).toEqual(
          new Set(sources.flatMap(data => Object.keys(data[table]))),
        );
      }
      expect(
        Object.values((await preview(app, file)).additions)
          .flat()
          .filter(Boolean),
      ).toEqual([]);
      await restore(app, file);
      expect(await everything(app)).toEqual(once);
    }),
    SEEDED,
  ));
