import { decodeQuotedPrintable } from '@/domain/text/decodeQuotedPrintable';
import { splitOnce, splitUnescaped } from '@/domain/text/splitText';

/** One unfolded vCard or iCalendar line. */
export interface ContentProperty {
  /** Upper case, without a group prefix. */
  name: string;
  /** The text between the name and the value, without the first semicolon. */
  parameters: string;
  encodedValue: string;
}

/** A BEGIN..END block. `properties` excludes those of its `children`. */
export interface ContentComponent {
  name: string;
  properties: ContentProperty[];
  children: ContentComponent[];
}

/** A colon inside a quoted parameter, or in a zone name such as `GMT+05:30`, does not start the value. */
const PROPERTY_HEADER = /^(?:(?:UTC|GMT)[+-]\d\d:\d\d\b|[^":]|"[^"]*")*:/;
const QUOTED_PRINTABLE_HEADER = /^[^:]*QUOTED-PRINTABLE/i;

/** A generator's indented template puts the same whitespace before every line after BEGIN. */
function splitAndDedentLines(text: string): string[] {
  const lines = text.split(/\r{0,2}\n|\r/);
  const indentation = /^[ \t]+/.exec(lines[1] ?? '')?.[0];
  if (!indentation) return lines;
  return lines.map((line) => (line.startsWith(indentation) ? line.slice(indentation.length) : line.trim()));
}

/** Joins folded lines and quoted-printable soft line breaks. */
function unfoldLines(lines: string[]): string[] {
  const logicalLines: string[][] = [];
  let fragments: string[] = [];
  let isQuotedPrintable: boolean | undefined;
  let followsSoftBreak = false;
  for (const line of lines) {
    let fragment = line;
    if (!followsSoftBreak || /^END:V/i.test(line)) {
      if (!line) continue;
      if (line[0] === ' ' || line[0] === '\t') {
        fragment = line.slice(1);
      } else {
        fragments = [];
        logicalLines.push(fragments);
        isQuotedPrintable = undefined;
      }
    }
    if (fragment.includes(':'))
      isQuotedPrintable ??= QUOTED_PRINTABLE_HEADER.test(fragments.join('') + fragment);
    followsSoftBreak = !!isQuotedPrintable && fragment.endsWith('=');
    fragments.push(followsSoftBreak ? fragment.slice(0, -1) : fragment);
  }
  return logicalLines.map((lineFragments) => lineFragments.join(''));
}

function parseProperty(line: string): ContentProperty | null {
  // The second pattern reads a line whose parameter quote is never closed.
  const header = (PROPERTY_HEADER.exec(line) ?? /^[^:]*:/.exec(line))?.[0];
  if (!header) return null;
  const [qualifiedName, parameters] = splitOnce(header.slice(0, -1), ';');
  const name = qualifiedName.slice(qualifiedName.lastIndexOf('.') + 1);
  return { name: name.trim().toUpperCase(), parameters, encodedValue: line.slice(header.length) };
}

/** Returns every component at any depth, in the order of the BEGIN lines. END lines are optional. */
export function parseComponents(text: string): ContentComponent[] {
  const components: ContentComponent[] = [];
  const stack: ContentComponent[] = [];
  for (const line of unfoldLines(splitAndDedentLines(text))) {
    const property = parseProperty(line);
    const parent: ContentComponent | undefined = stack[stack.length - 1];
    if (property?.name === 'BEGIN') {
      const component = { name: property.encodedValue.trim().toUpperCase(), properties: [], children: [] };
      parent?.children.push(component);
      components.push(component);
      stack.push(component);
    } else if (property?.name === 'END') {
      stack.pop();
    } else if (property?.encodedValue.trim()) {
      parent?.properties.push(property);
    }
  }
  return components;
}

export function getProperties(component: ContentComponent, name: string): ContentProperty[] {
  return component.properties.filter((property) => property.name === name);
}

export function getParameter(property: ContentProperty, name: 'CHARSET' | 'TZID' | 'VALUE'): string {
  const match = new RegExp(`(?:^|;)${name}=(?:"([^"]*)"|([^;]*))`, 'i').exec(property.parameters);
  return (match?.[1] ?? match?.[2] ?? '').trim();
}

function createTextDecoder(property: ContentProperty): (encodedText: string) => string {
  const charset = QUOTED_PRINTABLE_HEADER.test(property.parameters)
    ? getParameter(property, 'CHARSET')
    : null;
  return (encodedText) =>
    (charset === null ? encodedText : decodeQuotedPrintable(encodedText, charset))
      .replace(/\\(?:n|([\\,;:"]))/gi, (_, character?: string) => character ?? '\n')
      .trim();
}

/** Returns the decoded value of each property called `name`. */
export function getTexts(component: ContentComponent, name: string): string[] {
  return getProperties(component, name).map((property) => createTextDecoder(property)(property.encodedValue));
}

export function getText(component: ContentComponent, name: string): string {
  return getTexts(component, name)[0] ?? '';
}

/** Returns the decoded semicolon-separated parts of the first `name` property that has a non-empty part. */
export function getStructuredText(component: ContentComponent, name: string): string[] {
  const property = getProperties(component, name).find(({ encodedValue }) => /[^;\s]/.test(encodedValue));
  return property ? splitUnescaped(property.encodedValue, ';').map(createTextDecoder(property)) : [];
}
