import type { Town } from '../../../libs/common/types/geo';
import { loadCountryNames } from '../../../libs/content/countries';
import { useWording } from '../../../libs/localization/WordingScope';
import { useContent } from '../useContent';

type Located = Partial<Pick<Town, 'postcode' | 'region' | 'country'>>;

/** Says where a place is, so that two of one name can be told apart. */
export function useWhereabouts(): (place: Located) => string {
  const { format } = useWording();
  const countries = useContent(loadCountryNames).value;
  return ({ postcode, region, country }) =>
    format.line(postcode, region, country && (countries?.[country] ?? country));
}
