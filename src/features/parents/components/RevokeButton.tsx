import { useTranslation } from 'react-i18next';
import { ask } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { useLocalWrite } from '@/components/useLocalWrite';
import { isolated, leftToRight } from '@/lib/i18n/language';
import { revokeLink } from '@/sync/writes';
import type { Link } from '../services/links';

export function RevokeButton({ link }: { link: Link }) {
  const { t } = useTranslation('parents');
  const revoke = useLocalWrite(revokeLink);
  const kind = link.parentId ? 'revokeParent' : 'revokeCode';
  const icon = link.parentId ? 'person-remove-outline' : 'trash-outline';
  const words = {
    name: isolated(link.parentName ?? t('role.parent')),
    student: isolated(link.studentName),
    code: leftToRight(link.code ?? ''),
  };

  async function askToRevoke() {
    const answer = await ask({
      icon,
      tone: 'danger',
      title: t(`${kind}.title`, words),
      hint: t(`${kind}.hint`, words),
      choices: [{ value: 'revoke', label: t(`${kind}.action`), tone: 'alert' }],
    });
    if (answer) revoke.mutate(link.id);
  }

  return <IconButton icon={icon} label={t(`${kind}.label`, words)} testID="revoke" onPress={askToRevoke} />;
}
