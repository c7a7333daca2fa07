import { X509Certificate } from "node:crypto";
import { Socket } from "node:net";
import { createSecureContext, rootCertificates, TLSSocket } from "node:tls";

export interface TlsFiles {
  cert?: Buffer;
  key?: Buffer;
  pfx?: Buffer;
  passphrase?: string;
  ca?: Buffer;
}

/** The bank's own CA adds to the public ones, since its token host often has a public certificate. */
export const secureContextFor = ({ ca, ...identity }: TlsFiles) =>
  createSecureContext({ ...identity, ca: ca && [...rootCertificates, ca] });

/** Node opens a P12 only into a TLS context, so the certificate is read from an idle socket. */
export function clientCertificate(files: TlsFiles): X509Certificate | undefined {
  const socket = new TLSSocket(new Socket(), { secureContext: secureContextFor(files) });
  const certificate = socket.getX509Certificate();
  socket.destroy();
  return certificate;
}

function failureOf(attempt: () => unknown): string | null {
  try {
    attempt();
    return null;
  } catch (error) {
    return (error as Error).message;
  }
}

function p12Problem({ pfx, passphrase }: TlsFiles) {
  const failure = pfx && failureOf(() => createSecureContext({ pfx, passphrase }));
  if (!failure) return null;
  if (/mac verify/i.test(failure)) return "PIX_CERT_PASSPHRASE does not open PIX_P12_FILE.";
  return /unsupported/i.test(failure)
    ? "PIX_P12_FILE uses a cipher that Node no longer opens. Convert it with `openssl pkcs12 -legacy -nodes`, and set PIX_CERT_FILE and PIX_CERT_KEY_FILE to the result."
    : "PIX_P12_FILE is not a P12 file with a certificate and its key.";
}

function pemProblem({ cert, key, passphrase }: TlsFiles) {
  if (!cert || !key) return null;
  if (failureOf(() => createSecureContext({ cert }))) {
    return "PIX_CERT_FILE is not a usable PEM certificate.";
  }
  if (failureOf(() => createSecureContext({ key, passphrase }))) {
    return "PIX_CERT_KEY_FILE is not a PEM private key, or PIX_CERT_PASSPHRASE does not open it.";
  }
  return failureOf(() => createSecureContext({ cert, key, passphrase }))
    ? "PIX_CERT_KEY_FILE is not the key of the certificate in PIX_CERT_FILE."
    : null;
}

/** Node ignores a CA file that it can't read, so this is checked here. */
function caProblem({ ca }: TlsFiles) {
  return ca && failureOf(() => new X509Certificate(ca.toString()))
    ? "PIX_CA_FILE is not a PEM certificate."
    : null;
}

function choiceProblem({ cert, key, pfx }: TlsFiles, needsCertificate: boolean) {
  if (pfx) return (cert ?? key) ? "Set PIX_P12_FILE or the two PIX_CERT files, not both." : null;
  if (!cert !== !key) return "PIX_CERT_FILE and PIX_CERT_KEY_FILE go together: set both.";
  return !cert && needsCertificate
    ? "PIX_CERT_FILE and PIX_CERT_KEY_FILE, or else PIX_P12_FILE, are not set: the client certificate that the bank knows you by."
    : null;
}

export const tlsProblems = (files: TlsFiles, { needsCertificate }: { needsCertificate: boolean }) =>
  [
    choiceProblem(files, needsCertificate),
    p12Problem(files),
    pemProblem(files),
    caProblem(files),
  ].filter((problem) => problem !== null);
