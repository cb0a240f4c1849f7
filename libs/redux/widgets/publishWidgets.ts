import { PREFERENCES } from '../../common/records/catalogue';
import { loadWording } from '../../localization/wording';
import { loadRecords } from '../actions/records';
import { fails } from '../fails';
import { widgetSettled } from '../reducers/status';
import { selectLocale, selectTheme } from '../selectors/appearance';
import { selectSlot } from '../selectors/records';
import type { RootState, Thunk } from '../types';
import { namesWidget } from './namesWidget';
import { prayersWidget } from './prayersWidget';
import { tasbihWidget } from './tasbihWidget';
import type { Widget } from './widget';

export const WIDGETS = [prayersWidget, namesWidget, tasbihWidget];

export const widgetDependsOn = (widget: Widget, state: RootState): unknown[] =>
  [PREFERENCES, ...widget.records].map(ref => selectSlot(state, ref));

/** After a failed read the widget keeps what it has. */
export function publishWidget({ name, records, publish }: Widget): Thunk {
  return (dispatch, getState, { widgetQueue }) =>
    widgetQueue(name, async () => {
      let failed = true;
      if (await dispatch(loadRecords([PREFERENCES, ...records]))) {
        const wording = await loadWording(selectLocale(getState()));
        failed = await fails(
          dispatch(publish(wording, selectTheme(getState()))),
        );
      }
      dispatch(widgetSettled({ name, failed }));
    });
}
