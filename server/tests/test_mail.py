"""Encrypted delivery with a login, against aiosmtpd with a generated certificate."""

import logging
import ssl
from contextlib import ExitStack
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address
from smtplib import SMTPAuthenticationError

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import SecretStr

from dev.mail_sink import LOOPBACK_HOST, MailSink
from tests.support.api import EMAIL
from versine.mail import send_mail

USERNAME = "versine"
SMTP_PASSWORD = "smtp password"

pytestmark = [
    pytest.mark.parametrize("security", ["starttls", "tls"]),
    # aiosmtpd warns about its own deprecated attribute, and does not recognise implicit TLS.
    pytest.mark.filterwarnings("ignore:Session.login_data", "ignore:Requiring AUTH"),
]


def write_certificate(path, host):
    """Writes a self-signed certificate for the IP address `host`, followed by its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, "Test SMTP server")])
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - timedelta(days=1))
        .not_valid_after(datetime.now(UTC) + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(host))]), False)
        .sign(key, hashes.SHA256())
    )
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path.write_bytes(certificate.public_bytes(Encoding.PEM) + key_pem)


def check_login(_server, _session, _envelope, _mechanism, credentials):
    is_valid = tuple(credentials) == (USERNAME.encode(), SMTP_PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)


@pytest.fixture
def start_server(settings, security, tmp_path, monkeypatch):
    """Points `settings` at a server that requires encryption and a login. Returns its inbox."""

    def start_smtp_server(certificate_host=LOOPBACK_HOST, is_trusted=True):
        certificate_path = tmp_path / "certificate.pem"
        write_certificate(certificate_path, certificate_host)
        if is_trusted:
            monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        context.load_cert_chain(certificate_path)
        tls_options = {
            "starttls": {"tls_context": context, "require_starttls": True},
            "tls": {"ssl_context": context, "auth_require_tls": False},
        }[security]
        sink = MailSink()
        stack.enter_context(
            sink.serve(authenticator=check_login, auth_required=True, **tls_options)
        )
        settings.smtp_port = sink.port
        settings.smtp_security = security
        settings.smtp_username = USERNAME
        settings.smtp_password = SecretStr(SMTP_PASSWORD)
        return sink.messages

    with ExitStack() as stack:
        yield start_smtp_server


def test_a_message_is_delivered_after_the_login(settings, start_server):
    inbox = start_server()

    send_mail(settings, EMAIL, "Subject", "Body")

    assert [(mail.to, mail.text) for mail in inbox] == [(EMAIL, "Body\n")]


def test_a_wrong_password_is_refused(settings, start_server):
    start_server()
    settings.smtp_password = SecretStr("wrong password")

    with pytest.raises(SMTPAuthenticationError):
        send_mail(settings, EMAIL, "Subject", "Body")


@pytest.mark.parametrize(
    "server_options",
    [{"is_trusted": False}, {"certificate_host": "192.0.2.1"}],
    ids=["unknown issuer", "another host"],
)
def test_a_bad_certificate_is_refused(settings, start_server, server_options):
    start_server(**server_options)

    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail(settings, EMAIL, "Subject", "Body")


def test_a_refused_login_is_logged_without_the_password(client, settings, start_server, caplog):
    start_server()
    settings.smtp_password = SecretStr("wrong password")
    caplog.set_level(logging.WARNING)

    client.post("/auth/sign-up", json={"email": EMAIL})

    assert "failed: SMTPAuthenticationError" in caplog.text
    assert "wrong password" not in caplog.text
