import {getLocalDate} from '../domain/dates';
import type {IsoDate} from '../domain/records';
import {getNow} from '../services/context';
import {useServiceContext} from '../store/ServiceProvider';

export function useToday(): IsoDate {
  return getLocalDate(getNow(useServiceContext()));
}
