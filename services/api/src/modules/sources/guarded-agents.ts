import dns from 'node:dns/promises';
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import { TLSSocket } from 'node:tls';
import { ApiError } from '@nightdome/contracts';
import { isAddressAllowed } from './address-guard.ts';

export interface ConnectionPolicy {
  allowedNetworks: readonly string[];
  /** SHA-256 of a certificate that is accepted although no authority vouches for it. */
  pinnedFingerprint: string | null;
}

function createAddressError(host: string): ApiError {
  return new ApiError(
    'ADDRESS_NOT_ALLOWED',
    `${host} is a private, loopback or link-local address outside ALLOWED_PRIVATE_NETWORKS`,
  );
}

/** The socket connects to the addresses checked here, so a second DNS answer cannot differ. */
function createGuardedLookup({ allowedNetworks }: ConnectionPolicy): net.LookupFunction {
  return (hostname, options, callback) => {
    dns.lookup(hostname, { ...options, all: true }).then(
      (addresses) => {
        const allowed = addresses.filter(({ address }) =>
          isAddressAllowed(address, allowedNetworks),
        );
        if (allowed.length === 0) callback(createAddressError(hostname), []);
        else callback(null, options.all ? allowed : allowed[0].address, allowed[0].family);
      },
      // Names under .local resolve only inside a home network.
      (error) => callback(hostname.endsWith('.local') ? createAddressError(hostname) : error, []),
    );
  };
}

function verifyCertificate(socket: TLSSocket, { pinnedFingerprint }: ConnectionPolicy): void {
  const fingerprint = socket.getPeerCertificate().fingerprint256;
  if (socket.authorized || fingerprint === pinnedFingerprint) return;
  const message = `The TLS certificate is not trusted (${socket.authorizationError})`;
  socket.destroy(new ApiError('CERTIFICATE_UNTRUSTED', message, { fingerprint }));
}

function guardAgent(agent: http.Agent, policy: ConnectionPolicy): http.Agent {
  const createConnection = agent.createConnection.bind(agent);
  agent.createConnection = (options, callback) => {
    const host = options.host ?? '';
    // Node calls `lookup` only for host names, so a literal address needs its own check.
    if (net.isIP(host) && !isAddressAllowed(host, policy.allowedNetworks)) {
      callback?.(createAddressError(host), new net.Socket());
      return undefined;
    }
    const socket = createConnection({ ...options, lookup: createGuardedLookup(policy) });
    if (socket instanceof TLSSocket) {
      socket.once('secureConnect', () => verifyCertificate(socket, policy));
    }
    return socket;
  };
  return agent;
}

/** Axios options that apply `policy` to every connection, including those of redirects. */
export function createGuardedAgents(
  policy: ConnectionPolicy,
): Record<'httpAgent' | 'httpsAgent', http.Agent> {
  // `verifyCertificate` replaces Node's rejection. A resumed session would have no certificate.
  const httpsAgent = new https.Agent({ rejectUnauthorized: false, maxCachedSessions: 0 });
  return {
    httpAgent: guardAgent(new http.Agent(), policy),
    httpsAgent: guardAgent(httpsAgent, policy),
  };
}
