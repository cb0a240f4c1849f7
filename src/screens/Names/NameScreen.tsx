import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { NAME_COUNT } from '../../../libs/common/records/remembrance';
import type { ScreenProps } from '../../../libs/common/types/screens';
import { Await, IconButton, Note, Page } from '../../../libs/components';
import { loadNames } from '../../../libs/content/names/names';
import { loadQuran } from '../../../libs/content/quran/verses';
import { bothLoaded } from '../../../libs/core/hooks/useLoaded';
import { useServices } from '../../../libs/core/hooks/useServices';
import { useTask } from '../../../libs/core/hooks/useTask';
import { stepAmongNames } from '../../../libs/core/rules/names/studyOrder';
import { useWording } from '../../../libs/localization/WordingScope';
import { useContent } from '../../sections/useContent';
import { NameBody } from './NameBody';
import { NameHero } from './NameHero';
import { nameAsText } from './nameAsText';
import { useFavourites } from './useFavourites';

export function NameScreen({ route }: ScreenProps<'Name'>): ReactNode {
  const { number } = route.params;
  const wording = useWording();
  const { t } = wording;
  const navigation = useNavigation();
  const { sharing } = useServices();
  const content = bothLoaded(useContent(loadNames), useContent(loadQuran));
  const { favourites, toggle } = useFavourites();
  const favourite = favourites.includes(number);
  const share = useTask(
    async () =>
      content.value &&
      sharing.shareText(nameAsText(number, ...content.value, wording)),
  );

  const step = (direction: number): void =>
    navigation.dispatch(
      CommonActions.setParams({
        number: stepAmongNames(number - 1, direction) + 1,
      }),
    );

  const actions = (
    <>
      <IconButton
        icon={favourite ? 'heart' : 'heart-outline'}
        tone={favourite ? 'pink' : 'text'}
        ground="card"
        label={t('names.favourite')}
        checked={favourite}
        onPress={() => toggle(number)}
      />
      <IconButton
        icon="share-variant-outline"
        ground="card"
        label={t('actions.share')}
        onPress={share.run}
      />
    </>
  );

  return (
    <Page
      title={t('names.position', { number, total: NAME_COUNT })}
      actions={actions}
    >
      {share.failed && <Note kind="failure" text={t('states.didNotWork')} />}
      <Await loaded={content}>
        {([names, quran]) => (
          <>
            <NameHero name={names[number - 1]} onStep={step} />
            <NameBody
              key={number}
              name={names[number - 1]}
              names={names}
              quran={quran}
            />
          </>
        )}
      </Await>
    </Page>
  );
}
