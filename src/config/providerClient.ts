import axios from 'axios';

const USER_AGENT = 'Labelight/1.0';

/** The client for the public product databases. It never carries the user's token. */
export const providerClient = axios.create({
  timeout: 10_000,
  withCredentials: false,
  headers: {
    common: { 'User-Agent': USER_AGENT, 'X-User-Agent': USER_AGENT },
  },
  // An unknown product is a 404 with a JSON body.
  validateStatus: status => status === 200 || status === 404,
});
