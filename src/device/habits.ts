import {getCountry, uses24HourClock} from 'react-native-localize';
import {getWeekStartByRegion} from 'weekstart';
import type {Habits} from '../types/device';

export const readHabits = (): Habits => ({
  weekStart: getWeekStartByRegion(getCountry()),
  has24HourClock: uses24HourClock(),
});
