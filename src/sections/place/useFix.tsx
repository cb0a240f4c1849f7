import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GeoPoint } from '../../../libs/common/types/geo';
import { Note } from '../../../libs/components';
import { useServices } from '../../../libs/core/hooks/useServices';
import { useTask } from '../../../libs/core/hooks/useTask';

export interface Fix {
  locate(): void;
  locating: boolean;
  /** Why the last try failed, ready to show. */
  faultNote: ReactNode;
}

/** Takes the phone's position when asked. */
export function useFix(onFix: (point: GeoPoint) => unknown): Fix {
  const { t } = useTranslation();
  const { locator } = useServices();
  const task = useTask(async () => {
    const outcome = await locator.locate();
    if ('fault' in outcome) {
      return outcome.fault;
    }
    await onFix(outcome.point);
  });
  const fault = task.failed ? 'unavailable' : task.result;
  return {
    locate: task.run,
    locating: task.running,
    faultNote: fault && (
      <Note kind="failure" text={t(`place.gpsFault.${fault}`)} />
    ),
  };
}
