import type { PushGateway } from './pushGateway';

/** A browser gets unread badges only. */
export const deviceGateway: PushGateway = {
  register: async () => null,
  unregister: async () => {},
  onOpen: () => () => {},
  onPush: () => () => {},
  permission: async () => 'unsupported',
  show: async () => {},
  tray: async () => [],
};
