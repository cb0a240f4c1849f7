import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Copy, Panel, RowGroup, Section } from '../../../libs/components';
import { kinOf, type Kin } from '../../../libs/content/names/kinship';
import type { DivineName } from '../../../libs/content/names/names';
import type { Quran } from '../../../libs/content/quran/verses';
import { layout } from '../../../libs/styles/metrics';
import { NamePractice } from './NamePractice';
import { NameRow } from './NameRow';
import { NameVerseCard } from './NameVerseCard';

interface Props {
  name: DivineName;
  names: DivineName[];
  quran: Quran;
}

export function NameBody({ name, names, quran }: Props): ReactNode {
  const { t } = useTranslation();
  const kin = kinOf(names, name);

  const renderKin = (tie: keyof Kin): ReactNode =>
    kin[tie].length > 0 && (
      <RowGroup heading={t(`names.kin.${tie}`)}>
        {kin[tie].map(other => (
          <NameRow key={other.number} name={other} />
        ))}
      </RowGroup>
    );

  return (
    <>
      {renderKin('partner')}
      <Panel>
        <Copy variant="reading" selectable>
          {name.explanation}
        </Copy>
      </Panel>
      <Panel ground="tint">
        <View style={layout.tightStack}>
          <Copy variant="small" tone="accent" align="center" headingLevel={2}>
            {t('names.carry')}
          </Copy>
          <Copy variant="heading" align="center">
            {name.line}
          </Copy>
        </View>
      </Panel>
      <Section heading={t('names.inTheQuran')}>
        <NameVerseCard verse={name} note={name.note} quran={quran} />
      </Section>
      <NamePractice name={name} names={names} />
      {name.further.length > 0 && (
        <Section heading={t('names.furtherVerses')}>
          <View style={layout.stack}>
            {name.further.map(verse => (
              <NameVerseCard
                key={`${verse.surah}:${verse.ayah}`}
                verse={verse}
                quran={quran}
              />
            ))}
          </View>
        </Section>
      )}
      {renderKin('sameRoot')}
      {renderKin('sameVerse')}
    </>
  );
}
