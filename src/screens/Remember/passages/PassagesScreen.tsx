import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  ListRow,
  Page,
  RowGroup,
  StarNumber,
} from '../../../../libs/components';
import { PASSAGES } from '../../../../libs/content/passages/passages';
import { useWording } from '../../../../libs/localization/WordingScope';
import { reference } from '../../../sections/quran/citation';

export function PassagesScreen(): ReactNode {
  const wording = useWording();
  const { navigate } = useNavigation();
  return (
    <Page title={wording.t('quran.title')}>
      <RowGroup>
        {PASSAGES.map(({ id, title, verses }) => (
          <ListRow
            key={id}
            leading={<StarNumber number={verses.surah} />}
            title={title[wording.language]}
            caption={reference(verses, wording)}
            onPress={() => navigate('Passage', { id })}
          />
        ))}
      </RowGroup>
    </Page>
  );
}
