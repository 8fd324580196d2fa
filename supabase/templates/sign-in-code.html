<div style="max-width: 420px; margin: 0 auto; padding: 24px; font-family: sans-serif; text-align: center">
  <h2 lang="ar" dir="rtl" style="margin: 0">رمز الدخول إلى مِداد</h2>
  <p lang="en" dir="ltr" style="margin: 4px 0 0">Your Midad sign-in code</p>
  <p dir="ltr" style="margin: 24px 0; font-size: 34px; font-weight: bold; letter-spacing: 6px">
    {{ .Token }}
  </p>
  <p lang="ar" dir="rtl">اكتب هذا الرمز في التطبيق ولا تشاركه مع أحد. إن لم تطلبه فتجاهل هذه الرسالة.</p>
  <p lang="en" dir="ltr">
    Type this code in the app and share it with no one. If you did not ask for it, ignore this email.
  </p>
</div>
