import { NAMES_PROGRESS } from '../../../libs/common/records/catalogue';
import { changeRecord } from '../../../libs/redux/actions/records';
import { useRecord } from '../../../libs/redux/hooks/useRecords';
import { useAppDispatch } from '../../../libs/redux/hooks/useStore';

const toggled = (numbers: number[], number: number): number[] =>
  numbers.includes(number)
    ? numbers.filter(each => each !== number)
    : [...numbers, number];

export function useFavourites(): {
  favourites: number[];
  toggle(number: number): void;
} {
  const dispatch = useAppDispatch();
  return {
    favourites: useRecord(NAMES_PROGRESS).value?.favourites ?? [],
    toggle: number =>
      dispatch(
        changeRecord(NAMES_PROGRESS, progress => ({
          ...progress,
          favourites: toggled(progress.favourites, number),
        })),
      ),
  };
}
