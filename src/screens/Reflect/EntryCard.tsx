import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DayEntry } from '../../../libs/common/records/journal';
import type { DateKey } from '../../../libs/common/types/time';
import { Copy, Panel } from '../../../libs/components';
import { useWording } from '../../../libs/localization/WordingScope';
import { useHijriText } from '../../../libs/redux/hooks/useHijriText';

const LINES_SHOWN = 8;

interface Props {
  date: DateKey;
  /** Absent if it could not be read. */
  entry?: DayEntry | null;
  onPress(): void;
}

export function EntryCard({ date, entry, onPress }: Props): ReactNode {
  const { t, format } = useWording();
  const hijriText = useHijriText();

  const renderPart = (
    part: 'intention' | 'reflection' | 'gratitude',
    text: string = '',
  ): ReactNode =>
    text.trim() !== '' && (
      <View>
        <Copy variant="small" tone="accent">
          {t(`reflect.${part}.label`)}
        </Copy>
        <Copy numberOfLines={LINES_SHOWN}>{text.trim()}</Copy>
      </View>
    );

  return (
    <Panel onPress={onPress}>
      <View>
        <Copy variant="strong">{format.fullDate(date)}</Copy>
        <Copy variant="caption" tone="muted">
          {hijriText(date)}
        </Copy>
      </View>
      {!entry && <Copy tone="muted">{t('states.failedTitle')}</Copy>}
      {renderPart('intention', entry?.intention)}
      {renderPart('reflection', entry?.reflection)}
      {renderPart('gratitude', entry?.gratitude.join('\n'))}
    </Panel>
  );
}
