import axios, { type AxiosInstance } from 'axios';

import { parseApiUrl } from '../src/config/environment';

import { API_URL_KEY } from './storageKeys';

export function getPreviewApiUrl(): string {
  return parseApiUrl(localStorage.getItem(API_URL_KEY) ?? process.env.EXPO_PUBLIC_API_URL, false);
}

/** An HTTP client for the routes that only the development server has. */
export function createDevApi(): AxiosInstance {
  return axios.create({ baseURL: `${getPreviewApiUrl()}/dev` });
}
