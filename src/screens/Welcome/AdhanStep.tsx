import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ADHAN_MODES,
  type AdhanMode,
} from '../../../libs/common/records/settings';
import {
  ADHAN_ICONS,
  Button,
  ChoiceRow,
  Note,
  RowGroup,
} from '../../../libs/components';
import { useServices } from '../../../libs/core/hooks/useServices';
import { useTask } from '../../../libs/core/hooks/useTask';
import { StepPage } from './StepPage';

interface Props {
  onBack(): void;
  onFinish(mode: AdhanMode): void;
}

export function AdhanStep({ onBack, onFinish }: Props): ReactNode {
  const { t } = useTranslation();
  const { alertAccess, recordings } = useServices();
  const [mode, setMode] = useState<AdhanMode>('voice');
  const finish = (): void => onFinish(mode);
  const asking = useTask(() => alertAccess.requestPermission().finally(finish));

  function renderMode(each: AdhanMode): ReactNode {
    const sound =
      each === 'voice' && recordings.voices.length === 0 ? 'system' : each;
    return (
      <ChoiceRow
        key={each}
        icon={ADHAN_ICONS[each]}
        title={t(`adhan.sounds.${sound}`)}
        caption={t(`adhan.hints.${sound}`)}
        selected={each === mode}
        onSelect={() => setMode(each)}
      />
    );
  }

  const footer =
    mode === 'off' ? (
      <Button label={t('welcome.finish')} onPress={finish} />
    ) : (
      <>
        <Button
          label={t('welcome.allowAlerts')}
          busy={asking.running}
          onPress={asking.run}
        />
        <Button kind="plain" label={t('welcome.notNow')} onPress={finish} />
      </>
    );

  return (
    <StepPage step="adhan" footer={footer} onBack={onBack}>
      <RowGroup>{ADHAN_MODES.map(renderMode)}</RowGroup>
      {mode !== 'off' && (
        <Note icon="bell-outline" text={t('welcome.alertsReason')} />
      )}
    </StepPage>
  );
}
