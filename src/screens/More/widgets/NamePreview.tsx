import type { ReactNode } from 'react';
import { Await, Panel } from '../../../../libs/components';
import { loadNames } from '../../../../libs/content/names/names';
import { useWording } from '../../../../libs/localization/WordingScope';
import { useAppSelector } from '../../../../libs/redux/hooks/useStore';
import { selectTheme } from '../../../../libs/redux/selectors/appearance';
import { namesSnapshot } from '../../../../libs/redux/widgets/namesWidget';
import { NameCardTexts } from '../../../sections/names/NameCardTexts';
import { useNameIndex } from '../../../sections/names/useNameIndex';
import { useContent } from '../../../sections/useContent';

export function NamePreview(): ReactNode {
  const wording = useWording();
  const theme = useAppSelector(selectTheme);
  const index = useNameIndex();
  return (
    <Await loaded={useContent(loadNames)}>
      {names => (
        <Panel>
          <NameCardTexts
            card={namesSnapshot(names, wording, theme).cards[index]}
          />
        </Panel>
      )}
    </Await>
  );
}
