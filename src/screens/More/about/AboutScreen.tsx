import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { APP_VERSION } from '../../../../libs/common/constants/app';
import type {
  Recitation,
  Voice,
} from '../../../../libs/common/types/recordings';
import {
  Copy,
  Icon,
  ListRow,
  Note,
  Page,
  Panel,
  RowGroup,
} from '../../../../libs/components';
import { useServices } from '../../../../libs/core/hooks/useServices';
import { useTask } from '../../../../libs/core/hooks/useTask';
import { BrandHero } from '../../../sections/BrandHero';
import { CREDITS, type Credit } from './credits';
import { Licences } from './Licences';

const TOPICS = ['privacy', 'texts'] as const;

const creditsOf = (
  role: Credit['role'],
  recordings: (Voice | Recitation)[],
): Credit[] =>
  [...new Map(recordings.map(each => [each.page, each])).values()].map(
    ({ credit, licence, page }) => ({
      role,
      notice: `${credit}, ${licence}`,
      page,
    }),
  );

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { recordings, links } = useServices();
  const opening = useTask(links.open);
  const credits = [
    ...CREDITS,
    ...creditsOf('adhan', recordings.voices),
    ...creditsOf('recitation', recordings.recitations),
  ];

  return (
    <Page
      title={t('about.title')}
      pinned={
        opening.failed && <Note kind="failure" text={t('states.didNotWork')} />
      }
    >
      <BrandHero
        headingLevel={2}
        title={t('app.name')}
        text={t('about.name')}
      />
      {TOPICS.map(topic => (
        <Panel key={topic} title={t(`about.${topic}.title`)}>
          <Copy>{t(`about.${topic}.body`)}</Copy>
        </Panel>
      ))}
      <RowGroup heading={t('about.credits')}>
        {credits.map(({ role, notice, page }) => (
          <ListRow
            key={page ?? role}
            title={t(`about.roles.${role}`)}
            caption={notice}
            {...(page && {
              role: 'link',
              trailing: <Icon name="open-in-new" size={18} tone="outline" />,
              onPress: () => opening.run(page),
            })}
          />
        ))}
      </RowGroup>
      <Licences />
      <Copy variant="caption" tone="muted" align="center">
        {t('about.version', { version: APP_VERSION })}
      </Copy>
    </Page>
  );
}
