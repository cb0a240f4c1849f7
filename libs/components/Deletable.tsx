import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Confirmation } from './Confirmation';

interface Props {
  children: ReactNode;
  question: string;
  /** Absent while there is nothing to delete. */
  onDelete?(): void;
}

/** A sheet's form with a Delete button, which swaps the form for the question. */
export function Deletable({ children, question, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const label = t('actions.delete');
  return asking && onDelete ? (
    <Confirmation
      question={question}
      confirmLabel={label}
      onConfirm={onDelete}
      onCancel={() => setAsking(false)}
    />
  ) : (
    <>
      {children}
      {onDelete && (
        <Button
          kind="plainDanger"
          label={label}
          onPress={() => setAsking(true)}
        />
      )}
    </>
  );
}
