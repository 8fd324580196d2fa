import { SURAHS } from '@/quran/surahs';
import { searchSurahs } from './surahSearch';

const SPELLINGS = {
  1: ['fatiha', 'Al Faatihah', 'el fateha', 'suratul fatiha', 'الفاتحه', 'فاتحة'],
  2: ['baqara', 'bakara', ' BAQARAH ', '2', '٢', '۲', '002', 'surah 2', 'البقره', 'سورة البَقَرَة'],
  3: ['al imran', 'aal-e-imran', 'ali imran', 'ال عمران', 'عمران'],
  4: ['nisa', 'al-nisaa', 'النسا'],
  9: ['tawba', 'taubah', 'براءة'],
  12: ['yousef', 'yusuf'],
  18: ['kahf', 'كهف'],
  20: ['taha', 'ta ha', 'sura taha', 'طه'],
  23: ['muminoon', 'المومنون'],
  24: ['noor', 'al-nour'],
  36: ['yaseen', 'yasin', 'ya sin', 'يس', 'ياسين'],
  38: ['sad', 'ص'],
  50: ['qaf', 'ق'],
  51: ['zariyat', 'dhariyat'],
  55: ['rahman', 'rehman', 'ar-rahmaan', 'الرحمان'],
  56: ['waqia', 'waqiah'],
  67: ['mulk', 'تبارك'],
  74: ['muddassir', 'mudathir'],
  78: ['naba', 'amma', 'عم', 'النبا'],
  87: ['ala', "al-a'la", 'الاعلي'],
  92: ['layl', 'الليل'],
  93: ['duha', 'doha', 'الضحي'],
  96: ['alaq', 'علق'],
  108: ['kawthar', 'kausar'],
  112: ['ikhlas', 'ekhlaas', 'الاخلاص'],
  114: ['nas', 'an-naas', '١١٤'],
};

const best = (typed) => searchSurahs(typed)[0]?.number;

test('a surah comes first however its name or number is typed', () => {
  const missed = Object.entries(SPELLINGS).flatMap(([number, spellings]) =>
    spellings.filter((typed) => best(typed) !== Number(number)).map((typed) => `${typed} → ${best(typed)}`),
  );
  expect(missed).toEqual([]);
});

test.each(['nameAr', 'nameEn', 'number'])('every surah comes first for its own %s', (name) => {
  expect(SURAHS.filter((surah) => best(String(surah[name])) !== surah.number)).toEqual([]);
});

test('no search lists them all, and nonsense lists none', () => {
  for (const typed of ['', '  ', 'سورة']) expect(searchSurahs(typed)).toHaveLength(114);
  for (const typed of ['115', '0', 'xxxx', '%', '(.*', '🌙']) expect(searchSurahs(typed)).toEqual([]);
});
