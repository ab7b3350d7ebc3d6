/** A phone cannot guess the address, so `npm run phone` and device builds set it. */
export const SERVER_URL: string = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(/\/+$/, '');
