import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoicePills,
  Copy,
  Note,
  Page,
  Panel,
  Section,
} from '../../../../libs/components';
import { wake } from '../../../../libs/redux/actions/lifecycle';
import { useGate } from '../../../../libs/redux/hooks/useGate';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../../libs/redux/hooks/useStore';
import { Upsell } from '../../../sections/Upsell';
import { NamePreview } from './NamePreview';
import { PrayerPreview } from './PrayerPreview';
import { TasbihPreview } from './TasbihPreview';

const PLATFORM_NAMES = { ios: 'iPhone', android: 'Android' };

export function WidgetsScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const failed = useAppSelector(state =>
    Object.values(state.status.widgetsFailed).includes(true),
  );
  const [platform, setPlatform] = useState(
    useAppSelector(state => state.phone.platform),
  );
  const mayCount = useGate({ kind: 'tasbihWidget' });
  return (
    <Page title={t('widgets.title')}>
      {failed && (
        <Note
          kind="failure"
          text={t('widgets.failed')}
          actions={[
            { label: t('actions.retry'), onPress: () => dispatch(wake()) },
          ]}
        />
      )}
      <Section
        heading={t('widgets.nextPrayer')}
        footnote={t('widgets.nextPrayerHint')}
      >
        <PrayerPreview />
      </Section>
      <Section heading={t('names.ofTheDay')} footnote={t('widgets.nameHint')}>
        <NamePreview />
      </Section>
      <Section
        heading={t('tasbih.title')}
        footnote={mayCount ? t('widgets.tasbihHint') : undefined}
      >
        <TasbihPreview />
        {!mayCount && <Upsell gate="tasbihWidget" />}
      </Section>
      <Section heading={t('widgets.howToAdd')}>
        <Panel>
          <ChoicePills
            label={t('widgets.howToAdd')}
            options={['ios', 'android'] as const}
            nameOf={each => PLATFORM_NAMES[each]}
            selected={platform}
            onSelect={setPlatform}
          />
          <Copy>{t(`widgets.steps.${platform}.home`)}</Copy>
          <Copy>{t(`widgets.steps.${platform}.lock`)}</Copy>
        </Panel>
      </Section>
    </Page>
  );
}
