export function clamp(value: number, low: number, high: number): number {
  'worklet';
  return value < low ? low : value > high ? high : value;
}

export function mix(from: number, to: number, amount: number): number {
  'worklet';
  return from + (to - from) * amount;
}

export function toThreeDecimals(value: number): number {
  'worklet';
  return Math.round(value * 1000) / 1000;
}

export type Spot = {x: number; y: number};

export function distance(a: Spot, b: Spot): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Looks random between -1 and 1, but the same seed always gives the same value. */
export function scatter(seed: number): number {
  'worklet';
  const wave = Math.sin(seed * 12.9898 + 4.1) * 43758.5453;
  return (wave - Math.floor(wave)) * 2 - 1;
}

export const sum = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);
