import axios, { type AxiosAdapter } from 'axios';

const EXAMPLE_SITE_ORIGIN =
  /^https?:\/\/([a-z0-9.-]+\.example)(?:\/|(?=[?#]|$))/i;

/** Maps a `.example` address to the copy of that site which fake Google hosts. */
export const resolveSiteUrl = (url: string, fakeGoogleUrl: string): string =>
  url.replace(EXAMPLE_SITE_ORIGIN, `${fakeGoogleUrl}/sites/$1/`);

/** Sends requests for `.example` hosts to fake Google, and all others unchanged. */
export const createUnsubscribeAdapter =
  (
    fakeGoogleUrl: string,
    sendRequest: AxiosAdapter = axios.getAdapter(axios.defaults.adapter),
  ): AxiosAdapter =>
  config =>
    sendRequest({
      ...config,
      url: resolveSiteUrl(config.url ?? '', fakeGoogleUrl),
    });
