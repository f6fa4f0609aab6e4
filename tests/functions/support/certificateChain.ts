import { generateKeyPairSync } from 'node:crypto';
import { sign } from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

/** The extensions by which Apple's library recognises App Store certificates. */
const INTERMEDIATE_EXTENSION = {
  extname: '1.2.840.113635.100.6.2.1',
  extn: '0500',
};
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

export function createKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate(subject, issuer, extensions) {
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer.name}` },
    subject: { str: `/CN=${subject.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return Buffer.from(certificate.getEncodedHex(), 'hex');
}

/** Returns a new root certificate, and a function that signs under it as the App Store does. */
export function createCertificateChain() {
  const [root, intermediate, leaf] = ['Root', 'Intermediate', 'Leaf'].map(
    name => ({ name, ...createKeyPair() }),
  );
  const rootCertificate = issueCertificate(root, root, [AUTHORITY_EXTENSION]);
  const x5c = [
    issueCertificate(leaf, intermediate, [LEAF_EXTENSION]),
    issueCertificate(intermediate, root, [
      AUTHORITY_EXTENSION,
      INTERMEDIATE_EXTENSION,
    ]),
    rootCertificate,
  ].map(certificate => certificate.toString('base64'));

  return {
    rootCertificate,
    signPayload: payload =>
      sign(payload, leaf.privateKey, { algorithm: 'ES256', header: { x5c } }),
  };
}
