import type {
  AlertAccess,
  AlertObstacle,
} from '../../../libs/core/ports/AlertAccess';
import type { AlertSound } from '../../../libs/core/ports/NotificationScheduler';
import type { PhoneFacts } from '../../../libs/core/ports/Phone';
import { channelId } from './channels';
import type { NotifeeLibrary } from './notifeeLibrary';

export function notifeeAccess(
  library: NotifeeLibrary,
  platform: PhoneFacts['platform'],
  openAppSettings: () => Promise<void>,
): AlertAccess {
  const { default: notifee, AuthorizationStatus, AndroidImportance } = library;
  const { AndroidNotificationSetting, IOSNotificationSetting } = library;
  let mutedChannel: string | undefined;

  async function findMutedChannel(
    sounds: AlertSound[],
  ): Promise<string | undefined> {
    const channels = await notifee.getChannels();
    return channels.find(
      ({ id, blocked, importance = AndroidImportance.HIGH, soundURI }) => {
        const sound = sounds.find(each => channelId(each) === id);
        const quiet = importance < AndroidImportance.DEFAULT || !soundURI;
        return sound && (blocked || (quiet && sound.kind !== 'silent'));
      },
    )?.id;
  }

  const androidSettings: Record<AlertObstacle, () => Promise<void>> = {
    permission: () => notifee.openNotificationSettings(),
    exactAlarms: () => notifee.openAlarmPermissionSettings(),
    muted: () => notifee.openNotificationSettings(mutedChannel),
    battery: () => notifee.openBatteryOptimizationSettings(),
  };

  return {
    async obstacles(sounds) {
      const { authorizationStatus, android, ios } =
        await notifee.getNotificationSettings();
      if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
        return ['permission'];
      }
      if (platform === 'ios') {
        const audible = sounds.some(({ kind }) => kind !== 'silent');
        return audible && ios.sound === IOSNotificationSetting.DISABLED
          ? ['muted']
          : [];
      }
      mutedChannel = await findMutedChannel(sounds);
      const present: [AlertObstacle, boolean][] = [
        ['exactAlarms', android.alarm === AndroidNotificationSetting.DISABLED],
        ['muted', mutedChannel !== undefined],
        ['battery', await notifee.isBatteryOptimizationEnabled()],
      ];
      return present
        .filter(([, stands]) => stands)
        .map(([obstacle]) => obstacle);
    },
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission({
        badge: false,
      });
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    openSetting: obstacle =>
      platform === 'ios' ? openAppSettings() : androidSettings[obstacle](),
  };
}
