import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { useDeleteAndLeave } from '@/features/sessions/hooks/useDeleteAndLeave';
import { isolated } from '@/lib/i18n/language';
import { useLocalQuery } from '@/lib/localData';
import type { ScreenProps } from '@/lib/routes';
import { useSettings } from '@/lib/settings';
import { deleteStudent } from '@/sync/writes';
import { StudentDetail } from '../components/StudentDetail';
import { readStudent } from '../services/student';

export function StudentDetailScreen({ route }: ScreenProps<'StudentDetail'>) {
  const { studentId } = route.params;
  const { t } = useTranslation('students');
  const reader = useSettings(({ account }) => account?.role ?? 'parent');
  const query = useLocalQuery(['studentDetail', studentId], (db) => readStudent(db, studentId));
  const removal = useDeleteAndLeave((store) => deleteStudent(store, studentId), t('remove.done'));
  const student = query.data;

  if (!student || removal.isDone) {
    return (
      <Screen scroll={false} header={<TopBar title={t('student')} />}>
        <Loaded query={query}>
          {() =>
            !removal.isDone && (
              <EmptyState
                icon="person-remove-outline"
                tone="neutral"
                title={t('gone.title')}
                hint={t(`gone.${reader}`)}
              />
            )
          }
        </Loaded>
      </Screen>
    );
  }

  const question = {
    title: t('remove.title', { name: isolated(student.name) }),
    hint: t('remove.hint'),
    action: t('remove.action'),
  };
  return (
    <StudentDetail
      key={studentId}
      student={student}
      reader={reader}

      onDelete={() => removal.ask(question)}
    />
  );
}
