import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow, type RowTexts } from './ListRow';

interface Props extends RowTexts {
  value?: string;
  selected: boolean;
  onSelect(): void;
}

export function ChoiceRow({ selected, onSelect, ...texts }: Props): ReactNode {
  return (
    <ListRow
      {...texts}
      role="radio"
      aria-checked={selected}
      onPress={onSelect}
      trailing={
        <Icon
          size={24}
          name={selected ? 'check-circle' : 'circle-outline'}
          tone={selected ? 'accent' : 'outline'}
        />
      }
    />
  );
}
