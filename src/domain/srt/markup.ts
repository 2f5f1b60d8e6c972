import {decodeHTMLStrict} from 'entities/decode';
import type {TextSpan} from '../../types/cue';

// Every repetition is bounded, so matching is linear in the length of the text.
const HTML_TAG = String.raw`<\/?[a-z][\w.:-]{0,30}(?: ?\/?|\s[^<>=]{0,50}=[^<>]{0,200})>`;
const WEBVTT_TAG = String.raw`<(?:v [^<>]{1,50}|\d[\d:.]{8,11})>`;
/** SubStation overrides such as `{\an8}`, and MicroDVD codes such as `{y:i}`. */
const OVERRIDE = String.raw`\{(?:\\|[a-z]:)[^{}]{0,200}\}`;
const ANY_MARKUP = `${HTML_TAG}|${WEBVTT_TAG}|${OVERRIDE}`;
const MARKUP = new RegExp(`(${ANY_MARKUP})`, 'i');

const STYLE_TAG = /^<(\/?)([ibu])[\s>]/i;
const LINE_BREAK = /\n|\\N|<(?:br|BR) ?\/?>/;
// eslint-disable-next-line no-control-regex -- Files can end in NUL padding or a DOS end marker.
const INVISIBLE_CHARACTERS = /[\x00-\x08\x0e-\x1f\ufeff]/g;
// eslint-disable-next-line no-control-regex -- Must include INVISIBLE_CHARACTERS.
const NEEDS_PARSING = /[<{&\\\x00-\x08\x0e-\x1f\ufeff]|\s\n|\n\s/;
const TEXT_AFTER_MARKUP = new RegExp(String.raw`^(?:${ANY_MARKUP}){1,4}[^\s<{&\\]`, 'i');

/** The number of open `<i>`, `<b>` and `<u>` tags. */
type TagDepths = Record<string, number | undefined>;

function applyTag(depths: TagDepths, tag: string): void {
  const [, closingSlash, name] = STYLE_TAG.exec(tag.toLowerCase()) ?? [];
  if (name) depths[name] = Math.max(0, (depths[name] ?? 0) + (closingSlash ? -1 : 1));
}

function decodeText(text: string): string {
  const decodedText = text.includes('&') ? decodeHTMLStrict(text) : text;
  return decodedText.replace(INVISIBLE_CHARACTERS, '');
}

function trimSpans(spans: TextSpan[]): TextSpan[] {
  const isVisible = spans.map(span => span.text.trim() !== '');
  const trimmedSpans = spans.slice(isVisible.indexOf(true), isVisible.lastIndexOf(true) + 1);
  const firstSpan = trimmedSpans[0];
  const lastSpan = trimmedSpans[trimmedSpans.length - 1];
  if (firstSpan) firstSpan.text = firstSpan.text.trimStart();
  if (lastSpan) lastSpan.text = lastSpan.text.trimEnd();
  return trimmedSpans;
}

function parseLine(line: string, depths: TagDepths): TextSpan[] {
  const spans: TextSpan[] = [];
  // Splitting on a capturing group alternates text (even indexes) and markup (odd indexes).
  line.split(MARKUP).forEach((token, index) => {
    if (index % 2 === 1) {
      applyTag(depths, token);
    } else if (token !== '') {
      spans.push({
        text: decodeText(token),
        isItalic: Boolean(depths.i),
        isBold: Boolean(depths.b),
        isUnderlined: Boolean(depths.u),
      });
    }
  });
  return trimSpans(spans);
}

/** Returns the spans of each non-empty line. An unclosed tag applies to the end of `cueText`. */
export function parseMarkup(cueText: string): TextSpan[][] {
  const depths: TagDepths = {};
  return cueText
    .split(LINE_BREAK)
    .map(line => parseLine(line, depths))
    .filter(spans => spans.length > 0);
}

export function joinSpans(spans: TextSpan[]): string {
  return spans.map(span => span.text).join('');
}

/** `cueText` must be trimmed. */
export function stripMarkup(cueText: string): string {
  if (!NEEDS_PARSING.test(cueText)) return cueText;
  return parseMarkup(cueText).map(joinSpans).join('\n');
}

/** `cueText` must be trimmed. Runs for each cue of a file, so it avoids parsing where it can. */
export function hasVisibleText(cueText: string): boolean {
  const first = cueText[0] ?? '';
  const startsWithText =
    first > ' ' && first !== '<' && first !== '{' && first !== '&' && first !== '\\';
  return startsWithText || TEXT_AFTER_MARKUP.test(cueText) || stripMarkup(cueText) !== '';
}
