// Cuts the icon font and its list of names down to the icons that the app's source names. Metro ships these in place
// of the whole set, and `npm run check` holds the source to them, so a name that is not written out in full fails there.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const APP = new URL('../apps/mobile/', import.meta.url);
const SOURCE = new URL('src/', APP);
const OUTPUT = new URL('generated/', APP);
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const require = createRequire(APP);
const allGlyphs = require(`${ICON_SET}/glyphmaps/MaterialCommunityIcons.json`);
const wholeFont = readFileSync(require.resolve(`${ICON_SET}/Fonts/MaterialCommunityIcons.ttf`));

// Any quoted word counts. One that only happens to be an icon's name costs about a hundred bytes.
const quotedWords = new Set(
  readdirSync(SOURCE, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(new URL(file, SOURCE), 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []),
);
const glyphs = Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => quotedWords.has(name)));
const font = await subsetFont(wholeFont, String.fromCodePoint(...Object.values(glyphs)));

mkdirSync(OUTPUT, { recursive: true });
writeFileSync(new URL('MaterialCommunityIcons.json', OUTPUT), JSON.stringify(glyphs));
writeFileSync(new URL('MaterialCommunityIcons.ttf', OUTPUT), font);
