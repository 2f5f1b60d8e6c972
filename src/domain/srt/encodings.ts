export const UTF_8 = 'utf-8';
export const WINDOWS_1252 = 'windows-1252';

export interface Encoding {
  /** The label that iconv-lite decodes and that a record stores. */
  id: string;
  /** What viewers recognize: the script or the region. */
  scriptName: string;
  standardName: string;
}

export const ENCODINGS: Encoding[] = [
  {id: UTF_8, scriptName: 'Unicode', standardName: 'UTF-8'},
  {id: WINDOWS_1252, scriptName: 'Western European', standardName: 'Windows-1252'},
  {id: 'windows-1250', scriptName: 'Central European', standardName: 'Windows-1250'},
  {id: 'iso-8859-2', scriptName: 'Central European', standardName: 'ISO-8859-2'},
  {id: 'windows-1251', scriptName: 'Cyrillic', standardName: 'Windows-1251'},
  {id: 'koi8-r', scriptName: 'Cyrillic', standardName: 'KOI8-R'},
  {id: 'windows-1253', scriptName: 'Greek', standardName: 'Windows-1253'},
  {id: 'windows-1254', scriptName: 'Turkish', standardName: 'Windows-1254'},
  {id: 'windows-1255', scriptName: 'Hebrew', standardName: 'Windows-1255'},
  {id: 'windows-1256', scriptName: 'Arabic', standardName: 'Windows-1256'},
  {id: 'windows-1257', scriptName: 'Baltic', standardName: 'Windows-1257'},
  {id: 'cp874', scriptName: 'Thai', standardName: 'Windows-874'},
  {id: 'gb18030', scriptName: 'Simplified Chinese', standardName: 'GB 18030'},
  {id: 'big5', scriptName: 'Traditional Chinese', standardName: 'Big5'},
  {id: 'cp932', scriptName: 'Japanese', standardName: 'Shift JIS'},
  {id: 'cp949', scriptName: 'Korean', standardName: 'Windows-949'},
  {id: 'utf-16', scriptName: 'Unicode', standardName: 'UTF-16'},
  {id: 'utf-16-le', scriptName: 'Unicode', standardName: 'UTF-16 LE'},
  {id: 'utf-16-be', scriptName: 'Unicode', standardName: 'UTF-16 BE'},
  {id: 'utf-32', scriptName: 'Unicode', standardName: 'UTF-32'},
];

export function isUnicode(encodingId: string): boolean {
  return encodingId.startsWith('utf-');
}

export function getScriptName(encodingId: string): string {
  return ENCODINGS.find(({id}) => id === encodingId)?.scriptName ?? encodingId;
}
