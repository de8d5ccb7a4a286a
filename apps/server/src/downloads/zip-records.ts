// The records of PKWARE's APPNOTE, section 4.3. They are written here because a long career makes
// over 65,535 files: fflate and client-zip cannot count so far, yazl slows down with each file, and
// zip-stream and zip.js hold well over the 100 MB that an export may take.

const MOST_16_BITS = 0xffff;
const MOST_32_BITS = 0xffff_ffff;
const VERSION = { plain: 20, zip64: 45 };
const METHOD = { stored: 0, deflated: 8 };
const NAME_IS_UTF8 = 1 << 11;

export interface PackedFile {
  name: string;
  method: keyof typeof METHOD;
  data: Uint8Array;
  /** Of the file before it was packed. */
  size: number;
  checksum: number;
}

type Field = [bytes: 2 | 4 | 8, value: number];

function record(...fields: Field[]): Buffer {
  const bytes = Buffer.allocUnsafe(fields.reduce((total, [width]) => total + width, 0));
  let at = 0;
  for (const [width, value] of fields) {
    at =
      width === 8 ? bytes.writeBigUInt64LE(BigInt(value), at) : bytes.writeUIntLE(value, at, width);
  }
  return bytes;
}

function description(file: PackedFile, day: Date): Field[] {
  const dosDay = ((day.getFullYear() - 1980) << 9) | ((day.getMonth() + 1) << 5) | day.getDate();
  return [
    [2, NAME_IS_UTF8],
    [2, METHOD[file.method]],
    [2, 0],
    [2, dosDay],
    [4, file.checksum],
    [4, file.data.length],
    [4, file.size],
    [2, Buffer.byteLength(file.name)],
  ];
}

export function fileHeader(file: PackedFile, day: Date): Buffer {
  const header = record([4, 0x0403_4b50], [2, VERSION.plain], ...description(file, day), [2, 0]);
  return Buffer.concat([header, Buffer.from(file.name)]);
}

export function indexEntry(file: PackedFile, day: Date, offset: number): Buffer {
  const isFar = offset >= MOST_32_BITS;
  const extra = isFar ? record([2, 1], [2, 8], [8, offset]) : record();
  const header = record(
    [4, 0x0201_4b50],
    [2, VERSION.zip64],
    [2, isFar ? VERSION.zip64 : VERSION.plain],
    ...description(file, day),
    [2, extra.length],
    // No comment, one disk, no attributes.
    [2, 0],
    [8, 0],
    [4, Math.min(offset, MOST_32_BITS)],
  );
  return Buffer.concat([header, Buffer.from(file.name), extra]);
}

export function indexEnd({
  files,
  start,
  size,
}: Record<'files' | 'start' | 'size', number>): Buffer {
  const shortCount: Field = [2, Math.min(files, MOST_16_BITS)];
  const shortStart: Field = [4, Math.min(start, MOST_32_BITS)];
  const end = record(
    [4, 0x0605_4b50],
    [4, 0],
    shortCount,
    shortCount,
    [4, size],
    shortStart,
    [2, 0],
  );
  if (files < MOST_16_BITS && start < MOST_32_BITS) return end;
  return Buffer.concat([
    record([4, 0x0606_4b50], [8, 44], [2, VERSION.zip64], [2, VERSION.zip64], [8, 0]),
    record([8, files], [8, files], [8, size], [8, start]),
    record([4, 0x0706_4b50], [4, 0], [8, start + size], [4, 1]),
    end,
  ]);
}
