import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TASBIH } from '../../../../libs/common/records/catalogue';
import type { Tasbih } from '../../../../libs/common/records/remembrance';
import { Await, Copy, Panel, Ring } from '../../../../libs/components';
import { ringShare } from '../../../../libs/core/rules/tasbih';
import { useWording } from '../../../../libs/localization/WordingScope';
import { useRecord } from '../../../../libs/redux/hooks/useRecords';
import { useAppSelector } from '../../../../libs/redux/hooks/useStore';
import { selectTheme } from '../../../../libs/redux/selectors/appearance';
import { tasbihSnapshot } from '../../../../libs/redux/widgets/tasbihWidget';
import { layout } from '../../../../libs/styles/metrics';

/** Shown as it is with premium, so that anyone can see what it does. */
export function TasbihPreview(): ReactNode {
  const wording = useWording();
  const theme = useAppSelector(selectTheme);

  function render(tasbih: Tasbih): ReactNode {
    const snapshot = tasbihSnapshot(tasbih, true, wording, theme);
    return (
      <Panel style={[layout.centre, styles.small]}>
        <Copy variant="fixed" align="center">
          {snapshot.label}
        </Copy>
        <Ring size={96} share={ringShare(snapshot)}>
          <Copy variant="headline">
            {wording.format.number(snapshot.count)}
          </Copy>
        </Ring>
      </Panel>
    );
  }

  return <Await loaded={useRecord(TASBIH)}>{render}</Await>;
}

const styles = StyleSheet.create({ small: { width: 168 } });
