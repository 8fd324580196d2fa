import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { createServer } from './createServer';

const url = process.env.EXPO_PUBLIC_SUPABASE_URL?.trim();
const key = process.env.EXPO_PUBLIC_SUPABASE_KEY?.trim();

/** Null when the build has no server settings. */
export const server = url && key ? createServer({ url, key, storage: AsyncStorage, fetch }) : null;

if (server) {
  void server.setAutoRefresh(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => void server.setAutoRefresh(state === 'active'));
}
