/** Validates the EXPO_PUBLIC_API_URL setting. Requests carry taxpayer numbers, so release builds require HTTPS. */
export function parseApiUrl(value: string | undefined, { allowsHttp }: { allowsHttp: boolean }): string {
  const schemes = allowsHttp ? ['https://', 'http://'] : ['https://'];
  if (!value || !schemes.some((scheme) => value.startsWith(scheme))) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with ${schemes.join(' or ')}, got "${value ?? ''}"`);
  }
  return value;
}
