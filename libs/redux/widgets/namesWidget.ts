import type { Theme } from '../../common/constants/appearance';
import type { NamesSnapshot } from '../../common/types/sharedStore';
import { dayCard } from '../../content/names/dayCard';
import { loadNames, type DivineName } from '../../content/names/names';
import type { Wording } from '../../localization/wording';
import { snapshotHead, type Widget } from './widget';

export function namesSnapshot(
  names: DivineName[],
  wording: Wording,
  theme: Theme,
): NamesSnapshot {
  return {
    ...snapshotHead(wording, theme),
    title: wording.t('names.ofTheDay'),
    cards: names.map((_, index) => dayCard(names, index, wording.rtl)),
  };
}

export const namesWidget: Widget = {
  name: 'names',
  records: [],
  publish:
    (wording, theme) =>
    async (_dispatch, _getState, { sharedStore }) => {
      const names = await loadNames(wording.language);
      await sharedStore.publish('names', namesSnapshot(names, wording, theme));
    },
};
