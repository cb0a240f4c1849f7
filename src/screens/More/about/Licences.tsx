import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Await,
  Copy,
  ListRow,
  Panel,
  RowGroup,
  Sheet,
} from '../../../../libs/components';
import { useLoaded } from '../../../../libs/core/hooks/useLoaded';

interface Licensed {
  name: string;
  licence: string;
  text: string;
}

const loadLicences = async (): Promise<Licensed[]> =>
  (await import('../../../../assets/data/licences.json')).default;

function LicenceSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const licences = useLoaded(loadLicences);
  const [opened, setOpened] = useState<Licensed>();
  return (
    <Sheet
      title={opened?.name ?? t('about.licences')}
      onClose={opened ? () => setOpened(undefined) : onClose}
    >
      {opened ? (
        <Panel>
          <Copy variant="caption">{opened.text}</Copy>
        </Panel>
      ) : (
        <Await loaded={licences}>
          {all => (
            <RowGroup>
              {all.map(each => (
                <ListRow
                  key={each.name}
                  title={each.name}
                  caption={each.licence}
                  onPress={each.text ? () => setOpened(each) : undefined}
                />
              ))}
            </RowGroup>
          )}
        </Await>
      )}
    </Sheet>
  );
}

export function Licences(): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('about.licences')}
          caption="Amiri Quran, Noto Naskh Arabic, Noto Nastaliq Urdu, adhan, React Native…"
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {open && <LicenceSheet onClose={() => setOpen(false)} />}
    </>
  );
}
