import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, RowGroup, SwitchRow } from '../../../libs/components';
import { defaultCalculation } from '../../../libs/core/rules/timetable/countryDefaults';
import type { MoveOffer } from '../../../libs/core/rules/travel';
import {
  changeCalculation,
  closeMoveOffer,
} from '../../../libs/redux/actions/place';
import { useAppDispatch } from '../../../libs/redux/hooks/useStore';
import { layout } from '../../../libs/styles/metrics';

interface Props {
  offer: MoveOffer;
}

export function MoveOfferCard({
  offer: { method, adjusted },
}: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [takeMethod, setTakeMethod] = useState(true);
  const [clearAdjustments, setClearAdjustments] = useState(true);

  const close = () => dispatch(closeMoveOffer());

  function apply(): void {
    const { offsets, elevationM } = defaultCalculation(undefined);
    dispatch(
      changeCalculation({
        ...(method && takeMethod && { method }),
        ...(clearAdjustments && { offsets, elevationM }),
      }),
    );
    close();
  }

  return (
    <>
      <RowGroup heading={t('place.moved.heading')}>
        {method && (
          <SwitchRow
            title={t('place.moved.method')}
            caption={t(`methods.${method}`)}
            value={takeMethod}
            onChange={setTakeMethod}
          />
        )}
        {adjusted && (
          <SwitchRow
            title={t('place.moved.clear')}
            caption={t('place.moved.clearHint')}
            value={clearAdjustments}
            onChange={setClearAdjustments}
          />
        )}
      </RowGroup>
      <View style={layout.wrap}>
        <Button
          grow
          kind="tonal"
          label={t('place.moved.keep')}
          onPress={close}
        />
        <Button grow label={t('place.moved.apply')} onPress={apply} />
      </View>
    </>
  );
}
