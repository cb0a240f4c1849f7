import { CATALOGUE, commonsUrl } from '../../scripts/assets/catalogue';
import { assertPlaysOnIos } from '../../scripts/assets/ffmpeg';

test('works out the address of a file on Wikimedia Commons', () => {
  const name = 'The_Adhan_-_Muslim_Call_to_Prayer_-_Aaqib_Azeez.mp3';
  expect(commonsUrl(name.replaceAll('_', ' '))).toBe(commonsUrl(name));
  expect(commonsUrl(name)).toBe(
    `https://upload.wikimedia.org/wikipedia/commons/7/7d/${name}`,
  );
});

test.each(CATALOGUE.voices)(
  '$id suits an Android resource name and an iOS alert',
  ({ id, clip: [start, end] }) => {
    expect(id).toMatch(/^[a-z0-9_]+$/);
    expect(end - start).toBeLessThan(30);
  },
);

test('no duaa has two recitations', () => {
  const ids = CATALOGUE.recitations.map(({ duaaId }) => duaaId);
  expect(ids).toEqual([...new Set(ids)]);
});

test('refuses a clip that iOS would replace with its default sound', () => {
  const check = (codec: string, duration: string) => () =>
    assertPlaysOnIos({
      streams: [{ codec_name: codec }],
      format: { duration },
    });

  expect(check('pcm_s16le', '29.000000')).not.toThrow();
  expect(check('pcm_s16le', '30.000000')).toThrow('under 30 s');
  expect(check('pcm_s16le', 'N/A')).toThrow('under 30 s');
  expect(check('mp3', '10.000000')).toThrow('is mp3');
});
