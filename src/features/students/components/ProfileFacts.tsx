import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import type { StudentRecord } from '../services/student';

/** The profile as a parent reads it. What the teacher left empty is left out. */
export function ProfileFacts({ student }: { student: StudentRecord }) {
  const { t } = useTranslation('students');
  const format = useFormat();
  const { position } = student;
  const facts = [
    ['name', 'person-outline', student.name],
    ['position', 'bookmark-outline', format.place(position)],
    ['teacher', 'school-outline', student.teacherName],
    ['halaqa', 'people-outline', student.halaqa],
    ['birthYear', 'calendar-outline', student.birthYear],
    ['teacherNotes', 'document-text-outline', student.notes],
  ] as const;
  return (
    <Card className="gap-5">
      {facts.map(
        ([name, icon, value]) =>
          value !== null && (
            <View key={name} accessible className="flex-row gap-3">
              <IconDisc name={icon} />
              <View className="flex-1">
                <Text variant="small" color="muted">
                  {t(`profile.${name}`)}
                </Text>
                <Text>{value}</Text>
              </View>
            </View>
          ),
      )}
    </Card>
  );
}
