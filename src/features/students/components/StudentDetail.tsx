import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { useUnsavedGuard } from '@/components/useUnsavedGuard';
import type { Role } from '@/domain/kinds';
import { SurahPickerSheet } from '@/features/assessment/components/SurahPickerSheet';
import { OfflineBanner } from '@/features/connection/components/OfflineBanner';
import { SyncState } from '@/features/connection/components/SyncState';
import { ParentLinks, type ParentLinksHandle } from '@/features/parents/components/ParentLinks';
import { Progress } from '@/features/progress/components/Progress';
import { TabBar } from '@/features/sessions/components/TabBar';
import { useFormat } from '@/lib/i18n/format';
import { useProfileForm } from '../hooks/useProfileForm';
import type { StudentRecord } from '../services/student';
import { History } from './History';
import { ProfileFacts } from './ProfileFacts';
import { ProfileForm } from './ProfileForm';
import { ScrollingTab } from './ScrollingTab';
import { StudentMenu } from './StudentMenu';

const TABS = ['history', 'progress', 'profile'] as const;

interface Props {
  student: StudentRecord;
  reader: Role;
  onDelete: () => void;
}

export function StudentDetail({ student, reader, onDelete }: Props) {
  const { t } = useTranslation('students');
  const format = useFormat();
  const navigation = useNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('history');
  const [sheet, setSheet] = useState<'menu' | 'surah' | null>(null);
  const closeSheet = () => setSheet(null);
  const isTeacher = reader === 'teacher';

  // The form lives here, so that what is typed outlasts a look at another tab.
  const form = useProfileForm(student);
  useUnsavedGuard(form.hasChanges);

  const parentLinks = useRef<ParentLinksHandle>(null);
  // Each ask opens the Profile tab afresh at its top, where the code then appears.
  const [invitesAsked, setInvitesAsked] = useState(0);
  useEffect(() => {
    if (invitesAsked > 0) parentLinks.current?.invite();
  }, [invitesAsked]);
  function invite() {
    setTab('profile');
    setInvitesAsked(invitesAsked + 1);
  }

  const actions =
    tab === 'profile' && form.hasChanges ? (
      <>
        <Button label={t('discard')} tone="neutral" onPress={form.discard} />
        <Button label={t('save')} onPress={form.save} className="flex-1" />
      </>
    ) : (
      <Button
        label={t('newAssessment')}
        onPress={() => navigation.navigate('SessionSetup', { studentId: student.id })}
        className="flex-1"
      />
    );

  const sheets = {
    menu: (
      <StudentMenu
        name={student.name}
        onInvite={invite}
        onEdit={() => setTab('profile')}
        onDelete={onDelete}
        onClose={closeSheet}
      />
    ),
    surah: (
      <SurahPickerSheet
        selected={form.position.typed.surah}
        onPick={(surah) => form.position.change({ surah })}
        onClose={closeSheet}
      />
    ),
  };

  return (
    <Screen
      testID="student-detail"
      scroll={false}
      header={
        <>
          <OfflineBanner />
          <TopBar
            title={student.name}
            subtitle={format.place(student.position)}
            trailing={
              isTeacher && (
                <IconButton icon="ellipsis-horizontal" label={t('more')} onPress={() => setSheet('menu')} />
              )
            }
          />
        </>
      }
      footer={isTeacher && actions}
      overlay={sheet && sheets[sheet]}
    >
      <TabBar
        label={t('tabs.label')}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {student.failure && (
        <View className="px-gutter pt-2">
          <SyncState recordId={student.id} state={student.state} failure={student.failure} />
        </View>
      )}
      {tab === 'history' && <History student={student} reader={reader} onInvite={invite} />}
      {tab === 'progress' && (
        <ScrollingTab>
          <Progress studentId={student.id} />
        </ScrollingTab>
      )}
      {tab === 'profile' && (
        <ScrollingTab key={invitesAsked}>
          {isTeacher ? (
            <>
              <ParentLinks ref={parentLinks} studentId={student.id} />
              <ProfileForm form={form} onChooseSurah={() => setSheet('surah')} />
              <Button icon="trash-outline" tone="danger" label={t('remove.action')} onPress={onDelete} />
            </>
          ) : (
            <ProfileFacts student={student} />
          )}
        </ScrollingTab>
      )}
    </Screen>
  );
}
