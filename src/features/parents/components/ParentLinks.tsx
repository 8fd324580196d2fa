import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useImperativeHandle, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useLocalQuery } from '@/lib/localData';
import { useSync } from '@/sync/SyncProvider';
import { inviteFailureMessage } from '../services/failureMessages';
import { listLinks } from '../services/links';
import { InviteCard } from './InviteCard';
import { LinkRow } from './LinkRow';

export interface ParentLinksHandle {
  invite(): void;
}

export function ParentLinks({ studentId, ref }: { studentId: string; ref?: Ref<ParentLinksHandle> }) {
  const { t } = useTranslation('parents');
  const { createInvite } = useSync();
  const client = useQueryClient();
  // Read afresh on each visit: a code expires without any row changing.
  const query = useLocalQuery(['parentLinks', studentId], (db) => listLinks(db, studentId), { gcTime: 0 });
  const mutationKey = ['invite', studentId];
  const {
    mutate,
    data: outcome,
    isPending,
  } = useMutation({ mutationKey, mutationFn: () => createInvite(studentId) });

  function invite() {
    if (!client.isMutating({ mutationKey })) mutate();
  }
  useImperativeHandle(ref, () => ({ invite }));

  return (
    <Section title={t('title')}>
      <Loaded query={query}>
        {(links) =>
          links.length === 0 ? (
            <Text color="muted">{t('none')}</Text>
          ) : (
            links.map((link) =>
              link.isOpenInvite ? (
                <InviteCard key={link.id} link={link} />
              ) : (
                <LinkRow key={link.id} link={link} />
              ),
            )
          )
        }
      </Loaded>
      {outcome?.ok === false && <Notice text={t(inviteFailureMessage(outcome))} />}
      <Button
        tone="brand"
        icon="person-add-outline"
        label={t('invite.action')}
        loading={isPending}
        onPress={invite}
      />
    </Section>
  );
}
