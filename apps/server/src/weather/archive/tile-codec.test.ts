import { snapToGrid } from '@pressure-log/core/pressure';
import { describe, expect, it } from 'vitest';
import { createGlobalField } from './global-field';
import { decodeCell, decodeDay, encodeDay, getTilePosition } from './tile-codec';

const noisyField = createGlobalField().map((_, index) => 1 + ((Math.imul(index, index * 7 + 3) >>> 3) % 16_383));
const alternatingField = createGlobalField().map((_, index) => (index % 2) * 16_383);
const nearbyField = noisyField.map((value, index) => Math.max(1, value - (index % 3)));
// Hours 4 and 5 produce the largest possible residuals.
const firstFields = [noisyField, nearbyField, null, noisyField, alternatingField, alternatingField.toReversed()];
// Its residuals lie on both sides of the range that the encoder looks up in pairs.
const roughField = nearbyField.map((value) => Math.max(1, value - (value % 11)));
const fields = [...firstFields, nearbyField, roughField, ...new Array(16).fill(nearbyField)];
const tiles = encodeDay(fields);

describe('the tile codec', () => {
  it('restores every value of a day', () => {
    const toBuffer = (field) => Buffer.from((field ?? createGlobalField()).buffer);
    const matches = decodeDay(tiles).map((field, hour) => toBuffer(field).equals(toBuffer(fields[hour])));
    expect(matches).toEqual(new Array(24).fill(true));
  });

  it.each([
    { lat: 51.5, lon: -0.1, row: 154, column: 0 },
    { lat: 51.5, lon: -0.2, row: 154, column: 1439 },
    { lat: 67, lon: 179.9, row: 92, column: 720 },
    { lat: 67, lon: -180, row: 92, column: 720 },
    { lat: 67, lon: 179.8, row: 92, column: 719 },
    { lat: 90, lon: 10, row: 0, column: 40 },
    { lat: -90, lon: -10, row: 720, column: 1400 },
  ])(
    'reads $lat, $lon from row $row, column $column, and a missing hour as null',
    ({ row, column, ...coordinates }) => {
      const position = getTilePosition(snapToGrid(coordinates));
      const tile = tiles[position.tileIndex];
      const strip = tile.subarray(...[0, 2].map((offset) => tile.readUInt16BE(2 * position.stripIndex + offset)));
      const strips = Buffer.concat([Buffer.of(0, 0, 0, 1), strip, Buffer.alloc(4)]);
      const tenths = decodeCell(strips, position.column, { startHour: 25, endHour: 28 });
      const index = row * 1440 + column;
      expect(tenths).toEqual([nearbyField[index], null, noisyField[index]]);
    },
  );
});
