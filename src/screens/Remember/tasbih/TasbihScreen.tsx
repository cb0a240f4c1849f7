import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TASBIH } from '../../../../libs/common/records/catalogue';
import type { Tasbih } from '../../../../libs/common/records/remembrance';
import {
  Await,
  Button,
  ChoiceRow,
  ConfirmSheet,
  Page,
  RowGroup,
} from '../../../../libs/components';
import { useServices } from '../../../../libs/core/hooks/useServices';
import { activeCounter } from '../../../../libs/core/rules/tasbih';
import { useWording } from '../../../../libs/localization/WordingScope';
import { patchRecord } from '../../../../libs/redux/actions/records';
import {
  changeCounter,
  startCounter,
} from '../../../../libs/redux/actions/tasbih';
import { useRecord } from '../../../../libs/redux/hooks/useRecords';
import { useAppDispatch } from '../../../../libs/redux/hooks/useStore';
import { layout } from '../../../../libs/styles/metrics';
import { CounterSheet } from './CounterSheet';
import { TapRing } from './TapRing';

function Counters({ tasbih }: { tasbih: Tasbih }): ReactNode {
  const { t, format } = useWording();
  const { phone } = useServices();
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<'edit' | 'reset'>();
  const counter = activeCounter(tasbih);
  const several = tasbih.counters.length > 1;
  const close = (): void => setSheet(undefined);

  function reset(): Promise<void> {
    phone.haptic('heavy');
    return dispatch(changeCounter(() => ({ count: 0 })));
  }
  function add(): void {
    dispatch(startCounter({ label: '', target: counter.target }));
    setSheet('edit');
  }

  return (
    <>
      <TapRing counter={counter} />
      <View style={layout.wrap}>
        <Button
          grow
          kind="tonal"
          icon="restore"
          label={t('tasbih.reset')}
          onPress={() => setSheet('reset')}
        />
        <Button
          grow
          kind="tonal"
          icon="pencil-outline"
          label={t('tasbih.edit')}
          onPress={() => setSheet('edit')}
        />
      </View>
      {several && (
        <RowGroup heading={t('tasbih.counters')}>
          {tasbih.counters.map(({ id, label, count }) => (
            <ChoiceRow
              key={id}
              title={label || t('tasbih.title')}
              value={format.number(count)}
              selected={id === counter.id}
              onSelect={() => dispatch(patchRecord(TASBIH, { activeId: id }))}
            />
          ))}
        </RowGroup>
      )}
      <Button kind="plain" icon="plus" label={t('tasbih.add')} onPress={add} />
      {sheet === 'edit' && (
        <CounterSheet counter={counter} deletable={several} onClose={close} />
      )}
      {sheet === 'reset' && (
        <ConfirmSheet
          title={counter.label || t('tasbih.title')}
          question={t('tasbih.resetQuestion')}
          confirmLabel={t('tasbih.reset')}
          onConfirm={reset}
          onClose={close}
        />
      )}
    </>
  );
}

export function TasbihScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('tasbih.title')}>
      <Await loaded={useRecord(TASBIH)}>
        {tasbih => <Counters tasbih={tasbih} />}
      </Await>
    </Page>
  );
}
