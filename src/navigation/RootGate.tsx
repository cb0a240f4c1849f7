import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../libs/redux/hooks/useStore';
import { useWake } from '../../libs/redux/hooks/useWake';
import { selectLaunchStage } from '../../libs/redux/selectors/launch';
import { ScreenBoundary } from '../screens/Trouble/ScreenBoundary';
import { UnreadableScreen } from '../screens/Trouble/UnreadableScreen';
import { WithStorageNotice } from '../screens/Trouble/WithStorageNotice';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { AppNavigator } from './AppNavigator';
import { Dressing } from './Dressing';

export function RootGate(): ReactNode {
  const stage = useAppSelector(selectLaunchStage);
  const [welcomed, setWelcomed] = useState(false);
  if (stage === 'welcome' && !welcomed) {
    setWelcomed(true);
  }
  useWake();
  return (
    stage !== 'loading' && (
      <Dressing>
        <WithStorageNotice>
          <ScreenBoundary>
            {stage === 'unreadable' && <UnreadableScreen />}
            {stage === 'welcome' && <WelcomeScreen />}
            {stage === 'ready' && <AppNavigator startOnToday={welcomed} />}
          </ScreenBoundary>
        </WithStorageNotice>
      </Dressing>
    )
  );
}
