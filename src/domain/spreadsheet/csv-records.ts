import Papa from 'papaparse';

import { formatNumber } from '../number-format';
import { ValidationError } from '../validation-error';

import type { IncrementalTask } from './incremental-task';

export interface CsvRecord {
  lineNumber: number;
  cells: string[];
}

const MAX_CHUNK_LENGTH = 32_768;
const MAX_LINE_LENGTH = 100_000;

interface ParsedChunk {
  /** The records before the first quoting error, with their offsets in the chunk. */
  records: { offset: number; cells: string[] }[];
  parsedLength: number;
  errorCode: Papa.ParseError['code'] | undefined;
}

/** Removes byte order marks and ends every line, the last one included, with "\n". */
export function normalizeLines(text: string): string {
  return `${text.replace(/\r\n?/g, '\n').replace(/\uFEFF/g, '')}\n`;
}

export function getCell(record: CsvRecord, columnIndex: number | null): string {
  return columnIndex === null ? '' : (record.cells[columnIndex] ?? '').trim();
}

function parseChunk(chunk: string, delimiter: string): ParsedChunk {
  const parsedChunk: ParsedChunk = { records: [], parsedLength: 0, errorCode: undefined };
  Papa.parse<string[]>(chunk, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }, parser) => {
      parsedChunk.errorCode = errors[0]?.code;
      if (parsedChunk.errorCode) return parser.abort();
      parsedChunk.records.push({ offset: parsedChunk.parsedLength, cells: data });
      parsedChunk.parsedLength = meta.cursor;
    },
  });
  return parsedChunk;
}

/** Returns a function that maps non-decreasing offsets in `text` to line numbers, in linear total time. */
function createLineCounter(text: string): (offset: number) => number {
  let lineNumber = 1;
  let lineEndOffset = text.indexOf('\n');
  return (offset) => {
    while (lineEndOffset !== -1 && lineEndOffset < offset) {
      lineNumber += 1;
      lineEndOffset = text.indexOf('\n', lineEndOffset + 1);
    }
    return lineNumber;
  };
}

/**
 * Reads the non-empty records of `text`, a result of `normalizeLines`, and stops once it has more than
 * `maxRecordCount`. Throws `ValidationError` for a line that is longer than MAX_LINE_LENGTH.
 */
export function* readCsvRecords(
  text: string,
  delimiter: string,
  maxRecordCount: number,
): IncrementalTask<CsvRecord[]> {
  const records: CsvRecord[] = [];
  const getLineNumber = createLineCounter(text);
  const addRecord = (recordOffset: number, cells: string[]): void => {
    if (cells.some((cell) => cell.trim() !== ''))
      records.push({ lineNumber: getLineNumber(recordOffset), cells });
  };
  let offset = 0;
  let chunkLength = 0;

  while (offset < text.length && records.length <= maxRecordCount) {
    const endOffset = text.indexOf('\n', Math.min(offset + chunkLength, text.length - 1)) + 1;
    if (endOffset - text.lastIndexOf('\n', endOffset - 2) > MAX_LINE_LENGTH) {
      throw new ValidationError(
        `Line ${formatNumber(getLineNumber(endOffset - 1))} is too long to be a row of a spreadsheet.`,
      );
    }
    const chunkText = text.slice(offset, endOffset);
    const chunk = parseChunk(chunkText, delimiter);
    for (const record of chunk.records) addRecord(offset + record.offset, record.cells);
    offset += chunk.parsedLength;

    const canCloseQuoteLater =
      chunk.errorCode === 'MissingQuotes' && endOffset < text.length && endOffset - offset < MAX_CHUNK_LENGTH;
    if (!chunk.errorCode || canCloseQuoteLater) {
      chunkLength = Math.min(chunkText.length * 2, MAX_CHUNK_LENGTH);
    } else {
      // A stray quotation mark is read as text, so that it does not absorb the following lines.
      const lineEndOffset = text.indexOf('\n', offset);
      addRecord(offset, text.slice(offset, lineEndOffset).split(delimiter));
      offset = lineEndOffset + 1;
      // Restarting from one line keeps the total time linear when many lines are malformed.
      chunkLength = 0;
    }
    yield offset / text.length;
  }
  return records;
}
