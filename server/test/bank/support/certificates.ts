import { generateKeyPairSync, randomBytes } from "node:crypto";
import { DAY } from "@repasse/domain";
import forge from "node-forge";

const { pki } = forge;

function newKeys() {
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const key = privateKey.export({ type: "pkcs8", format: "pem" });
  const parsed = pki.privateKeyFromPem(key);
  return { key, privateKey: parsed, publicKey: pki.setRsaPublicKey(parsed.n, parsed.e) };
}

function certify(name, keys, issuer, extensions, daysLeft = 365) {
  const certificate = pki.createCertificate();
  certificate.publicKey = keys.publicKey;
  certificate.serialNumber = `01${randomBytes(8).toString("hex")}`;
  certificate.validity.notBefore = new Date(Date.now() - 30 * DAY);
  certificate.validity.notAfter = new Date(Date.now() + daysLeft * DAY);
  certificate.setSubject([{ name: "commonName", value: name }]);
  certificate.setIssuer([{ name: "commonName", value: issuer.name }]);
  certificate.setExtensions(extensions);
  certificate.sign(issuer.privateKey, forge.md.sha256.create());
  return certificate;
}

/** A certificate authority that exists for one test run. */
export function newAuthority(name: string) {
  const own = newKeys();
  const issuer = { name, privateKey: own.privateKey };
  const root = certify(name, own, issuer, [{ name: "basicConstraints", cA: true }]);
  const keys = newKeys();

  return {
    ca: pki.certificateToPem(root),
    issue({ daysLeft = 365, ip = "127.0.0.1" } = {}) {
      const names = { name: "subjectAltName", altNames: [{ type: 7, ip }] };
      const certificate = certify("Sample", keys, issuer, [names], daysLeft);
      return {
        cert: pki.certificateToPem(certificate),
        key: keys.key,
        lockedKey: (passphrase) => pki.encryptRsaPrivateKey(keys.privateKey, passphrase),
        p12(passphrase) {
          const bundle = forge.pkcs12.toPkcs12Asn1(keys.privateKey, certificate, passphrase, {
            algorithm: "3des",
          });
          return Buffer.from(forge.asn1.toDer(bundle).getBytes(), "binary");
        },
      };
    },
  };
}
