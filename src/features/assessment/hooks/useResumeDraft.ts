import { useNavigation } from '@react-navigation/native';
import { useLocalStore } from '@/lib/localData';
import { readDraft } from '../services/drafts';
import { resumeAssessment } from '../store/assessment';

/** Opens a student's draft. One that cannot be opened leads to Setup, which says why. */
export function useResumeDraft() {
  const navigation = useNavigation();
  const store = useLocalStore();
  return async (studentId: string | undefined) => {
    const draft = await store.read((db) => readDraft(db, studentId)).catch(() => null);
    if (!draft || draft === 'unreadable') return navigation.navigate('SessionSetup', { studentId });
    resumeAssessment(draft);
    navigation.navigate('Assessment', { studentId });
  };
}
