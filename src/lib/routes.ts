import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SessionType } from '@/domain/kinds';
import type { AyahRange } from '@/quran/types';

/** The assessment's three routes have no student when it is a trial. */
export type Routes = {
  Welcome: undefined;
  SignIn: undefined;
  Home: undefined;
  AddStudent: undefined;
  LinkChild: undefined;
  StudentDetail: { studentId: string };
  SessionSetup: { studentId?: string; type?: SessionType; range?: AyahRange };
  Assessment: { studentId?: string };
  Result: { studentId?: string };
  SessionDetail: { sessionId: string };
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
