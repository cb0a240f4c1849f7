import { observable } from '../observable';

/** What the system would draw over the app: an alert, a share sheet, another app. */
export interface Banner {
  title: string;
  body: string;
  onDismiss?(): void;
}

export const banner = observable<{ shown: Banner | null }>({ shown: null });

export function showBanner(shown: Banner | null): void {
  banner.get().shown?.onDismiss?.();
  banner.set({ shown });
}
