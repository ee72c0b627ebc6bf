import { generate } from 'selfsigned';

/** A self-signed certificate for 127.0.0.1, with its key. */
export async function loopbackCertificate() {
  const { cert, private: key } = await generate(undefined, {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  return { cert, key };
}
