import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../types/device';

export const haptics: Haptics = {
  tap: () => trigger('impactLight'),
};
