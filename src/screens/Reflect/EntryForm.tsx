import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_GRATITUDE_LINES,
  TEXT_LIMITS,
} from '../../../libs/common/constants/limits';
import type { DayEntry } from '../../../libs/common/records/journal';
import type { DateKey } from '../../../libs/common/types/time';
import { Button, Copy, LimitedField, Panel } from '../../../libs/components';
import { useDraft } from './useDraft';

const PARTS = [
  { part: 'intention', lines: 2 },
  { part: 'reflection', lines: 5 },
] as const;

interface Props {
  date: DateKey;
  entry: DayEntry | null;
}

export function EntryForm({ date, entry }: Props): ReactNode {
  const { t } = useTranslation();
  const [draft, edit] = useDraft(date, entry);
  const thanks = draft.gratitude.length > 0 ? draft.gratitude : [''];

  return (
    <>
      {PARTS.map(({ part, lines }) => (
        <Panel key={part} title={t(`reflect.${part}.label`)}>
          <LimitedField
            hideLabel
            label={t(`reflect.${part}.label`)}
            placeholder={t(`reflect.${part}.prompt`)}
            lines={lines}
            limit={TEXT_LIMITS[part]}
            value={draft[part]}
            onChangeText={text => edit({ [part]: text })}
          />
        </Panel>
      ))}
      <Panel title={t('reflect.gratitude.label')}>
        {thanks.map((line, index) => (
          <LimitedField
            key={index}
            hideLabel
            label={t('reflect.gratitude.line', { number: index + 1 })}
            placeholder={t('reflect.gratitude.prompt')}
            limit={TEXT_LIMITS.gratitude}
            value={line}
            onChangeText={text =>
              edit({
                gratitude: thanks.map((old, at) => (at === index ? text : old)),
              })
            }
          />
        ))}
        {thanks.length < MAX_GRATITUDE_LINES && (
          <Button
            kind="plain"
            icon="plus"
            label={t('reflect.gratitude.add')}
            onPress={() => edit({ gratitude: [...thanks, ''] })}
          />
        )}
      </Panel>
      <Copy variant="caption" tone="muted" align="center">
        {t('reflect.autosave')}
      </Copy>
    </>
  );
}
