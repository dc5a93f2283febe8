// Cuts the app's icon font down to the Material Community Icons that its source names.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { projectPath } from './testing/builds';

const require = createRequire(import.meta.url);
const styles = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
const wholeFont = readFileSync(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));

const source = ['app', 'components', 'lib']
  .flatMap((folder) =>
    readdirSync(projectPath(`mobile/${folder}`), { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
      .map((file) => readFileSync(projectPath(`mobile/${folder}/${file}`), 'utf8')),
  )
  .join();
const quoted = new Set(source.match(/(?<=['"])[a-z\d-]+(?=['"])/g));

const glyphs = Object.fromEntries(
  [...styles.matchAll(/\.mdi-([a-z\d-]+)::before \{\s+content: "\\(\w+)"/g)]
    .map(([, name = '', code = '']) => [name, parseInt(code, 16)] as const)
    .filter(([name]) => quoted.has(name)),
);

const font = await subsetFont(wholeFont, String.fromCodePoint(...Object.values(glyphs)));
writeFileSync(projectPath('mobile/assets/icons.ttf'), font);
writeFileSync(projectPath('mobile/assets/icon-glyphs.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
console.log(`${Object.keys(glyphs).length} icons in ${Math.round(font.length / 1000)} kB`);
