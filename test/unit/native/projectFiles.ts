import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import plist from 'plist';

export const resolveProjectPath = path => resolve(__dirname, '../../..', path);
export const readBytes = path => readFileSync(resolveProjectPath(path));
export const readText = path => readBytes(path).toString('utf8');
export const readPlist = path => plist.parse(readText(path));

/** Returns the attributes and `text` of each `tagName` element. */
export function readXmlElements(path, tagName) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const elements = parser
    .parseFromString(readText(path), 'text/xml')
    .getElementsByTagName(tagName);
  return Array.from(elements, element => ({
    ...Object.fromEntries(
      Array.from(element.attributes, ({ name, value }) => [name, value]),
    ),
    text: element.textContent,
  }));
}

export function readInfoPlistStrings(language) {
  const text = readText(`ios/Bapsem/${language}.lproj/InfoPlist.strings`);
  return Object.fromEntries(
    Array.from(text.matchAll(/^"(\w+)" = "(.+)";$/gm), match => match.slice(1)),
  );
}
