export const sessions = {
  en: {
    title: 'Session',
    tabs: { label: 'Session details', summary: 'Summary', mushaf: 'Mushaf', comments: 'Comments' },
    ayahCount: 'Ayahs',
    feedback: {
      title: 'Teacher’s feedback',
      edit: 'Edit feedback',
      add: 'Add feedback',
    },
    marks: {
      none: 'Recited without a mistake',
      previous: 'Previous mistake',
      next: 'Next mistake',
      place: '{{number}} of {{total}} · {{position}}',
    },
    note: 'Session note',
    remove: {
      action: 'Delete session',
      title: 'Delete this session?',
      hint: 'Its marks, feedback and comments go too, for parents as well.',
      positionGoesBack: 'The position goes back to {{position}}.',
      done: 'Session deleted',
    },
  },
  ar: {
    title: 'التسميع',
    tabs: { label: 'تفاصيل التسميع', summary: 'الملخّص', mushaf: 'المصحف', comments: 'التعليقات' },
    ayahCount: 'الآيات',
    feedback: {
      title: 'ملاحظات المعلّم',
      edit: 'تعديل الملاحظات',
      add: 'إضافة ملاحظات لوليّ الأمر',
    },
    marks: {
      none: 'تسميع بلا أخطاء',
      previous: 'الخطأ السابق',
      next: 'الخطأ التالي',
      place: 'الخطأ {{number}} من {{total}} · {{position}}',
    },
    note: 'ملاحظة التسميع',
    remove: {
      action: 'حذف التسميع',
      title: 'هل تحذف هذا التسميع؟',
      hint: 'تُحذف معه الأخطاء والملاحظات والتعليقات، ويختفي عند أولياء الأمور أيضًا.',
      positionGoesBack: 'يعود موضع الحفظ إلى {{position}}.',
      done: 'حُذف التسميع',
    },
  },
} as const;
