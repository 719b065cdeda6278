import fc from 'fast-check';

const unit = fc
  .integer({min: 0, max: 1000})
  .map(thousandths => thousandths / 1000);
const dayKey = fc
  .date({
    min: new Date('2023-11-20'),
    max: new Date('2024-03-10'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString().slice(0, 10));

const stroke = fc.record({
  points: fc.array(fc.tuple(unit, unit), {minLength: 1, maxLength: 5}),
  color: fc.nat(3),
  width: fc.constantFrom(1, 2),
  eraser: fc.boolean(),
});

const sticker = fc.record({
  stickerId: fc.constantFrom('cloud', 'from-a-later-set', '__proto__'),
  x: unit,
  y: unit,
  scale: unit.map(share => 0.5 + 1.5 * share),
  rotation: fc.double({noNaN: true, noDefaultInfinity: true}),
});

/** Any UTF-16 units, lone surrogates and control characters included. */
const wildText = limits =>
  fc.string({
    ...limits,
    unit: fc.nat(0xffff).map(code => String.fromCharCode(code)),
  });

export const anyNote = fc.record(
  {
    id: fc.oneof(
      fc.uuid(),
      wildText({minLength: 1, maxLength: 128}),
      fc.constantFrom('__proto__', 'root', 'a/b', '%41;', 'A'),
    ),
    createdAt: fc
      .tuple(
        dayKey,
        fc.constantFrom(
          'T00:00Z',
          'T23:59:59.999-07:00',
          'T12:30:00+09:00',
          'T08:15:30.5+0530',
        ),
      )
      .map(parts => parts.join('')),
    dayKey,
    paperColor: fc.nat(7),
    fontId: fc.nat(4),
    text: fc
      .oneof(wildText({maxLength: 40}), fc.string({unit: 'grapheme'}))
      .map(text => `a${text}`),
    drawing: fc
      .array(stroke, {maxLength: 3})
      .map(strokes => JSON.stringify(strokes, null, 1)),
    stickers: fc
      .array(sticker, {maxLength: 3})
      .map(stickers => JSON.stringify(stickers)),
    foldSeed: fc.maxSafeInteger(),
    schemaVersion: fc.constant(1),
  },
  {noNullPrototype: true},
);

export const anyDiary = (limits = {}) =>
  fc.uniqueArray(anyNote, {...limits, selector: note => note.id});
