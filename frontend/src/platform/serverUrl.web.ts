export const SERVER_URL: string = (process.env.EXPO_PUBLIC_API_URL ?? location.origin).replace(/\/+$/, '');
