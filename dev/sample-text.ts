import type { Language } from '@/domain/kinds';

// Every family name says that the child is a sample.
const en = {
  teacherName: 'Sample Teacher',
  parentName: 'Sample Parent',
  givenNames:
    'Ahmad Fatima Yusuf Maryam Abdurrahman Aisha Omar Khadija Ibrahim Zaynab Muadh Sumayya Bilal Asma Hamza Ruqayya Anas Hafsa Idris Safiyya Musab Amina Yahya Sara Salman'.split(
      ' ',
    ),
  familyNames: ['Sample', 'Example', 'Demo'],
  halaqas: ['Morning halaqa', 'Afternoon halaqa', 'Beginners'],
  studentNotes: ['Learns best by listening first.', 'Comes late on Thursdays.', 'Ready for longer passages.'],
  markNotes: {
    forgetting: ['Needed a prompt', 'Skipped to the next ayah'],
    wrong_word: ['Confused with a similar ayah', 'Changed the last vowel'],
    tajweed: ['Give each letter its due', 'Read too quickly here'],
    hesitation: ['Paused, then recovered', 'Repeated the word before'],
  },
  praise: [
    'A confident recitation. Keep up the daily review.',
    'Well done. Repeat the marked words three times tonight.',
    'Clear progress in tajweed this week.',
  ],
  advice: [
    'This passage needs more practice. We will hear it again tomorrow.',
    'Please listen to the passage together at home, then repeat it ayah by ayah.',
  ],
  sessionNotes: [
    'Seemed tired today.',
    'Recited without being asked twice.',
    'Heard at the end of the lesson.',
  ],
  threads: [
    ['Thank you. Which words should we practise most?', 'Start with the marked ones, five minutes a day.'],
    ['We reviewed it together last night.', 'It shows. May Allah reward you.'],
  ],
};

const ar: SampleText = {
  teacherName: 'المعلّم التجريبي',
  parentName: 'وليّ الأمر التجريبي',
  givenNames:
    'أحمد،فاطمة،يوسف،مريم،عبد الرحمن،عائشة،عمر،خديجة،إبراهيم،زينب،معاذ،سمية،بلال،أسماء،حمزة،رقية،أنس،حفصة،إدريس،صفية،مصعب،آمنة،يحيى،سارة،سلمان'.split(
      '،',
    ),
  familyNames: ['التجريبي', 'النموذجي', 'الافتراضي'],
  halaqas: ['حلقة الصباح', 'حلقة العصر', 'حلقة المبتدئين'],
  studentNotes: ['الحفظ أسهل بعد الاستماع.', 'الحضور متأخر يوم الخميس.', 'يمكن زيادة مقدار الحفظ.'],
  markNotes: {
    forgetting: ['احتاج إلى تلقين', 'انتقال إلى الآية التالية'],
    wrong_word: ['التباس بآية متشابهة', 'خطأ في حركة آخر الكلمة'],
    tajweed: ['مراعاة مخارج الحروف', 'سرعة في القراءة'],
    hesitation: ['توقف ثم استدراك', 'إعادة الكلمة السابقة'],
  },
  praise: [
    'تلاوة متقنة، بارك الله فيكم. واصلوا المراجعة اليومية.',
    'أداء طيب. يُرجى تكرار الكلمات المحددة ثلاث مرات الليلة.',
    'تحسّن واضح في أحكام التجويد هذا الأسبوع.',
  ],
  advice: [
    'المقطع يحتاج إلى مزيد من التكرار، ونعيد تسميعه غدًا إن شاء الله.',
    'يُرجى الاستماع إلى المقطع في البيت ثم تكراره آيةً آية.',
  ],
  sessionNotes: ['ظهر بعض التعب اليوم.', 'مبادرة طيبة إلى التسميع.', 'كان التسميع في آخر الحلقة.'],
  threads: [
    ['جزاكم الله خيرًا. ما الكلمات التي نركّز عليها؟', 'ابدؤوا بالكلمات المحددة، خمس دقائق كل يوم.'],
    ['راجعنا المقطع معًا البارحة.', 'أثر ذلك واضح، بارك الله فيكم.'],
  ],
};

export type SampleText = typeof en;

export const SAMPLE_TEXT: Record<Language, SampleText> = { ar, en };

/** A different name for every index. */
export function sampleName({ givenNames, familyNames }: SampleText, index: number): string {
  const name = `${givenNames[index % givenNames.length]} ${familyNames[index % familyNames.length]}`;
  const round = Math.floor(index / (givenNames.length * familyNames.length));
  return round === 0 ? name : `${name} ${round + 1}`;
}
