import { useState } from 'react';
import { changeSettings, useSettings } from '@/lib/settings';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { ProfileStep } from '../components/ProfileStep';
import type { SentCode } from '../services/emailCode';

export function SignInScreen() {
  const signingIn = useSettings((settings) => settings.signingIn);
  const [unused, setUnused] = useState<SentCode | null>(null);

  function changeEmail() {
    setUnused(signingIn);
    changeSettings({ signingIn: null });
  }

  if (!signingIn) return <EmailStep unused={unused} />;
  if (!signingIn.verifiedId) return <CodeStep sent={signingIn} onChangeEmail={changeEmail} />;
  return <ProfileStep accountId={signingIn.verifiedId} email={signingIn.email} />;
}
