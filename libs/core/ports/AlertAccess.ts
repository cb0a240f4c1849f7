import type { AlertSound } from './NotificationScheduler';

export type AlertObstacle = 'permission' | 'exactAlarms' | 'muted' | 'battery';

/** What the phone lets alerts do. */
export interface AlertAccess {
  /** What stands in the way of alerts with these sounds, gravest first. */
  obstacles(sounds: AlertSound[]): Promise<AlertObstacle[]>;
  requestPermission(): Promise<boolean>;
  openSetting(obstacle: AlertObstacle): Promise<void>;
}
