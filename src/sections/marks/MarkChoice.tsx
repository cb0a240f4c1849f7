import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrackedPrayer } from '../../../libs/common/constants/prayers';
import type { DateKey } from '../../../libs/common/types/time';
import { Button, ChoicePills } from '../../../libs/components';
import { markPrayer } from '../../../libs/redux/actions/journal';
import { useAppDispatch } from '../../../libs/redux/hooks/useStore';
import { STANDINGS } from './standings';
import { useDayMarks } from './useDayMarks';

const CHOICES = ['prayed', 'excused', 'clear'] as const;

interface Props {
  date: DateKey;
  prayer: TrackedPrayer;
  onChosen?(): void;
  /** Closes the sheet around it, before another screen opens. */
  onLeave(): void;
}

export function MarkChoice({
  date,
  prayer,
  onChosen,
  onLeave,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const standing = useDayMarks(date)(prayer);

  if (standing === 'inPeriod') {
    const openPrivateMode = (): void => {
      onLeave();
      navigate('PrivateMode');
    };
    return (
      <Button
        kind="tonal"
        label={t('marks.changeInPrivateMode')}
        onPress={openPrivateMode}
      />
    );
  }
  return (
    <ChoicePills
      label={t(`prayers.${prayer}`)}
      options={CHOICES}
      nameOf={choice => t(`marks.${choice}`)}
      selected={STANDINGS[standing].status}
      onSelect={choice => {
        dispatch(markPrayer(date, prayer, choice === 'clear' ? null : choice));
        onChosen?.();
      }}
    />
  );
}
