const DEFAULT_DEV_API_PORT = 3000;

/** Returns the port on which `npm run dev` serves the API. */
function getDevApiPort(env) {
  return Number(env.PORT || DEFAULT_DEV_API_PORT);
}

function isBaseUrl(value, allowedProtocols) {
  if (!URL.canParse(value)) {
    return false;
  }
  const {protocol, href, origin, pathname} = new URL(value);
  return allowedProtocols.includes(protocol) && href === origin + pathname;
}

/** Returns the API base URL for a native build, without a trailing slash. */
function getApiUrl(env) {
  const isDebugBuild = env.NODE_ENV === 'development';
  const configuredUrl = env.TAPEDROP_API_URL?.trim() ?? '';
  if (isDebugBuild && configuredUrl === '') {
    return `http://localhost:${getDevApiPort(env)}`;
  }

  const allowedProtocols = isDebugBuild ? ['https:', 'http:'] : ['https:'];
  if (!isBaseUrl(configuredUrl, allowedProtocols)) {
    throw new Error(
      'TAPEDROP_API_URL must be a URL without credentials, query or fragment, such as ' +
        'https://api.example.com. A release build requires HTTPS. See docs/phones.md.',
    );
  }
  return new URL(configuredUrl).href.replace(/\/+$/, '');
}

module.exports = {getApiUrl, getDevApiPort};
