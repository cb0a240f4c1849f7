import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '../../../libs/components';
import { withPartner } from '../../../libs/content/names/kinship';
import type { DivineName } from '../../../libs/content/names/names';
import { useWording } from '../../../libs/localization/WordingScope';
import { startCounter } from '../../../libs/redux/actions/tasbih';
import { useAppDispatch } from '../../../libs/redux/hooks/useStore';
import { useCurrentDay } from '../../../libs/redux/hooks/useTimes';
import { spokenName } from '../../sections/names/spokenName';

interface Props {
  name: DivineName;
  names: DivineName[];
}

export function NamePractice({ name: { number }, names }: Props): ReactNode {
  const { t, rtl } = useWording();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const date = useCurrentDay();

  // A pair shares one counter. No target is set, since no number is handed down for a Name.
  async function count(): Promise<void> {
    const said = withPartner(names, number);
    const label = said.map(each => spokenName(each, rtl)).join(' ');
    await dispatch(
      startCounter({ label, target: null }, `name-${said[0].number}`),
    );
    navigate('Tasbih');
  }

  return (
    <RowGroup>
      <ListRow
        icon="feather"
        title={t('names.write')}
        onPress={() => navigate('DayEditor', { date, aboutName: number })}
      />
      <ListRow icon="dots-circle" title={t('names.count')} onPress={count} />
    </RowGroup>
  );
}
