import { COLOUR_CODES, RULE_CODES, type ShapesFile, type WordsFile } from '@/quran/format';
import type { TajweedSpan } from '@/quran/types';
import { colourGlyphs } from './colour';
import { readEdition, THUMN_SIGN, type Edition } from './edition';
import { buildIndexFile } from './index-file';
import { Catalogue, packColumn, packLists, startsOf } from './pack';
import { createShaper, type Shaper } from './shaper';
import { tajweedOfAyah } from './tajweed';

interface Form {
  text: string;
  spans: TajweedSpan[];
}

const formsOfAyah = (words: string[]): Form[] =>
  tajweedOfAyah(words).map((spans, index) => ({ text: words[index]!, spans }));

function buildWordsFile({ ayahs }: Edition, forms: Catalogue<Form>): WordsFile {
  const formOfWord = ayahs.flatMap(({ words }) => formsOfAyah(words).map(forms.idOf));
  const alphabet = [...new Set(forms.entries.map(({ text }) => text).join(''))].join('');
  const spans = new Catalogue<TajweedSpan>();
  const spansOfForm = forms.entries.map((form) => form.spans.map(spans.idOf));
  return {
    formOfWord: packColumn(formOfWord),
    alphabet,
    textOfForm: packLists(
      forms.entries.map(({ text }) => Array.from(text, (char) => alphabet.indexOf(char))),
    ),
    spansOfForm: packLists(spansOfForm),
    spans: {
      start: spans.column(({ start }) => start),
      end: spans.column(({ end }) => end),
      rule: spans.column(({ rule }) => RULE_CODES.indexOf(rule)),
    },
  };
}

/** What the mushaf prints besides the words. These forms are numbered after the words' own. */
function addOrnaments({ ayahs, surahs, basmala }: Edition, forms: Catalogue<Form>) {
  const plain = (text: string) => forms.idOf({ text, spans: [] });
  const firstWords = startsOf(ayahs.map(({ words }) => words));
  return {
    thumnSign: plain(THUMN_SIGN),
    wordsAfterThumnSign: packColumn(
      ayahs.flatMap(({ thumnSignAt }, index) =>
        thumnSignAt === null ? [] : firstWords[index]! + thumnSignAt,
      ),
    ),
    basmala: formsOfAyah(basmala).map(forms.idOf),
    ayahNumbers: packColumn([...new Set(ayahs.map(({ numberSign }) => numberSign))].map(plain)),
    surahHeadings: packColumn(surahs.map(({ heading }) => plain(heading))),
  };
}

function buildShapesFile(edition: Edition, forms: Catalogue<Form>, shaper: Shaper): ShapesFile {
  const ornaments = addOrnaments(edition, forms);
  const glyphs = new Catalogue<Record<keyof ShapesFile['glyphs'], number>>();
  const shapes = forms.entries.map(({ text, spans }) => {
    const shaped = shaper.shape(text);
    const glyphIds = colourGlyphs(text, spans, shaped.glyphs).map(({ id, advance, dx, dy, colour }) =>
      glyphs.idOf({ id, advance, dx, dy, colour: COLOUR_CODES.indexOf(colour) }),
    );
    return { ...shaped.box, glyphIds };
  });
  const boxColumn = (key: keyof ShapesFile['boxes']) => packColumn(shapes.map((shape) => shape[key]));
  const glyphColumn = (key: keyof ShapesFile['glyphs']) => glyphs.column((glyph) => glyph[key]);

  return {
    ...ornaments,
    metrics: {
      unitsPerEm: shaper.unitsPerEm,
      spaceAdvance: shaper.shape(' ').box.advance,
      inkTop: Math.min(...shapes.map(({ top }) => top)),
      inkBottom: Math.max(...shapes.map(({ bottom }) => bottom)),
    },
    boxes: {
      advance: boxColumn('advance'),
      left: boxColumn('left'),
      right: boxColumn('right'),
      top: boxColumn('top'),
      bottom: boxColumn('bottom'),
    },
    glyphsOfShape: packLists(shapes.map(({ glyphIds }) => glyphIds)),
    glyphs: {
      id: glyphColumn('id'),
      advance: glyphColumn('advance'),
      dx: glyphColumn('dx'),
      dy: glyphColumn('dy'),
      colour: glyphColumn('colour'),
    },
  };
}

export async function generate(text: Buffer, font: Buffer) {
  const edition = readEdition(text);
  const forms = new Catalogue<Form>();
  const words = buildWordsFile(edition, forms);
  const shapes = buildShapesFile(edition, forms, await createShaper(font));
  return { index: await buildIndexFile(edition), words, shapes };
}
