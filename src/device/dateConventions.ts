import {getCountry, uses24HourClock} from 'react-native-localize';
import {getWeekStartByRegion} from 'weekstart';
import type {DateConventions} from '../types/device';

export const readDateConventions = (): DateConventions => ({
  weekStart: getWeekStartByRegion(getCountry()),
  has24HourClock: uses24HourClock(),
});
