import 'reflect-metadata';
import { createPrivateKey, KeyObject, randomBytes } from 'node:crypto';
import { isIP } from 'node:net';
import { AsnConvert } from '@peculiar/asn1-schema';
import {
  GeneralName,
  GeneralSubtree,
  GeneralSubtrees,
  id_ce_nameConstraints,
  NameConstraints,
} from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import dayjs from 'dayjs';
import { z } from 'zod';
import { PRIVATE_RANGES } from './addresses';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const AUTHORITY_DAYS = 20 * 365;
/** Well within the 398 days that browsers allow. */
const SERVER_DAYS = 90;

const FOR_SIGNING = new x509.KeyUsagesExtension(
  x509.KeyUsageFlags.keyCertSign | x509.KeyUsageFlags.cRLSign,
  true,
);
const FOR_SERVERS = new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]);

/** Certificates and the key are in PEM. */
export const authoritySchema = z.object({
  root: z.string(),
  intermediate: z.string(),
  intermediateKey: z.string(),
  /** The host names that the intermediate may vouch for. */
  names: z.array(z.string()),
});
export type Authority = z.infer<typeof authoritySchema>;

interface Signer {
  certificate: x509.X509Certificate;
  key: CryptoKey;
}

/** A certificate for a new key. With no issuer it signs itself. */
async function issue(
  name: string,
  days: number,
  extensions: x509.Extension[],
  issuer?: Signer,
): Promise<Signer> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const subject = `CN=${name}, O=Warehouse Picking Receiving`;
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    // A phone's clock may be behind.
    notBefore: dayjs().subtract(2, 'day').toDate(),
    notAfter: dayjs().add(days, 'day').toDate(),
    publicKey,
    signingKey: issuer?.key ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      ...extensions,
      await x509.SubjectKeyIdentifierExtension.create(publicKey),
      await x509.AuthorityKeyIdentifierExtension.create(issuer?.certificate.publicKey ?? publicKey),
    ],
  });
  return { certificate, key: privateKey };
}

function pemOf(key: CryptoKey): string {
  return KeyObject.from(key).export({ type: 'pkcs8', format: 'pem' }).toString();
}

function limitedTo(names: string[]): x509.Extension {
  const permitted = [
    ...names.map((dNSName) => new GeneralName({ dNSName })),
    ...PRIVATE_RANGES.map((iPAddress) => new GeneralName({ iPAddress })),
  ];
  const permittedSubtrees = new GeneralSubtrees(permitted.map((base) => new GeneralSubtree({ base })));
  return new x509.Extension(
    id_ce_nameConstraints,
    true,
    AsnConvert.serialize(new NameConstraints({ permittedSubtrees })),
  );
}

/**
 * A phone that trusts a root believes it about any site, and not every phone heeds limits on the root itself.
 * So the root signs one intermediate, limited to these names and to private addresses, and its key is not kept.
 */
export async function createAuthority(names: string[]): Promise<Authority> {
  // A phone may trust several of our servers, and tells their roots apart by name.
  const name = `Warehouse ${randomBytes(3).toString('hex').toUpperCase()}`;
  const root = await issue(name, AUTHORITY_DAYS, [
    new x509.BasicConstraintsExtension(true, 1, true),
    FOR_SIGNING,
  ]);
  const intermediate = await issue(
    `${name} local network`,
    AUTHORITY_DAYS,
    [new x509.BasicConstraintsExtension(true, 0, true), FOR_SIGNING, FOR_SERVERS, limitedTo(names)],
    root,
  );
  return {
    root: root.certificate.toString('pem'),
    intermediate: intermediate.certificate.toString('pem'),
    intermediateKey: pemOf(intermediate.key),
    names,
  };
}

/** A key and a chain for Node's TLS, valid for these host names and addresses. */
export async function issueServerCertificate(
  { intermediate, intermediateKey }: Authority,
  names: string[],
): Promise<{ key: string; cert: string }> {
  const stored = createPrivateKey(intermediateKey).export({ format: 'jwk' });
  const { certificate, key } = await issue(
    'Warehouse server',
    SERVER_DAYS,
    [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      FOR_SERVERS,
      new x509.SubjectAlternativeNameExtension(
        names.map((value): x509.JsonGeneralName => ({ type: isIP(value) ? 'ip' : 'dns', value })),
      ),
    ],
    {
      certificate: new x509.X509Certificate(intermediate),
      key: await crypto.subtle.importKey('jwk', stored, ALGORITHM, false, ['sign']),
    },
  );
  return { key: pemOf(key), cert: `${certificate.toString('pem')}\n${intermediate}` };
}
