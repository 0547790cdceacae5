export const AUTHORITIES = ['FAA', 'EASA', 'TC', 'CASA', 'CAANZ'] as const;

export type Authority = (typeof AUTHORITIES)[number];

export const AUTHORITY_NAMES: Record<Authority, string> = {
  FAA: 'FAA',
  EASA: 'EASA',
  TC: 'Transport Canada',
  CASA: 'CASA',
  CAANZ: 'CAA NZ',
};
