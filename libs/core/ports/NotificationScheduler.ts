import type { Instant } from '../../common/types/time';

export type AlertSound =
  | { kind: 'voice'; voiceId: string }
  | { kind: 'system' }
  | { kind: 'silent' };

export interface PendingAlert {
  id: string;
  at: Instant;
  title: string;
  body: string;
}

export interface Alert extends PendingAlert {
  sound: AlertSound;
  /** How the phone's settings list that sound. */
  soundName: string;
  link: string;
}

export interface NotificationScheduler {
  /**
   * Makes these the pending alerts, replacing by id. One that is due and still
   * on its way is left to arrive. Rejects if any could not be scheduled.
   */
  schedule(items: Alert[]): Promise<void>;
  cancelAll(): Promise<void>;
  pending(): Promise<PendingAlert[]>;
}
