import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NAMES_PROGRESS } from '../../../libs/common/records/catalogue';
import {
  NAME_COUNT,
  type Study,
} from '../../../libs/common/records/remembrance';
import {
  Await,
  ChoicePills,
  Page,
  Pager,
  RowGroup,
  SwitchRow,
} from '../../../libs/components';
import { loadNames, type DivineName } from '../../../libs/content/names/names';
import { bothLoaded } from '../../../libs/core/hooks/useLoaded';
import { useServices } from '../../../libs/core/hooks/useServices';
import {
  stepAmongNames,
  studyOrder,
} from '../../../libs/core/rules/names/studyOrder';
import { patchRecord } from '../../../libs/redux/actions/records';
import { useRecord } from '../../../libs/redux/hooks/useRecords';
import { useAppDispatch } from '../../../libs/redux/hooks/useStore';
import { useContent } from '../../sections/useContent';
import { StudyCard } from './StudyCard';

function StudyDeck({
  names,
  study,
}: {
  names: DivineName[];
  study: Study;
}): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const { cover, position, shuffleSeed } = study;
  const number = studyOrder(shuffleSeed)[position];
  const change = (fields: Partial<Study>) =>
    dispatch(patchRecord(NAMES_PROGRESS, { study: { ...study, ...fields } }));

  return (
    <>
      <StudyCard
        key={`${number}-${cover}`}
        name={names[number - 1]}
        cover={cover}
      />
      <Pager
        title={t('names.position', { number: position + 1, total: NAME_COUNT })}
        previousLabel={t('names.previous')}
        nextLabel={t('names.next')}
        onStep={direction =>
          change({ position: stepAmongNames(position, direction) })
        }
      />
      <ChoicePills
        label={t('names.study.cover.label')}
        options={['meaning', 'name'] as const}
        nameOf={side => t(`names.study.cover.${side}`)}
        selected={cover}
        onSelect={side => change({ cover: side })}
      />
      <RowGroup>
        <SwitchRow
          icon="shuffle-variant"
          title={t('names.study.shuffle')}
          value={shuffleSeed !== null}
          onChange={on =>
            change(
              on
                ? { shuffleSeed: clock.now(), position: 0 }
                : { shuffleSeed: null, position: number - 1 },
            )
          }
        />
      </RowGroup>
    </>
  );
}

export function StudyScreen(): ReactNode {
  const { t } = useTranslation();
  const content = bothLoaded(useContent(loadNames), useRecord(NAMES_PROGRESS));
  return (
    <Page title={t('names.study.title')}>
      <Await loaded={content}>
        {([names, { study }]) => <StudyDeck names={names} study={study} />}
      </Await>
    </Page>
  );
}
