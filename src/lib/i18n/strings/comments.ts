export const comments = {
  en: {
    empty: {
      title: 'No comments yet',
      parent: 'Ask the teacher a question, or say how practice went at home.',
      teacher: 'Linked parents can read what you write here, and reply.',
    },
    write: 'Write a comment',
    send: 'Send comment',
    new: 'New',
    unread_one: '{{count}} new',
    unread_other: '{{count}} new',
    manyUnread: '{{limit}} new',
    remove: {
      label: 'Delete comment',
      title: 'Delete this comment?',
      hint: 'It will be removed for everyone.',
    },
  },
  ar: {
    empty: {
      title: 'لا تعليقات بعد',
      parent: 'اسأل المعلّم، أو أخبره كيف سارت المراجعة في البيت.',
      teacher: 'ما تكتبه هنا يقرؤه أولياء الأمور المرتبطون ويردّون عليه.',
    },
    write: 'اكتب تعليقًا',
    send: 'إرسال التعليق',
    new: 'جديد',
    unread_zero: 'لا جديد',
    unread_one: '{{count}} جديد',
    unread_two: '{{count}} جديد',
    unread_few: '{{count}} جديد',
    unread_many: '{{count}} جديد',
    unread_other: '{{count}} جديد',
    manyUnread: '{{limit}} جديد',
    remove: {
      label: 'حذف التعليق',
      title: 'هل تحذف هذا التعليق؟',
      hint: 'سيُحذف عند الجميع.',
    },
  },
} as const;
