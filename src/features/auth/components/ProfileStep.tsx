import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeSettings, useSettings } from '@/lib/settings';
import { fetchProfile } from '@/sync/account';
import { useServerStep } from '../hooks/useServerStep';
import { enterAccount } from '../services/deviceAccount';
import { requiredServer } from '../services/requiredServer';
import { RoleStep } from './RoleStep';
import { SignInStep } from './SignInStep';
import { VerifiedEmail } from './VerifiedEmail';

/** After the code: opens the account, or asks a newcomer for a role and a name. A retry needs no new code. */
export function ProfileStep({ accountId, email }: { accountId: string; email: string }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const isAlreadyOpen = useSettings(({ account }) => account?.id === accountId);
  const [isNewcomer, setNewcomer] = useState(false);

  const opening = useServerStep(async (_: void, store) => {
    const outcome = await fetchProfile(requiredServer(), accountId);
    if (!outcome.ok) {
      if (outcome.reason === 'signed_out') changeSettings({ signingIn: null });
      return outcome;
    }
    if (outcome.data) await enterAccount(store, outcome.data, email);
    else setNewcomer(true);
    if (isAlreadyOpen && navigation.isFocused()) navigation.goBack();
    return outcome;
  });
  const open = useEffectEvent(opening.run);
  useEffect(() => open(), []);

  if (isNewcomer) return <RoleStep accountId={accountId} email={email} />;
  return (
    <SignInStep
      title={t('opening.title')}
      hint={t('opening.hint')}
      failure={opening.failure}
      action={{ label: t('continue'), loading: opening.isPending, onPress: opening.run }}
    >
      {!opening.isPending && <VerifiedEmail email={email} />}
    </SignInStep>
  );
}
