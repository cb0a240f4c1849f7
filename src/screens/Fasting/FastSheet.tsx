import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FASTING } from '../../../libs/common/records/catalogue';
import type { DateKey } from '../../../libs/common/types/time';
import { Note, Sheet } from '../../../libs/components';
import { fastTypesOn, whyNoFast } from '../../../libs/core/rules/fastDays';
import type { ShownFasts } from '../../../libs/core/rules/makeUpBalance';
import { useWording } from '../../../libs/localization/WordingScope';
import { useAppSelector, useSetting } from '../../../libs/redux/hooks/useStore';
import { selectHijri } from '../../../libs/redux/selectors/times';
import { FastForm } from './FastForm';

interface Props {
  date: DateKey;
  fasts: ShownFasts;
  onClose(): void;
}

export function FastSheet({ date, fasts, onClose }: Props): ReactNode {
  const { t, format } = useWording();
  const { navigate } = useNavigation();
  const calendar = useAppSelector(selectHijri);
  const { allowTashriq } = useSetting(FASTING);
  const hijri = calendar.dateOf(date);
  const barred = whyNoFast(hijri, allowTashriq);

  function openPrivateMode(): void {
    onClose();
    navigate('PrivateMode');
  }

  return (
    <Sheet
      title={format.fullDate(date)}
      subtitle={format.hijriDate(hijri)}
      onClose={onClose}
    >
      {barred && <Note text={t(`fasting.barred.${barred}`)} />}
      {fasts[date]?.derived ? (
        <Note
          text={t('fasting.derived')}
          actions={[{ label: t('private.title'), onPress: openPrivateMode }]}
        />
      ) : (
        (!barred || fasts[date]) && (
          <FastForm
            date={date}
            fasts={fasts}
            types={fastTypesOn(date, calendar, allowTashriq)}
            onClose={onClose}
          />
        )
      )}
    </Sheet>
  );
}
