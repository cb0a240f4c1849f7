import type { ScreenName } from '../../libs/common/types/screens';
import type { IconName } from '../../libs/components';

export const TABS = [
  {
    root: 'Today',
    label: 'tabs.today',
    icon: 'clock-time-four-outline',
    activeIcon: 'clock-time-four',
  },
  {
    root: 'Reflect',
    label: 'tabs.reflect',
    icon: 'notebook-outline',
    activeIcon: 'notebook',
  },
  {
    root: 'Fasting',
    label: 'tabs.fasting',
    icon: 'moon-waning-crescent',
    activeIcon: 'moon-waning-crescent',
  },
  {
    root: 'Remember',
    label: 'tabs.remember',
    icon: 'book-open-variant-outline',
    activeIcon: 'book-open-variant',
  },
  {
    root: 'More',
    label: 'tabs.more',
    icon: 'dots-horizontal-circle-outline',
    activeIcon: 'dots-horizontal-circle',
  },
] as const satisfies {
  root: ScreenName;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}[];

export const tabName = (root: ScreenName): string => `${root}Tab`;
