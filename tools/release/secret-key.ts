/** Supabase's secret keys have two forms: a prefixed string, and the older token of the service role. */
export function holdsSecretKey(text: string): boolean {
  const tokenClaims = Array.from(text.matchAll(/\.(eyJ[\w-]+)\./g), ([, claims = '']) =>
    Buffer.from(claims, 'base64url'),
  );
  return /sb_secret_[\w-]{8}/.test(text) || tokenClaims.some((claims) => claims.includes('service_role'));
}
