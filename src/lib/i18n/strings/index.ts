import { assessment } from './assessment';
import { auth } from './auth';
import { comments } from './comments';
import { common } from './common';
import { mushaf } from './mushaf';
import { notifications } from './notifications';
import { parents } from './parents';
import { progress } from './progress';
import { sessions } from './sessions';
import { settings } from './settings';
import { students } from './students';
import { sync } from './sync';

export const strings = {
  assessment,
  auth,
  comments,
  common,
  mushaf,
  notifications,
  parents,
  progress,
  sessions,
  settings,
  students,
  sync,
};
