import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '../../libs/components';
import { useTask } from '../../libs/core/hooks/useTask';
import { mendAlerts } from '../../libs/redux/alerts/alertActions';
import { useAppDispatch } from '../../libs/redux/hooks/useStore';
import type { Trouble } from '../../libs/redux/selectors/alerts';

interface Props {
  trouble: Trouble;
  onDismiss?(): void;
}

/** One thing that stands in the adhan's way, with a button to its setting. */
export function AlertTrouble({ trouble, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const mending = useTask(() => dispatch(mendAlerts(trouble)));
  return (
    <Note
      kind="attention"
      icon="bell-alert-outline"
      text={
        mending.failed
          ? t('adhan.settingFailed')
          : t(`adhan.trouble.${trouble}.text`)
      }
      actions={[
        ...(onDismiss
          ? [{ label: t('actions.dismiss'), onPress: onDismiss }]
          : []),
        { label: t(`adhan.trouble.${trouble}.action`), onPress: mending.run },
      ]}
    />
  );
}
