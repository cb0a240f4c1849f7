import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Await, Copy, Page, Panel } from '../../../libs/components';
import { loadNames, type DivineName } from '../../../libs/content/names/names';
import { useContent } from '../../sections/useContent';

const TOPICS = ['list', 'verses', 'pairs', 'texts', 'quran'] as const;

function countByAttestation(names: DivineName[]) {
  const counts = { name: 0, construct: 0, verb: 0, meaning: 0 };
  names.forEach(({ attestation }) => (counts[attestation] += 1));
  return counts;
}

export function SourcesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('names.sources.title')}>
      <Await loaded={useContent(loadNames)}>
        {names =>
          TOPICS.map(topic => (
            <Panel key={topic} title={t(`names.sources.${topic}.title`)}>
              <Copy>
                {t(`names.sources.${topic}.body`, countByAttestation(names))}
              </Copy>
            </Panel>
          ))
        }
      </Await>
    </Page>
  );
}
