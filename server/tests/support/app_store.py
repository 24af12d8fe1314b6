"""A certificate authority shaped like Apple's, with its OCSP responder."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding
from cryptography.x509 import ocsp
from fastapi import FastAPI, Request, Response
from jose import jwt

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
ONE_DAY = timedelta(days=1)


@dataclass
class Identity:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate

    @property
    def der(self):
        return self.certificate.public_bytes(Encoding.DER)


def issue_certificate(name, issuer=None, marker_oid=None, ocsp_url=None):
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
    issuer_key = issuer.key if issuer else key
    is_authority = marker_oid != LEAF_OID
    key_usage = x509.KeyUsage(
        digital_signature=True,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - ONE_DAY)
        .not_valid_after(datetime.now(UTC) + ONE_DAY)
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
    )
    extensions = [
        x509.SubjectKeyIdentifier.from_public_key(key.public_key()),
        x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()),
    ]
    if issuer:
        responder = x509.AccessDescription(
            x509.AuthorityInformationAccessOID.OCSP, x509.UniformResourceIdentifier(ocsp_url)
        )
        extensions.append(x509.AuthorityInformationAccess([responder]))
        extensions.append(x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\5\0"))
    for extension in extensions:
        builder = builder.add_extension(extension, critical=False)
    return Identity(key, builder.sign(issuer_key, hashes.SHA256()))


class SigningChain:
    def __init__(self, ocsp_url):
        self.root = issue_certificate("Root")
        self.intermediate = issue_certificate("Intermediate", self.root, INTERMEDIATE_OID, ocsp_url)
        self.leaf = issue_certificate("Leaf", self.intermediate, LEAF_OID, ocsp_url)
        self.ocsp_status_code = 200
        self.is_revoked = False

    def sign_payload(self, payload):
        chain = [self.leaf, self.intermediate, self.root]
        headers = {"x5c": [b64encode(identity.der).decode() for identity in chain]}
        return jwt.encode(payload, self.leaf.key, "ES256", headers)

    def create_ocsp_response(self, request_der):
        serial_number = ocsp.load_der_ocsp_request(request_der).serial_number
        is_leaf = serial_number == self.leaf.certificate.serial_number
        subject, issuer = (
            (self.leaf, self.intermediate) if is_leaf else (self.intermediate, self.root)
        )
        now = datetime.now(UTC)
        response = (
            ocsp.OCSPResponseBuilder()
            .add_response(
                subject.certificate,
                issuer.certificate,
                hashes.SHA256(),
                ocsp.OCSPCertStatus.REVOKED if self.is_revoked else ocsp.OCSPCertStatus.GOOD,
                this_update=now,
                next_update=now + ONE_DAY,
                revocation_time=now if self.is_revoked else None,
                revocation_reason=None,
            )
            .responder_id(ocsp.OCSPResponderEncoding.HASH, issuer.certificate)
            .sign(issuer.key, hashes.SHA256())
        )
        return Response(response.public_bytes(Encoding.DER), self.ocsp_status_code)


def create_ocsp_app():
    """Answers for the chain in `app.state.chain`."""
    app = FastAPI()

    @app.post("/")
    async def answer_request(request: Request):
        return app.state.chain.create_ocsp_response(await request.body())

    return app
