import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {fonts} from '../../src/styles/theme';

export const OUTPUT_DIRECTORY = 'build/native';
export const FONT_FILE_NAMES = Object.values(fonts).map(family => `${family}.ttf`);

/** Each function throws if its statement is false. */
export type Checks = Record<string, () => void>;

/** Attributes are strings, without their namespace. Child elements are arrays. */
export interface XmlElement {
  [name: string]: string | XmlElement[];
}

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

export function listFiles(directory: string): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'}).map(path =>
    join(directory, path),
  );
}

export function readXml(path: string): XmlElement {
  const text = readText(path);
  assert.equal(XMLValidator.validate(text), true, `${path} is not well-formed XML`);
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(text);
}

/** Returns the descendants of `element` that the element names in `path` lead to. */
export function selectElements(element: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce(
    (elements, name) =>
      elements.flatMap(({[name]: children}) => (Array.isArray(children) ? children : [])),
    [element],
  );
}

export function listDependencyNames(): string[] {
  return Object.keys(JSON.parse(readText('package.json')).dependencies);
}
