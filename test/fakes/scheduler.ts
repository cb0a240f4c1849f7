import type {
  Alert,
  NotificationScheduler,
} from '../../libs/core/ports/NotificationScheduler';

export interface FakeScheduler extends NotificationScheduler {
  held: Alert[];
  calls: ('schedule' | 'cancelAll')[];
}

export function fakeScheduler(): FakeScheduler {
  const scheduler: FakeScheduler = {
    held: [],
    calls: [],
    async schedule(items) {
      scheduler.calls.push('schedule');
      if (items.length > 64) {
        throw new Error('iOS holds 64 alerts at most');
      }
      scheduler.held = items;
    },
    async cancelAll() {
      scheduler.calls.push('cancelAll');
      scheduler.held = [];
    },
    pending: async () => scheduler.held,
  };
  return scheduler;
}
