import { useCallback, useState, type ReactNode } from 'react';
import { LANGUAGES } from '../../../../libs/common/constants/appearance';
import {
  Await,
  ChoicePills,
  Copy,
  Panel,
  Section,
} from '../../../../libs/components';
import { loadDuaaReader } from '../../../../libs/content/duaas/duaaReader';
import type { Duaa } from '../../../../libs/content/duaas/duaas';
import { TRANSLATORS } from '../../../../libs/content/quran/translators';
import { useLoaded } from '../../../../libs/core/hooks/useLoaded';
import { isRtl } from '../../../../libs/localization/direction';
import { LANGUAGE_NAMES } from '../../../../libs/localization/locale';
import { useWording } from '../../../../libs/localization/WordingScope';

const TRANSLATIONS = LANGUAGES.filter(language => language !== 'ar');

export function DuaaMeaning({ duaa }: { duaa: Duaa }): ReactNode {
  const { t, language: own, rtl } = useWording();
  const [language, setLanguage] = useState(own);
  const reader = useLoaded(
    useCallback(() => loadDuaaReader(language), [language]),
  );
  return (
    <Section heading={t('duaas.translation')}>
      <Panel>
        <ChoicePills
          label={t('duaas.translation')}
          options={TRANSLATIONS}
          nameOf={each => LANGUAGE_NAMES[each]}
          selected={language}
          onSelect={setLanguage}
        />
        {language !== 'ar' && (
          <Await loaded={reader}>
            {({ meaningOf }) => (
              <>
                <Copy
                  variant="reading"
                  align={isRtl(language) === rtl ? 'start' : 'end'}
                  selectable
                >
                  {meaningOf(duaa)}
                </Copy>
                {'verses' in duaa && (
                  <Copy variant="caption" tone="muted">
                    {t('quran.translatedBy', { name: TRANSLATORS[language] })}
                  </Copy>
                )}
              </>
            )}
          </Await>
        )}
      </Panel>
    </Section>
  );
}
