export const notifications = {
  en: {
    title: 'Notifications',
    purpose: {
      parent: 'When a new evaluation arrives',
      teacher: 'When a parent comments while Midad is open',
    },
    notAllowed: 'This phone does not allow Midad’s notifications. Unread badges still show in the app.',
    unsupported: 'Notifications come only in the phone app. Unread badges still show here.',
    allow: 'Allow notifications',
    openSettings: 'Open phone settings',
    channel: 'Evaluations and comments',
    evaluation: {
      memorization: 'New memorization evaluation: {{name}}',
      review: 'New review evaluation: {{name}}',
    },
    comment: 'New comment about {{name}}',
    unreached: {
      title: 'This session is not on your phone yet',
      hint: 'Connect to the internet, and it will open here.',
    },
    gone: {
      title: 'This session is no longer available',
      hint: 'It was deleted, or the child is no longer linked to this account.',
    },
  },
  ar: {
    title: 'الإشعارات',
    purpose: {
      parent: 'عند وصول تقييم جديد',
      teacher: 'عندما يعلّق وليّ أمر والتطبيق مفتوح',
    },
    notAllowed: 'لم يُسمح بإشعارات مِداد على هذا الهاتف. تبقى علامة الجديد ظاهرة داخل التطبيق.',
    unsupported: 'تصل الإشعارات في تطبيق الهاتف فقط. تبقى علامة الجديد ظاهرة هنا.',
    allow: 'السماح بالإشعارات',
    openSettings: 'فتح إعدادات الهاتف',
    channel: 'التقييمات والتعليقات',
    evaluation: {
      memorization: 'تقييم حفظ جديد: {{name}}',
      review: 'تقييم مراجعة جديد: {{name}}',
    },
    comment: 'تعليق جديد بشأن {{name}}',
    unreached: {
      title: 'لم يصل هذا التسميع إلى هاتفك بعد',
      hint: 'اتصل بالإنترنت وسيظهر هنا.',
    },
    gone: {
      title: 'لم يعد هذا التسميع متاحًا',
      hint: 'حُذف، أو لم يعد الطالب مرتبطًا بهذا الحساب.',
    },
  },
} as const;
