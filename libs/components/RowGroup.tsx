import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { GUTTER } from '../styles/metrics';
import { Hairline } from './Hairline';
import { Panel } from './Panel';
import { Section, type SectionProps } from './Section';

/** Rows on one card, with a hairline between. */
export function RowGroup({ children, ...section }: SectionProps): ReactNode {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Section {...section}>
      <Panel flush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Hairline inset={GUTTER} />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </Section>
  );
}
