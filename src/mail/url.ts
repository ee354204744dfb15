// React Native's URL class misreads hosts, so URLs are parsed here.

/** Browsers also end the authority at a backslash. */
const WEB_URL = /^(https?):\/\/([^/?#\\]*)(?:[/?#]|$)/i;

const HOST_AND_PORT =
  /^([\p{L}\p{M}\p{N}_.-]+|\[[0-9a-f:.]+\])(?::[0-9]{0,5})?$/u;

/** The last label of an IP address is a number in every notation. */
const TOP_LEVEL_DOMAIN = /^(?:[a-z]{2,}|xn--[a-z0-9-]+)$/;

const LOCAL_TOP_LEVEL_DOMAINS = new Set([
  'arpa',
  'corp',
  'home',
  'internal',
  'intranet',
  'lan',
  'local',
  'localdomain',
  'localhost',
  'private',
]);

interface WebUrl {
  isHttps: boolean;
  hasUserInfo: boolean;
  host: string;
}

const parseWebUrl = (url: string): WebUrl | null => {
  const [, scheme = '', authority = ''] = url.match(WEB_URL) ?? [];
  const hostIndex = authority.lastIndexOf('@') + 1;
  const hostAndPort = authority.slice(hostIndex).toLowerCase();
  const host = hostAndPort.match(HOST_AND_PORT)?.[1]?.replace(/\.$/, '');
  if (!host) {
    return null;
  }
  const isHttps = scheme.toLowerCase() === 'https';
  return { isHttps, hasUserInfo: hostIndex > 0, host };
};

const isPublicHostName = (host: string): boolean => {
  const labels = host.split('.');
  const topLevelDomain = labels.at(-1) ?? '';
  return (
    labels.length > 1 &&
    !labels.includes('') &&
    TOP_LEVEL_DOMAIN.test(topLevelDomain) &&
    !LOCAL_TOP_LEVEL_DOMAINS.has(topLevelDomain)
  );
};

/** Returns the lowercased host of an http or https URL, and null otherwise. */
export const getUrlHost = (url: string): string | null =>
  parseWebUrl(url)?.host ?? null;

/** False for credentials, IP addresses and names on a local network. */
export const isPublicHttpsUrl = (url: string): boolean => {
  const webUrl = parseWebUrl(url);
  return (
    webUrl !== null &&
    webUrl.isHttps &&
    !webUrl.hasUserInfo &&
    isPublicHostName(webUrl.host)
  );
};
