import { MINUTE_MS } from '../../libs/common/constants/durations';
import type {
  AlertAccess,
  AlertObstacle,
} from '../../libs/core/ports/AlertAccess';
import type {
  Alert,
  NotificationScheduler,
} from '../../libs/core/ports/NotificationScheduler';
import type { Services } from '../../libs/core/ports/Services';
import { observable } from '../observable';
import { pretendPhone, SWITCHES, type SwitchName } from '../pretendPhone';
import { showBanner } from './banner';

const SWITCH_OF: Record<AlertObstacle, SwitchName> = {
  permission: 'notifications',
  exactAlarms: 'exactAlarms',
  muted: 'channel',
  battery: 'battery',
};

/** Like a phone, the preview remembers across visits that the app has asked. */
const ASKED = 'askedToNotify';

export const alerts = observable<{ pending: Alert[] }>({ pending: [] });

export const scheduler: NotificationScheduler = {
  schedule: async pending => alerts.set({ pending }),
  cancelAll: async () => alerts.set({ pending: [] }),
  pending: async () => alerts.get().pending,
};

const stands = (obstacle: AlertObstacle): boolean =>
  pretendPhone.get()[SWITCH_OF[obstacle]] !== SWITCHES[SWITCH_OF[obstacle]][0];

export const alertAccess: AlertAccess = {
  obstacles: async () =>
    !localStorage.getItem(ASKED) || stands('permission')
      ? ['permission']
      : (Object.keys(SWITCH_OF) as AlertObstacle[]).filter(stands),
  async requestPermission() {
    localStorage.setItem(ASKED, 'yes');
    return !stands('permission');
  },
  // As if the user went to the setting and put it right.
  openSetting: async obstacle =>
    pretendPhone.set({
      [SWITCH_OF[obstacle]]: SWITCHES[SWITCH_OF[obstacle]][0],
    }),
};

/** Shows and sounds each alert as it falls due, then has the week topped up as Android does. */
export function deliverAlerts(
  { clock, audio }: Services,
  topUp: () => void,
): void {
  clock.onTick(() => {
    const now = clock.now();
    const { pending } = alerts.get();
    const due = pending.findLast(({ at }) => at <= now);
    if (!due) {
      return;
    }
    alerts.set({ pending: pending.filter(({ at }) => at > now) });
    if (now - due.at < 5 * MINUTE_MS && !stands('permission')) {
      const playback =
        due.sound.kind === 'voice' ? audio.play(due.sound) : undefined;
      // A browser plays nothing until the page has been touched.
      playback?.finished.catch(() => undefined);
      showBanner({
        title: due.title,
        body: due.body,
        onDismiss: playback?.stop,
      });
    }
    topUp();
  });
}
