import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';
import { Button } from '@/components/Button';
import { Direction } from '@/components/Direction';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useFormat } from '@/lib/i18n/format';
import { isolated } from '@/lib/i18n/language';
import type { Link } from '../services/links';
import { RevokeButton } from './RevokeButton';

export function InviteCard({ link }: { link: Link }) {
  const { t } = useTranslation('parents');
  const format = useFormat();
  const code = link.code ?? '';
  const characters = [...code];

  async function copy() {
    if (await setStringAsync(code).catch(() => false)) showToast(t('invite.copied'));
    else showToast(t('invite.copyFailed'), 'alert-circle-outline');
  }

  function share() {
    const date = format.weekdayAndDate(link.expiresAt);
    const message = t('invite.message', { name: isolated(link.studentName), code, date });
    Share.share({ message }).catch(() => showToast(t('invite.shareFailed'), 'alert-circle-outline'));
  }

  return (
    <View testID="invite" className="gap-3 rounded-card bg-tint p-4 pt-2">
      <View className="-mb-1 -me-2 flex-row items-center justify-between">
        <Text variant="label" color="slate">
          {t('invite.code')}
        </Text>
        <RevokeButton link={link} />
      </View>
      <Direction direction="ltr">
        <View
          accessible
          role="img"
          aria-label={characters.join(' ')}
          testID="invite-code"
          className="flex-row justify-center gap-1.5"
        >
          {characters.map((character, place) => (
            <View key={place} className="h-16 max-w-16 flex-1 justify-center rounded-inner bg-white">
              <Text variant="hero" medium color="brand" align="center">
                {character}
              </Text>
            </View>
          ))}
        </View>
      </Direction>
      <Text variant="small" color="slate" align="center">
        {t('invite.validUntil', { time: format.dayAndTime(link.expiresAt) })}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          tone="white"
          icon="copy-outline"
          label={t('invite.copy')}
          onPress={copy}
          className="grow"
        />
        <Button
          compact
          icon="share-social-outline"
          label={t('invite.share')}
          onPress={share}
          className="grow"
        />
      </View>
    </View>
  );
}
