import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { PhoneFacts } from '../core/ports/Phone';
import type { Services } from '../core/ports/Services';
import type { Queue } from './queue';
import type { RecordsState } from './reducers/records';
import type { Status } from './reducers/status';
import type { RecordWriter } from './storage/recordWriter';

export interface RootState {
  records: RecordsState;
  phone: PhoneFacts;
  status: Status;
}

export interface ThunkTools extends Services {
  writer: RecordWriter;
  alertQueue: Queue;
  widgetQueue: Queue;
}

export type Thunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkTools,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
