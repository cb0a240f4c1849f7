import { useState, type ReactNode } from 'react';
import type { Place } from '../../../libs/common/records/settings';
import { Note, Page } from '../../../libs/components';
import { useWording } from '../../../libs/localization/WordingScope';
import { savePlace } from '../../../libs/redux/actions/place';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux/hooks/useStore';
import {
  selectMoveOffer,
  selectPlace,
} from '../../../libs/redux/selectors/times';
import { MoveOfferCard } from '../../sections/place/MoveOfferCard';
import { PlaceFinder } from '../../sections/place/PlaceFinder';
import { PlaceSummary } from '../../sections/place/PlaceSummary';

export function PlaceScreen(): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const place = useAppSelector(selectPlace);
  const offer = useAppSelector(selectMoveOffer);
  const [atOpening] = useState(place);
  const justSaved = place !== atOpening;
  const save = (picked: Place) => dispatch(savePlace(picked));

  return (
    <Page title={t('place.title')}>
      {justSaved && (
        <Note
          kind="done"
          text={t('place.nowUsing', { place: format.placeName(place) })}
        />
      )}
      {justSaved && offer ? (
        <MoveOfferCard offer={offer} />
      ) : (
        <PlaceFinder onPick={save} />
      )}
      <PlaceSummary place={place} onChange={save} />
    </Page>
  );
}
