import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Prayer } from '../../../libs/common/constants/prayers';
import { ADHAN } from '../../../libs/common/records/catalogue';
import type { AdhanPref } from '../../../libs/common/records/settings';
import {
  ADHAN_ICONS,
  ChoiceRow,
  IconButton,
  Note,
  RowGroup,
  Sheet,
} from '../../../libs/components';
import { usePlayer } from '../../../libs/core/hooks/usePlayer';
import { useServices } from '../../../libs/core/hooks/useServices';
import { soundOf, voicesFor } from '../../../libs/core/rules/alertSounds';
import { sameJson } from '../../../libs/core/rules/sameJson';
import { useWording } from '../../../libs/localization/WordingScope';
import { patchRecord } from '../../../libs/redux/actions/records';
import { soundName } from '../../../libs/redux/alerts/alertTexts';
import {
  useAppDispatch,
  useAppSelector,
  useSetting,
} from '../../../libs/redux/hooks/useStore';
import { layout } from '../../../libs/styles/metrics';

interface Props {
  prayer: Prayer;
  onClose(): void;
}

export function SoundSheet({ prayer, onClose }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  const voices = voicesFor(prayer, useServices().recordings.voices);
  const onIos = useAppSelector(state => state.phone.platform === 'ios');
  const current = useSetting(ADHAN)[prayer];
  const player = usePlayer();

  function choice(change: Partial<AdhanPref>) {
    const pref = { ...current, ...change };
    const sound = soundOf(prayer, pref, voices);
    return {
      title: soundName(sound, voices, wording),
      selected: sameJson(sound, soundOf(prayer, current, voices)),
      onSelect: () => dispatch(patchRecord(ADHAN, { [prayer]: pref })),
    };
  }

  function renderVoice(voiceId: string): ReactNode {
    const row = choice({ mode: 'voice', voiceId });
    const playing = player.playingId === voiceId;
    return (
      <View key={voiceId} style={styles.voice}>
        <IconButton
          icon={playing ? 'stop' : 'play'}
          tone="accent"
          ground="tint"
          label={
            playing ? t('audio.stop') : t('adhan.listenTo', { name: row.title })
          }
          onPress={() => player.toggle(voiceId, async () => ({ voiceId }))}
        />
        <View style={layout.fill}>
          <ChoiceRow {...row} />
        </View>
      </View>
    );
  }

  return (
    <Sheet
      title={t('adhan.forPrayer', { prayer: t(`prayers.${prayer}`) })}
      onClose={onClose}
    >
      {voices.length > 0 && (
        <RowGroup footnote={onIos ? t('adhan.iosClip') : undefined}>
          {voices.map(({ id }) => renderVoice(id))}
        </RowGroup>
      )}
      {player.failed && <Note kind="failure" text={t('audio.failed')} />}
      <RowGroup>
        {voices.length === 0 && (
          <ChoiceRow icon={ADHAN_ICONS.voice} {...choice({ mode: 'voice' })} />
        )}
        {(['silent', 'off'] as const).map(mode => (
          <ChoiceRow
            key={mode}
            icon={ADHAN_ICONS[mode]}
            caption={t(`adhan.hints.${mode}`)}
            {...choice({ mode })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  voice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 10,
    paddingVertical: 4,
  },
});
