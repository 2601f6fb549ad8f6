import {refusalSchema, verdictSchema} from '@tapedrop/contract';
import axios, {AxiosError, type AxiosInstance, type AxiosResponse} from 'axios';
import type {Backend, ListenerBackend} from '../types/backend';
import {Failure, type FailureReason} from './Failure';

export const REQUEST_TIMEOUT_MS = 15_000;

function reasonFor({code, response}: AxiosError): FailureReason {
  if (!response) {
    return code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
  }
  // A body that is not ours comes from a proxy or a hotel's Wi-Fi, and signs nobody out.
  return refusalSchema.safeParse(response.data).data?.error ?? 'unavailable';
}

function connect(
  baseURL: string,
  token?: string,
  onUnauthorized?: () => void,
): AxiosInstance {
  const http = axios.create({
    baseURL,
    headers: {Authorization: token && `Bearer ${token}`},
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    transitional: {silentJSONParsing: false, clarifyTimeoutError: true},
  });
  http.interceptors.response.use(null, (error: AxiosError) => {
    const reason = reasonFor(error);
    if (reason === 'unauthorized') {
      onUnauthorized?.();
    }
    throw new Failure(reason);
  });
  return http;
}

const body = <T>(response: AxiosResponse<T>) => response.data;

// Edits leave the outbox on a verdict, so this is the one reply that is never taken on trust.
const verdict = (response: AxiosResponse) => verdictSchema.parse(response.data);

const callsOf = (http: AxiosInstance): ListenerBackend => ({
  getProfile: () => http.get('/me').then(body),
  changeProfile: change => http.put('/me', change).then(body),
  getConnections: () => http.get('/me/connections').then(body),
  signOut: () => http.post('/auth/sign-out').then(body),
  deleteAccount: () => http.delete('/me').then(body),

  getGenres: () => http.get('/genres').then(body),
  searchArtists: q => http.get('/artists/search', {params: {q}}).then(body),
  getAlbum: albumId => http.get(`/albums/${albumId}`).then(body),

  getDeck: () => http.get('/deck').then(body),
  sendSwipes: swipes => http.post('/deck/swipes', {swipes}).then(verdict),

  getShelf: () => http.get('/shelf').then(body),
  sendShelfEdits: edits => http.post('/shelf', {edits}).then(verdict),
  sendRemovals: edits => http.delete('/shelf', {data: {edits}}).then(verdict),

  getDrop: week => http.get('/drop', {params: {week}}).then(body),
  rebuildDrop: week => http.post('/drop/rebuild', {week}).then(body),
  markDropSeen: weekOf => http.post('/drop/seen', {weekOf}).then(body),
  getDropNotice: () => http.get('/drop/notice').then(body),
});

export function createBackendService(apiUrl: string): Backend {
  const guest = connect(apiUrl);
  return {
    requestCode: email => guest.post('/auth/code', {email}).then(body),
    verifyCode: (email, code) =>
      guest.post('/auth/verify', {email, code}).then(body),
    signedInWith: (token, onUnauthorized) =>
      callsOf(connect(apiUrl, token, onUnauthorized)),
  };
}
