// Usage: npm run generate:licenses [-- SOURCE_MAP...]
// Lists the direct dependencies, and every package that occurs in the given release source maps.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

const bundledPackageNames = process.argv
  .slice(2)
  .flatMap((path): string[] => readJson(path).sources)
  .flatMap((source) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? []);
const packageNames = new Set([...Object.keys(readJson('package.json').dependencies), ...bundledPackageNames]);

/** Joins hard-wrapped lines, which would wrap a second time on a phone. */
function unwrapLines(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

const texts: string[] = [];
const packages = [...packageNames]
  .filter((name) => existsSync(`node_modules/${name}/package.json`))
  .sort()
  .map((name) => {
    const directory = `node_modules/${name}`;
    const { license = '', homepage = '' } = readJson(`${directory}/package.json`);
    const fileTexts = readdirSync(directory)
      .filter((fileName) => /^(licen[sc]e|notice)/i.test(fileName))
      .map((fileName) => readFileSync(`${directory}/${fileName}`, 'utf8'));
    const text = unwrapLines((fileTexts.length > 0 ? fileTexts : [license, homepage]).join('\n\n'));
    if (!texts.includes(text)) texts.push(text);
    return { name, license, textIndex: texts.indexOf(text) };
  });

writeFileSync('assets/licenses.json', `${JSON.stringify({ packages, texts }, null, 2)}\n`);
