export interface QifField {
  code: string;
  value: string;
}

export interface QifRecord {
  lineNumber: number;
  accountName: string;
  isInvestment: boolean;
  /** True when the file ends within a figure of this record. */
  isTruncated: boolean;
  fields: QifField[];
}

// Every other section holds transactions.
const LIST_SECTION_PATTERN =
  /^!type:\s*(?:cat|class|tag|memorized|security|prices|budget|template|invitem|payee)/;
const FIGURE_CODES = 'DTUN$';

export function findQifValue(record: QifRecord, code: string): string {
  return record.fields.find(field => field.code === code)?.value ?? '';
}

/** Returns the transaction records of `text`, whose lines end in "\n". */
export function readQifRecords(text: string): QifRecord[] {
  const records: QifRecord[] = [];
  let section = '!type:bank';
  let accountName = '';
  let record: QifRecord | null = null;

  function finishRecord(): void {
    if (record && section === '!account') {
      accountName = findQifValue(record, 'N');
    } else if (record && !LIST_SECTION_PATTERN.test(section)) {
      records.push(record);
    }
    record = null;
  }

  const lines = text.split('\n');
  lines.forEach((rawLine, index) => {
    const line = rawLine.trim();
    const code = line.charAt(0).toUpperCase();
    if (code === '^') {
      finishRecord();
    } else if (code === '!') {
      finishRecord();
      if (!/^!(?:option|clear)/i.test(line)) {
        section = line.toLowerCase();
      }
    } else if (/[A-Z$]/.test(code)) {
      record ??= {
        lineNumber: index + 1,
        accountName,
        isInvestment: /^!type:\s*(?:invst|port)/.test(section),
        isTruncated: false,
        fields: [],
      };
      record.fields.push({code, value: line.slice(1).trim()});
      record.isTruncated =
        index === lines.length - 1 && FIGURE_CODES.includes(code);
    }
  });
  finishRecord();
  return records;
}
