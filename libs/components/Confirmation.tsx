import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Copy } from './Copy';
import { Panel } from './Panel';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  question: string;
  confirmLabel: string;
  busy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** The content of a sheet that asks before something is lost. iOS cannot open one sheet as another closes. */
export function Confirmation({
  question,
  confirmLabel,
  busy,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(question);
  return (
    <>
      <Panel>
        <Copy>{question}</Copy>
      </Panel>
      <Button
        kind="danger"
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      <Button kind="plain" label={t('actions.cancel')} onPress={onCancel} />
    </>
  );
}
