export interface AyahRef {
  surah: number;
  ayah: number;
}

export interface WordRef extends AyahRef {
  /** Counts from 0 within the ayah. */
  wordIndex: number;
}

/** Both ends are included. */
export interface AyahRange {
  start: AyahRef;
  end: AyahRef;
}

/** The rules that the mushaf colours. */
export type TajweedColour = 'madd' | 'idgham' | 'ghunna' | 'ikhfa';

export type TajweedRule = TajweedColour | 'qalqala';

/** UTF-16 offsets into the word, end exclusive. */
export interface TajweedSpan {
  start: number;
  end: number;
  rule: TajweedRule;
}

export interface QuranWord extends WordRef {
  text: string;
  tajweedSpans: TajweedSpan[];
}

export interface Surah {
  number: number;
  nameAr: string;
  nameEn: string;
  ayahCount: number;
}
