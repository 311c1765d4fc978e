/**
 * A tile holds 24 hours of a block of 24 × 6 cells. Each row of the block is a strip that decodes on its own:
 *
 *   tile  = 7 big-endian uint16 (the offset of each strip, then that of their end), strip…, 4 zero bytes
 *   strip = one code per hour and cell, by hour and then from west to east, padded to whole bytes
 *
 * A code is the cell's change since the previous hour minus that change of its western neighbour, mapped to a
 * non-negative integer (0, −1, 1, −2…) and written as an order-0 exponential-Golomb code, most significant bit first.
 * Terrain cancels out in time and weather in space, so most codes take 1 or 3 bits. Values must lie in [0, 16383].
 */
import type { GridCell } from '@pressure-log/core/pressure';
import { HOURS_PER_DAY, type HourRange } from '@pressure-log/core/time';
import { getPointIndex } from '../grib/grid';
import { ARCHIVE_GRID, CELL_COUNT, MISSING_TENTHS, type GlobalField } from './global-field';

const TILE_WIDTH = 24;
const TILE_HEIGHT = 6;
const TILES_PER_ROW = ARCHIVE_GRID.columnCount / TILE_WIDTH;
const BAND_SIZE = TILE_HEIGHT * ARCHIVE_GRID.columnCount;
const OFFSET_BYTES = 2;
const TILE_HEADER_BYTES = (TILE_HEIGHT + 1) * OFFSET_BYTES;
const EPOCH_DAY_BYTES = 4;
/** Lets the decoder load 32 bits at the offset of any code. */
const PADDING_BYTES = 4;
const MAX_CODE_BYTES = 4;

/**
 * Working memory for one row of tiles: a layer of zeros, which precedes hour 0, then one layer per hour. It fits the
 * processor's cache, whereas reading a strip from 24 separate fields misses the cache 24 times. One more cell
 * lets the encoder load 32 bits at the offset of any cell.
 */
const band = new Int16Array((1 + HOURS_PER_DAY) * BAND_SIZE + 1);
const bandView = new DataView(band.buffer);

export interface TilePosition {
  tileIndex: number;
  stripIndex: number;
  column: number;
}

export function getTilePosition(cell: GridCell): TilePosition {
  const pointIndex = getPointIndex(ARCHIVE_GRID, cell);
  const row = Math.floor(pointIndex / ARCHIVE_GRID.columnCount);
  const column = pointIndex % ARCHIVE_GRID.columnCount;
  return {
    tileIndex: Math.floor(row / TILE_HEIGHT) * TILES_PER_ROW + Math.floor(column / TILE_WIDTH),
    stripIndex: row % TILE_HEIGHT,
    column: column % TILE_WIDTH,
  };
}

function sliceBand(values: Int16Array, bandIndex: number): Int16Array {
  return values.subarray(bandIndex * BAND_SIZE, (bandIndex + 1) * BAND_SIZE);
}

/** Returns the index, within a layer of the band, at which each strip starts. The last band has one row. */
function listStripOrigins(bandIndex: number, tileColumn: number): number[] {
  const origins: number[] = [];
  const rowCount = Math.min(TILE_HEIGHT, ARCHIVE_GRID.rowCount - bandIndex * TILE_HEIGHT);
  for (let row = 0; row < rowCount; row++) origins.push(row * ARCHIVE_GRID.columnCount + tileColumn * TILE_WIDTH);
  return origins;
}

function toCode(residual: number): number {
  return ((residual << 1) ^ (residual >> 31)) + 1;
}

function countCodeBits(code: number): number {
  return 63 - 2 * Math.clz32(code);
}

/** For two residuals in [−8, 7], one per half of the index: their concatenated codes, above a 5-bit length. */
const PAIR_CODES = Int32Array.from({ length: 256 }, (_, index) => {
  const [firstCode, secondCode] = [toCode((index & 15) - 8), toCode((index >> 4) - 8)];
  const codes = (firstCode << countCodeBits(secondCode)) | secondCode;
  return (codes << 5) | (countCodeBits(firstCode) + countCodeBits(secondCode));
});

/**
 * Encodes from the band, and returns the offset after the strip. One 32-bit integer carries two cells through each
 * subtraction, and one table lookup encodes both unless a residual is large.
 */
function encodeStrip(origin: number, output: DataView, stripOffset: number): number {
  // The bundler turns module constants into variables, which a loop would reload in every iteration.
  const input = bandView;
  const pairCodes = PAIR_CODES;
  const hourCount = HOURS_PER_DAY;
  const layerBytes = 2 * BAND_SIZE;
  let offset = stripOffset;
  let pendingBits = 0;
  let pendingBitCount = 0;
  for (let hour = 0; hour < hourCount; hour++) {
    let inputOffset = 2 * origin + hour * layerBytes;
    const lastInputOffset = inputOffset + 2 * (TILE_WIDTH - 1);
    let westernChange = 0;
    while (inputOffset <= lastInputOffset) {
      const changes = (input.getInt32(inputOffset + layerBytes, true) - input.getInt32(inputOffset, true)) | 0;
      const biasedResiduals = (changes - (changes << 16) - westernChange + 0x0008_0008) | 0;
      let code: number;
      let bitCount: number;
      if ((biasedResiduals & ~0x000f_000f) === 0 && inputOffset < lastInputOffset) {
        const entry = pairCodes[(biasedResiduals | (biasedResiduals >> 12)) & 255]!;
        code = entry >> 5;
        bitCount = entry & 31;
        westernChange = (changes + 0x8000) >> 16;
        inputOffset += 4;
      } else {
        const change = (changes << 16) >> 16;
        code = toCode(change - westernChange);
        bitCount = countCodeBits(code);
        westernChange = change;
        inputOffset += 2;
      }
      pendingBitCount += bitCount;
      if (pendingBitCount >= 32) {
        pendingBitCount -= 32;
        output.setInt32(offset, (pendingBits << (bitCount - pendingBitCount)) | (code >>> pendingBitCount));
        offset += 4;
      }
      pendingBits = (pendingBits << bitCount) | code;
    }
  }
  output.setInt32(offset, pendingBits << (32 - pendingBitCount));
  return offset + ((pendingBitCount + 7) >>> 3);
}

/** Encodes the 24 fields of a day, null for a missing hour. Returns the tiles in the order of their indexes. */
export function encodeDay(hourlyFields: readonly (GlobalField | null)[]): Buffer[] {
  const buffer = Buffer.alloc(MAX_CODE_BYTES * (1 + HOURS_PER_DAY) * TILE_WIDTH * TILE_HEIGHT);
  const output = new DataView(buffer.buffer);
  const tiles: Buffer[] = [];
  const cellCount = Math.max(...hourlyFields.map((field) => field?.length ?? 0));
  band.fill(MISSING_TENTHS);
  for (let bandIndex = 0; bandIndex * BAND_SIZE < cellCount; bandIndex++) {
    for (const [hour, field] of hourlyFields.entries()) {
      if (field !== null) band.set(sliceBand(field, bandIndex), (1 + hour) * BAND_SIZE);
    }
    for (let tileColumn = 0; tileColumn < TILES_PER_ROW; tileColumn++) {
      let offset = TILE_HEADER_BYTES;
      buffer.fill(0, 0, offset).writeUInt16BE(offset);
      listStripOrigins(bandIndex, tileColumn).forEach((origin, stripIndex) => {
        offset = encodeStrip(origin, output, offset);
        output.setUint16((stripIndex + 1) * OFFSET_BYTES, offset);
      });
      output.setInt32(offset, 0);
      tiles.push(Buffer.from(buffer.subarray(0, offset + PADDING_BYTES)));
    }
  }
  return tiles;
}

function createView(bytes: Buffer): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Decodes into the band, and returns the offset after the strip. */
function decodeStrip(input: DataView, stripOffset: number, origin: number): number {
  let bitOffset = 8 * stripOffset;
  const output = band;
  const layerSize = BAND_SIZE;
  for (let startIndex = layerSize + origin; startIndex < output.length - 1; startIndex += layerSize) {
    const endIndex = startIndex + TILE_WIDTH;
    let change = 0;
    for (let index = startIndex; index < endIndex; index++) {
      const zeroCount = Math.clz32(input.getInt32(bitOffset >>> 3) << (bitOffset & 7));
      bitOffset += zeroCount;
      const code = ((input.getInt32(bitOffset >>> 3) << (bitOffset & 7)) >>> (31 - zeroCount)) - 1;
      bitOffset += zeroCount + 1;
      change += (code >>> 1) ^ -(code & 1);
      output[index] = output[index - layerSize]! + change;
    }
  }
  return (bitOffset + 7) >>> 3;
}

/** The inverse of encodeDay. */
export function decodeDay(tiles: readonly Buffer[]): GlobalField[] {
  const cellCount = Math.min(CELL_COUNT, tiles.length * TILE_WIDTH * TILE_HEIGHT);
  const fields = Array.from({ length: HOURS_PER_DAY }, () => new Int16Array(cellCount));
  for (let bandIndex = 0; bandIndex * BAND_SIZE < cellCount; bandIndex++) {
    for (let tileColumn = 0; tileColumn < TILES_PER_ROW; tileColumn++) {
      const tile = createView(tiles[bandIndex * TILES_PER_ROW + tileColumn]!);
      listStripOrigins(bandIndex, tileColumn).forEach((origin, stripIndex) =>
        decodeStrip(tile, tile.getUint16(stripIndex * OFFSET_BYTES), origin),
      );
    }
    for (const [hour, field] of fields.entries()) {
      const target = sliceBand(field, bandIndex);
      target.set(sliceBand(band, 1 + hour).subarray(0, target.length));
    }
  }
  return fields;
}

/**
 * Returns a cell's value for each hour of the range, or null where it has none.
 *
 * @param strips In any order, a big-endian int32 epoch day and the cell's strip of that day; then 4 zero bytes.
 */
export function decodeCell(strips: Buffer, column: number, { startHour, endHour }: HourRange): (number | null)[] {
  const input = createView(strips);
  const tenths = new Array<number | null>(endHour - startHour).fill(null);
  for (let offset = 0; offset < strips.length - PADDING_BYTES;) {
    const startIndex = input.getInt32(offset) * HOURS_PER_DAY - startHour;
    offset = decodeStrip(input, offset + EPOCH_DAY_BYTES, 0);
    const hourLimit = Math.min(HOURS_PER_DAY, tenths.length - startIndex);
    for (let hour = Math.max(0, -startIndex); hour < hourLimit; hour++) {
      const value = band[(1 + hour) * BAND_SIZE + column]!;
      if (value !== MISSING_TENTHS) tenths[startIndex + hour] = value;
    }
  }
  return tenths;
}
