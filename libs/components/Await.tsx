import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Loaded } from '../core/hooks/useLoaded';
import { usePalette } from '../styles/PaletteScope';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props<Value> {
  loaded: Loaded<Value>;
  /** Where a failure has words of its own. */
  failure?: { title: string; body: string };
  children(value: Value): ReactNode;
}

export function Await<Value>({
  loaded,
  failure,
  children,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const { accent } = usePalette();
  switch (loaded.status) {
    case 'ready':
      return children(loaded.value);
    case 'loading':
      return (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('states.loading')}
          color={accent}
          style={styles.spinner}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="file-alert-outline"
          title={failure?.title ?? t('states.failedTitle')}
          body={failure?.body ?? t('states.failedBody')}
        >
          <Button label={t('actions.retry')} onPress={loaded.retry} />
        </EmptyState>
      );
  }
}

const styles = StyleSheet.create({ spinner: { padding: 32 } });
