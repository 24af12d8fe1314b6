import type { Performance, TimedPacket } from './performance';

const COMMENT = /(#|\/\/).*/;
const LINE = /^(\d+(?:\.\d+)?)(?:\s*ms)?[\s,;:]+(.+)$/i;
const BYTE_SEPARATOR = /[\s,;:-]+/;
const HEX_BYTES = /^([0-9a-f]{2})+$/i;
const QUOTED_LENGTH = 40;

/** Windows tools save text as UTF-16 with a byte order mark. TextDecoder removes the mark. */
function decodeText(bytes: Uint8Array): string {
  const encodings: Record<string, string> = { '255,254': 'utf-16le', '254,255': 'utf-16be' };
  return new TextDecoder(encodings[bytes.subarray(0, 2).join()] ?? 'utf-8').decode(bytes);
}

function quoteText(text: string): string {
  return JSON.stringify(text.slice(0, QUOTED_LENGTH));
}

function parseLine(line: string, lineNumber: number): TimedPacket {
  const [, milliseconds, byteText] = LINE.exec(line) ?? [];
  const tokens = byteText?.split(BYTE_SEPARATOR).filter(Boolean) ?? [];
  if (tokens.length === 0) {
    throw new Error(
      `line ${lineNumber} must be milliseconds, then hex bytes, such as "250 80 80 90 45 64"; ` +
        `got ${quoteText(line)}`,
    );
  }
  const hexDigits = tokens.map(token => {
    const digits = token.replace(/^0x/i, '');
    const paddedDigits = digits.length === 1 ? `0${digits}` : digits;
    if (!HEX_BYTES.test(paddedDigits)) {
      throw new Error(`line ${lineNumber} has ${quoteText(token)}, which is not a hex byte`);
    }
    return paddedDigits;
  });
  return {
    timeSeconds: Number(milliseconds) / 1000,
    bytes: Uint8Array.from(Buffer.from(hexDigits.join(''), 'hex')),
  };
}

/** Parses one packet a line: milliseconds, then hex bytes. Blank lines and comments are skipped. */
export function parsePacketLog(bytes: Uint8Array): Performance {
  const text = decodeText(bytes);
  if (text.includes('\0')) {
    throw new Error('the file is neither a Standard MIDI File nor a text packet log');
  }
  const packets = text
    .split(/\r\n|\r|\n/)
    .map(line => line.replace(COMMENT, '').trim())
    .flatMap((line, index) => (line === '' ? [] : [parseLine(line, index + 1)]))
    .sort((first, second) => first.timeSeconds - second.timeSeconds);
  if (packets.length === 0) {
    throw new Error('the packet log has no packets');
  }
  return { packets, durationSeconds: packets[packets.length - 1].timeSeconds };
}
