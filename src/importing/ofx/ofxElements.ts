import {Tokenizer} from 'htmlparser2';
import {mapInSlices} from '../../domain/mapInSlices';
import type {ProgressListener} from '../progress';

export interface OfxListener {
  /** `text` is what follows the opening tag up to the next tag; it is empty for an aggregate. */
  onElement(name: string, text: string): void;
  onCloseTag(name: string): void;
}

// `mapInSlices` yields after several hundred chunks, which is about 100 kB.
const CHUNK_LENGTH = 256;
// SGML files leave "<" unescaped in a payee, where the tokenizer would take it for a tag and swallow the next one.
const CDATA_OR_STRAY_BRACKET =
  /<!\[CDATA\[[\s\S]*?\]\]>|<(?![!?]|\/?[A-Za-z][\w.]*(?:\s*\/?>|\s+[\w:]+=))/g;

function ignoreToken(): void {}

/**
 * Reports the tags of SGML or XML in document order, with upper-case names.
 * It builds no tree, because SGML omits the closing tag of every value.
 */
export async function scanOfxElements(
  fileText: string,
  listener: OfxListener,
  onProgress?: ProgressListener,
): Promise<void> {
  const source = fileText.replace(CDATA_OR_STRAY_BRACKET, match =>
    match === '<' ? '&lt;' : match,
  );
  let name = '';
  let text = '';

  function startElement(nextName: string): void {
    if (name !== '') {
      listener.onElement(name, text.trim());
    }
    name = nextName;
    text = '';
  }

  const tokenizer = new Tokenizer(
    {xmlMode: true, decodeEntities: true},
    {
      onopentagname: (start, end) =>
        startElement(source.slice(start, end).toUpperCase()),
      onclosetag: (start, end) => {
        startElement('');
        listener.onCloseTag(source.slice(start, end).toUpperCase());
      },
      ontext: (start, end) => {
        text += source.slice(start, end);
      },
      oncdata: (start, end, endOffset) => {
        text += source.slice(start, end - endOffset);
      },
      ontextentity: codePoint => {
        text += String.fromCodePoint(codePoint);
      },
      onend: () => startElement(''),
      onattribdata: ignoreToken,
      onattribend: ignoreToken,
      onattribentity: ignoreToken,
      onattribname: ignoreToken,
      oncomment: ignoreToken,
      ondeclaration: ignoreToken,
      onopentagend: ignoreToken,
      onprocessinginstruction: ignoreToken,
      onselfclosingtag: ignoreToken,
    },
  );
  await mapInSlices(
    Array.from(
      {length: Math.ceil(source.length / CHUNK_LENGTH)},
      (_, index) => index * CHUNK_LENGTH,
    ),
    start => tokenizer.write(source.slice(start, start + CHUNK_LENGTH)),
    onProgress,
  );
  tokenizer.end();
}
