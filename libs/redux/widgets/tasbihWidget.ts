import { LINK_PREFIX } from '../../common/constants/app';
import type { Theme } from '../../common/constants/appearance';
import { ENTITLEMENT, TASBIH } from '../../common/records/catalogue';
import type { Tasbih } from '../../common/records/remembrance';
import type { TasbihSnapshot } from '../../common/types/sharedStore';
import { passesGate } from '../../core/rules/premium';
import { activeCounter } from '../../core/rules/tasbih';
import type { Wording } from '../../localization/wording';
import { selectRecord } from '../selectors/records';
import { snapshotHead, type Widget } from './widget';

export function tasbihSnapshot(
  tasbih: Tasbih,
  enabled: boolean,
  wording: Wording,
  theme: Theme,
): TasbihSnapshot {
  const { t, digits } = wording;
  const { id, label, count, target } = activeCounter(tasbih);
  return {
    ...snapshotHead(wording, theme),
    enabled,
    counterId: id,
    label: enabled ? label || t('tasbih.title') : t('widgets.tasbihLocked'),
    action: t('tasbih.count'),
    link: LINK_PREFIX + (enabled ? 'tasbih' : 'premium'),
    count: enabled ? count : 0,
    target: target ?? 0,
    digits,
    tallyId: tasbih.collected.tallyId,
    tapsSeen: tasbih.collected.taps[id] ?? 0,
  };
}

export const tasbihWidget: Widget = {
  name: 'tasbih',
  records: [TASBIH, ENTITLEMENT],
  publish:
    (wording, theme) =>
    (_dispatch, getState, { sharedStore, clock }) => {
      const entitlement = selectRecord(getState(), ENTITLEMENT);
      const enabled = passesGate(
        { kind: 'tasbihWidget' },
        entitlement,
        clock.now(),
      );
      const tasbih = selectRecord(getState(), TASBIH);
      return sharedStore.publish(
        'tasbih',
        tasbihSnapshot(tasbih, enabled, wording, theme),
      );
    },
};
