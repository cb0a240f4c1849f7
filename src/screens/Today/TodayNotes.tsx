import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ANSWERS } from '../../../libs/common/records/catalogue';
import { Note } from '../../../libs/components';
import { useNow } from '../../../libs/core/hooks/useNow';
import { clocksDiffer } from '../../../libs/core/rules/travel';
import { useWording } from '../../../libs/localization/WordingScope';
import { confirmPlace } from '../../../libs/redux/actions/place';
import { patchRecord } from '../../../libs/redux/actions/records';
import {
  useAppDispatch,
  useAppSelector,
  useSetting,
} from '../../../libs/redux/hooks/useStore';
import { selectAlertTroubles } from '../../../libs/redux/selectors/alerts';
import {
  selectCalculation,
  selectMethodUnknown,
  selectMoveOffer,
  selectPlace,
} from '../../../libs/redux/selectors/times';
import { AlertTrouble } from '../../sections/AlertTrouble';
import { MoveOfferCard } from '../../sections/place/MoveOfferCard';

function TravelQuestion(): ReactNode {
  const { t, format } = useWording();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const place = useAppSelector(selectPlace);
  const phoneZone = useAppSelector(state => state.phone.tz);
  const answered = useSetting(ANSWERS).phoneZone === phoneZone;
  const away = useNow(now => clocksDiffer(now, place.tz, phoneZone));
  return (
    away &&
    !answered && (
      <Note
        kind="attention"
        icon="airplane"
        text={t('today.travelled', { place: format.placeName(place) })}
        actions={[
          {
            label: t('today.keepPlace'),
            onPress: () => dispatch(confirmPlace()),
          },
          { label: t('place.change'), onPress: () => navigate('Place') },
        ]}
      />
    )
  );
}

function UnknownMethodNote(): ReactNode {
  const { t } = useWording();
  const { navigate } = useNavigation();
  const { method } = useAppSelector(selectCalculation);
  return (
    useAppSelector(selectMethodUnknown) && (
      <Note
        kind="attention"
        text={t('today.unknownMethod', { method: t(`methods.${method}`) })}
        actions={[
          {
            label: t('calculation.title'),
            onPress: () => navigate('PrayerOptions'),
          },
        ]}
      />
    )
  );
}

/** One trouble at a time. Prayer settings lists them all, dismissed or not. */
function AlertNote(): ReactNode {
  const dispatch = useAppDispatch();
  const { dismissed } = useSetting(ANSWERS);
  const trouble = useAppSelector(selectAlertTroubles).find(
    each => !dismissed.includes(each),
  );
  if (!trouble) {
    return null;
  }
  const stopsEveryAlert = trouble === 'failed' || trouble === 'permission';
  const dismiss = () =>
    dispatch(patchRecord(ANSWERS, { dismissed: [...dismissed, trouble] }));
  return (
    <AlertTrouble
      trouble={trouble}
      onDismiss={stopsEveryAlert ? undefined : dismiss}
    />
  );
}

export function TodayNotes(): ReactNode {
  const offer = useAppSelector(selectMoveOffer);
  return (
    <>
      <TravelQuestion />
      {offer && <MoveOfferCard offer={offer} />}
      <UnknownMethodNote />
      <AlertNote />
    </>
  );
}
