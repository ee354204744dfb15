const HOST_NAME = /^[a-z0-9-]+(\.[a-z0-9-]+)+$/;

const { SWEEPCADE_SERVER_HOST, SWEEPCADE_DEBUG_SERVER_URL, SWEEPCADE_GOOGLE } =
  process.env;

if (SWEEPCADE_SERVER_HOST && !HOST_NAME.test(SWEEPCADE_SERVER_HOST)) {
  throw new Error(
    `SWEEPCADE_SERVER_HOST must be a lowercase host name without scheme, port or path, not "${SWEEPCADE_SERVER_HOST}".`,
  );
}

/** The environment variables that Babel inlines into a bundle. */
module.exports.buildSettings = {
  SWEEPCADE_SERVER_HOST,
  SWEEPCADE_DEBUG_SERVER_URL,
  SWEEPCADE_GOOGLE,
};
