import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { selectLoadFault } from '../../../libs/redux/selectors/records';
import { StorageNotice } from './StorageNotice';

/** A failed save or read is shown above whatever screen is open, and clear of the keyboard. */
export function WithStorageNotice({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const trouble = useAppSelector(state =>
    state.status.saveFailed ? 'unsaved' : selectLoadFault(state),
  );
  const insets = useSafeAreaInsets();
  const beneath = useMemo(
    () => (trouble ? { ...insets, top: 0 } : insets),
    [insets, trouble],
  );
  return (
    <>
      {trouble && (
        <View style={[styles.notice, { marginTop: insets.top }]}>
          <StorageNotice trouble={trouble} />
        </View>
      )}
      <SafeAreaInsetsContext value={beneath}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({ notice: { padding: 8 } });
