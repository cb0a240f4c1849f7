import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GeoPoint } from '../../../libs/common/types/geo';
import { Button, Field, Panel, Sheet } from '../../../libs/components';
import { parseCoordinates } from '../../../libs/core/rules/coordinates';

const AXES = [
  { axis: 'latitude', example: '21.4225', limit: 90, letters: 'N, S' },
  { axis: 'longitude', example: '39.8262', limit: 180, letters: 'E, W' },
] as const;

interface Props {
  onPick(point: GeoPoint): void;
  onClose(): void;
}

export function CoordinatesSheet({ onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState({
    latitude: '',
    longitude: '',
    submitted: false,
  });
  const reading = parseCoordinates(typed.latitude, typed.longitude);
  const problem = typed.submitted && 'fault' in reading ? reading : null;

  function submit(): void {
    if ('point' in reading) {
      onClose();
      onPick(reading.point);
    } else {
      setTyped({ ...typed, submitted: true });
    }
  }

  return (
    <Sheet
      title={t('place.enterCoordinates')}
      subtitle={t('place.coordinatesHint')}
      onClose={onClose}
    >
      <Panel>
        {AXES.map(({ axis, example, limit, letters }) => (
          <Field
            key={axis}
            label={t(`place.${axis}`)}
            placeholder={example}
            autoCapitalize="characters"
            autoCorrect={false}
            value={typed[axis]}
            onChangeText={text =>
              setTyped({ ...typed, [axis]: text, submitted: false })
            }
            onSubmitEditing={submit}
            error={
              problem?.field === axis
                ? t(`place.coordinateFault.${problem.fault}`, {
                    example,
                    limit,
                    letters,
                  })
                : undefined
            }
          />
        ))}
      </Panel>
      <Button label={t('place.useCoordinates')} onPress={submit} />
    </Sheet>
  );
}
