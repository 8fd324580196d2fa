import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { leftToRight } from '@/lib/i18n/language';
import { changeSettings, useSettings } from '@/lib/settings';
import { fetchProfile } from '@/sync/account';
import { useServerStep } from '../hooks/useServerStep';
import { enterAccount } from '../services/deviceAccount';
import { requiredServer } from '../services/requiredServer';
import { RoleStep } from './RoleStep';
import { SignInStep } from './SignInStep';

/** After the code: opens the account, or asks a newcomer for a role and a name. A retry needs no new code. */
export function ProfileStep({ accountId, email }: { accountId: string; email: string }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const isAlreadyOpen = useSettings(({ account }) => account?.id === accountId);
  const [isNewcomer, setNewcomer] = useState(false);

  const opening = useServerStep(async (_: void, store) => {
    const outcome = await fetchProfile(requiredServer(), accountId);
    if (!outcome.ok) return outcome;
    if (outcome.data) await enterAccount(store, outcome.data, email);
    else setNewcomer(true);
    if (isAlreadyOpen && navigation.isFocused()) navigation.goBack();
    return outcome;
  });
  const open = useEffectEvent(opening.run);
  useEffect(() => open(), []);

  const leaving = useServerStep(async () => {
    await requiredServer().signOut();
    changeSettings({ signingIn: null });
    return { ok: true, data: null };
  });
  const changeEmail = (
    <Button
      compact
      plain
      tone="brand"
      label={t('changeEmail')}
      loading={leaving.isPending}
      onPress={leaving.run}
    />
  );

  if (isNewcomer) {
    return (
      <RoleStep accountId={accountId} email={email}>
        {changeEmail}
      </RoleStep>
    );
  }
  return (
    <SignInStep
      title={t('opening')}
      hint={leftToRight(email)}
      failure={opening.failure}
      action={{ label: t('continue'), loading: opening.isPending, onPress: opening.run }}
    >
      {!opening.isPending && changeEmail}
    </SignInStep>
  );
}
