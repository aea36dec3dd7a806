// Runs an OpenID Connect provider on a free loopback port and prints its issuer URL.
// Usage: node oidc-provider.mjs CALLBACK_URL. Any password signs in; the login is the email.
import { once } from 'node:events';
import { createServer } from 'node:http';

import OidcProvider from 'oidc-provider';

const server = createServer().listen(0, '127.0.0.1');
await once(server, 'listening');
const issuer = `http://127.0.0.1:${server.address().port}`;

const provider = new OidcProvider(issuer, {
  clients: [{ client_id: 'countersign', client_secret: 'client secret', redirect_uris: [process.argv[2]] }],
  claims: { email: ['email', 'email_verified'] },
  pkce: { required: () => true },
  findAccount: (_context, login) => ({
    accountId: login,
    claims: () => ({ sub: login, email: login, email_verified: !login.startsWith('unverified') }),
  }),
});
server.on('request', provider.callback());
console.log(issuer);
