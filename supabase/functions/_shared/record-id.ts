import { string } from 'yup';

// Postgres takes a UUID of any version, and yup's uuid() does not.
export const recordId = string().matches(
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i,
  '${path} must be a UUID',
);
