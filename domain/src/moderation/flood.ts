/** How many of each an account may send in one hour by the clock. */
export const HOURLY_LIMITS = {
  topics: 30,
  replies: 300,
  questions: 30,
  followUps: 200,
  listings: 60,
  messages: 600,
  reports: 60,
} as const;

export type FloodKind = keyof typeof HOURLY_LIMITS;
