import { DEFAULT_SERVER_URL } from './addresses';

export const SERVER_URL: string =
  process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_SERVER_URL;

export const API_URL = `${SERVER_URL}/api`;
