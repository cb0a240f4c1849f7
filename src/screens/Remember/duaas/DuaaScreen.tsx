import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../../libs/common/types/screens';
import {
  Await,
  Copy,
  Hairline,
  Page,
  Panel,
} from '../../../../libs/components';
import { byId } from '../../../../libs/content/byId';
import { loadDuaaReader } from '../../../../libs/content/duaas/duaaReader';
import { DUAAS } from '../../../../libs/content/duaas/duaas';
import { useServices } from '../../../../libs/core/hooks/useServices';
import { useWording } from '../../../../libs/localization/WordingScope';
import { useContent } from '../../../sections/useContent';
import { DuaaMeaning } from './DuaaMeaning';
import { DuaaWords } from './DuaaWords';
import { RecitationButton } from './RecitationButton';

export function DuaaScreen({ route }: ScreenProps<'Duaa'>): ReactNode {
  const { t, format } = useWording();
  const duaa = byId(DUAAS, route.params.id);
  const recitation = useServices().recordings.recitations.find(
    ({ duaaId }) => duaaId === duaa.id,
  );
  const reader = useContent(loadDuaaReader);
  return (
    <Page title={reader.value?.texts.title(duaa.id) ?? t('duaas.title')}>
      <Await loaded={reader}>
        {({ texts, quran }) => (
          <>
            {recitation && <RecitationButton recitation={recitation} />}
            <Panel>
              <DuaaWords duaa={duaa} quran={quran} />

              <Hairline />
              <Copy variant="small" tone="accent">
                {format.digits(texts.source(duaa.source))}
              </Copy>
            </Panel>
            <DuaaMeaning duaa={duaa} />
          </>
        )}
      </Await>
    </Page>
  );
}
