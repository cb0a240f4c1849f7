import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Page } from '../../../libs/components';
import { reportCrash } from '../../../libs/redux/actions/crashes';
import { useAppDispatch } from '../../../libs/redux/hooks/useStore';

function Fallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('app.name')}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('states.crashTitle')}
        body={t('states.crashBody')}
      >
        <Button label={t('actions.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Page>
  );
}

/** Keeps a crash to the screen that it happened in. */
export function ScreenBoundary({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <ErrorBoundary
      FallbackComponent={Fallback}
      onError={error => dispatch(reportCrash(error))}
    >
      {children}
    </ErrorBoundary>
  );
}
