import { DAY_MS, SECOND_MS } from '../../common/constants/durations';
import {
  SHARED_STORE_VERSION,
  type RefillPlan,
} from '../../common/types/sharedStore';
import { PENDING_LIMITS, SCHEDULED_DAYS } from '../../core/rules/alertPlan';
import { iosSound } from '../../core/rules/alertSounds';
import { TODAY_LINK, type WordedAlert } from './alertTexts';

/** How long the background refresh can keep the adhan going with the app closed. */
export const REFILL_DAYS = 60;

/** That refresh is not guaranteed, so the last scheduled day asks to open the app. */
export function withClosingLine(alerts: WordedAlert[]): WordedAlert[] {
  const lastDay = alerts.at(-1)?.date;
  return alerts.map(alert =>
    alert.date === lastDay ? { ...alert, body: alert.closingBody } : alert,
  );
}

export function refillPlan(alerts: WordedAlert[]): RefillPlan {
  return {
    version: SHARED_STORE_VERSION,
    horizon: (SCHEDULED_DAYS * DAY_MS) / SECOND_MS,
    limit: PENDING_LIMITS.ios,
    link: TODAY_LINK,
    alerts: alerts.map(({ id, at, date, title, body, closingBody, sound }) => ({
      id,
      instant: Math.ceil(at / SECOND_MS),
      day: date,
      title,
      body,
      closingBody,
      sound: iosSound(sound),
    })),
  };
}
