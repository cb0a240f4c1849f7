import { useDispatch, useSelector } from 'react-redux';
import type { RecordRef } from '../../common/records/catalogue';
import { selectRecord } from '../selectors/records';
import type { AppDispatch, RootState } from '../types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** One of the records that are read at launch. For any other, see `useRecord`. */
export const useSetting = <Value>(ref: RecordRef<Value>): Value =>
  useAppSelector(state => selectRecord(state, ref));
