import { Fragment, type ReactNode } from 'react';
import type { ScreenProps } from '../../../../libs/common/types/screens';
import {
  Await,
  Copy,
  Hairline,
  Page,
  Panel,
  QuranText,
} from '../../../../libs/components';
import { byId } from '../../../../libs/content/byId';
import { PASSAGES } from '../../../../libs/content/passages/passages';
import { loadQuran, type Verse } from '../../../../libs/content/quran/verses';
import { useWording } from '../../../../libs/localization/WordingScope';
import { VerseSource } from '../../../sections/quran/VerseSource';
import { useContent } from '../../../sections/useContent';
import { Basmala } from '../Basmala';

const withTranslation = (verse: Verse, index: number): ReactNode => (
  <Fragment key={verse.ayah}>
    {index > 0 && <Hairline />}
    <QuranText verses={[verse]} />
    {verse.translation && <Copy selectable>{verse.translation}</Copy>}
  </Fragment>
);

export function PassageScreen({ route }: ScreenProps<'Passage'>): ReactNode {
  const { language } = useWording();
  const { title, verses } = byId(PASSAGES, route.params.id);
  return (
    <Page title={title[language]}>
      <VerseSource range={verses} />
      <Await loaded={useContent(loadQuran)}>
        {quran => (
          <Panel>
            <Basmala above={verses} quran={quran} />
            {language === 'ar' ? (
              <QuranText verses={quran.range(verses)} />
            ) : (
              quran.range(verses).map(withTranslation)
            )}
          </Panel>
        )}
      </Await>
    </Page>
  );
}
