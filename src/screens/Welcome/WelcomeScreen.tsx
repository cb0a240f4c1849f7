import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../../libs/common/records/settings';
import type { Calculation } from '../../../libs/common/types/timetable';
import { Button, RowGroup } from '../../../libs/components';
import { defaultCalculation } from '../../../libs/core/rules/timetable/countryDefaults';
import { finishOnboarding } from '../../../libs/redux/actions/place';
import { useAppDispatch } from '../../../libs/redux/hooks/useStore';
import { AsrChoice } from '../../sections/calculation/AsrChoice';
import { MethodRow } from '../../sections/calculation/MethodRow';
import { PlaceFinder } from '../../sections/place/PlaceFinder';
import { PlaceSummary } from '../../sections/place/PlaceSummary';
import { AdhanStep } from './AdhanStep';
import { GreetingStep } from './GreetingStep';
import { StepPage, type Step } from './StepPage';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<Step | 'greeting'>('greeting');
  const [draft, setDraft] = useState<{
    place: Place;
    calculation: Calculation;
  }>();

  function pickPlace(picked: Place): void {
    setDraft({
      place: picked,
      calculation: defaultCalculation(picked.country),
    });
    setStep('times');
  }

  if (step === 'greeting') {
    return <GreetingStep onNext={() => setStep('place')} />;
  }
  if (step === 'place' || !draft) {
    return (
      <StepPage step="place" onBack={() => setStep('greeting')}>
        <PlaceFinder onPick={pickPlace} />
      </StepPage>
    );
  }

  const { place, calculation } = draft;
  if (step === 'adhan') {
    return (
      <AdhanStep
        onBack={() => setStep('times')}
        onFinish={mode => dispatch(finishOnboarding(place, calculation, mode))}
      />
    );
  }
  const editing = {
    site: place,
    calculation,
    onChange: (fields: Partial<Calculation>) =>
      setDraft({ place, calculation: { ...calculation, ...fields } }),
  };
  return (
    <StepPage
      step="times"
      onBack={() => setStep('place')}
      footer={
        <Button label={t('welcome.next')} onPress={() => setStep('adhan')} />
      }
    >
      <PlaceSummary
        place={place}
        onChange={changed => setDraft({ calculation, place: changed })}
      />
      <RowGroup heading={t('calculation.method')}>
        <MethodRow {...editing} />
      </RowGroup>
      <AsrChoice {...editing} />
    </StepPage>
  );
}
