import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTask } from '../core/hooks/useTask';
import { Confirmation } from './Confirmation';
import { Note } from './Note';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  question: string;
  confirmLabel: string;
  /** The sheet closes once this is done, and stays to say so if it fails. */
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  onConfirm,
  onClose,
  ...texts
}: Props): ReactNode {
  const { t } = useTranslation();
  const task = useTask(() => onConfirm().then(onClose));
  return (
    <Sheet title={title} onClose={onClose}>
      {task.failed && <Note kind="failure" text={t('states.didNotWork')} />}
      <Confirmation
        {...texts}
        busy={task.running}
        onConfirm={task.run}
        onCancel={onClose}
      />
    </Sheet>
  );
}
