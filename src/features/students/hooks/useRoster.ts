import { useLocalQuery } from '@/lib/localData';
import { listRoster } from '../services/roster';

export const useRoster = () => useLocalQuery(['roster'], listRoster);
