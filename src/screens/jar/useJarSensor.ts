import {useEffect} from 'react';
import {scheduleOnUI} from 'react-native-worklets';
import {rattlePile, tiltPile} from '../../rules/jar/pile';
import {createShakeDetector} from '../../rules/jar/shake';
import {DOWN, createTiltReader} from '../../rules/jar/tilt';
import type {TiltReading} from '../../rules/jar/tilt';
import {useDevice} from '../../store/hooks';
import type {PileMotion} from './usePileMotion';

interface JarSensorOptions extends PileMotion {
  isOn: boolean;
  /** Off, only a shake is noticed. */
  movesNotes: boolean;
  onShake(): void;
}

export function useJarSensor({
  isOn,
  movesNotes,
  onShake,
  pile,
  run,
}: JarSensorOptions): void {
  const {motion, haptics} = useDevice();

  useEffect(() => {
    if (!isOn) {
      return;
    }
    const isShake = createShakeDetector();
    const readTilt = createTiltReader();
    const disturb = ({gravity, jolt}: TiltReading): void => {
      'worklet';
      if (gravity) {
        tiltPile(pile.value, gravity);
      }
      if (jolt) {
        rattlePile(pile.value, jolt);
      }
      run();
    };
    const stop = motion.watch(sample => {
      const now = performance.now();
      const reading = movesNotes ? readTilt(sample, now) : {};
      if (reading.gravity || reading.jolt) {
        scheduleOnUI(disturb, reading);
      }
      if (reading.jolt) {
        haptics.tap();
      }
      if (isShake(sample, now)) {
        onShake();
      }
    });
    return () => {
      stop();
      scheduleOnUI(disturb, {gravity: DOWN});
    };
  }, [isOn, movesNotes, onShake, pile, run, motion, haptics]);
}
