import { useState, type ReactNode } from 'react';
import type { Place } from '../../../libs/common/records/settings';
import { Note, Page } from '../../../libs/components';
import { offerAfterMove } from '../../../libs/core/rules/travel';
import { useWording } from '../../../libs/localization/WordingScope';
import { savePlace } from '../../../libs/redux/actions/place';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux/hooks/useStore';
import {
  selectCalculation,
  selectPlace,
} from '../../../libs/redux/selectors/times';
import { PlaceFinder } from '../../sections/place/PlaceFinder';
import { PlaceSummary } from '../../sections/place/PlaceSummary';
import { MoveOfferCard } from './MoveOfferCard';

export function PlaceScreen(): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const place = useAppSelector(selectPlace);
  const calculation = useAppSelector(selectCalculation);
  /** The place that the calculation was chosen for. */
  const [settledAt, setSettledAt] = useState(place);
  const [atOpening] = useState(place);
  const offer = offerAfterMove(settledAt, place, calculation);
  const save = (picked: Place) => dispatch(savePlace(picked));

  return (
    <Page title={t('place.title')}>
      {place !== atOpening && (
        <Note
          kind="done"
          text={t('place.nowUsing', { place: format.placeName(place) })}
        />
      )}
      {offer ? (
        <MoveOfferCard offer={offer} onAnswered={() => setSettledAt(place)} />
      ) : (
        <PlaceFinder onPick={save} />
      )}
      <PlaceSummary place={place} onChange={save} />
    </Page>
  );
}
