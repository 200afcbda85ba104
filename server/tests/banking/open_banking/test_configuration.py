import json
import ssl
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, HTTPServer
from ipaddress import ip_address
from threading import Thread

import pytest
from cryptography import x509
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from dev.bank.keys import load_signing_key
from tests.support.open_banking import ACCESS, BANK
from tuppence.banking.configuration import create_bank_provider
from tuppence.banking.provider import BankError
from tuppence.core.clock import get_now


class AccountsHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        body = b'{"Data": {"Account": [{"AccountId": "1"}]}}'
        self.send_response(200)
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)


@pytest.fixture
def key_directory(tmp_path):
    """Holds one key and a self-signed certificate for 127.0.0.1, which both sides use."""
    key = load_signing_key("client")
    name = x509.Name.from_rfc4514_string("CN=Test")
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key)
        .serial_number(1)
        .not_valid_before(get_now() - timedelta(days=1))
        .not_valid_after(get_now() + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), critical=False
        )
        .sign(key.private_key, SHA256())
    )
    (tmp_path / "key.pem").write_bytes(key.as_pem(private=True))
    (tmp_path / "certificate.pem").write_bytes(certificate.public_bytes(Encoding.PEM))
    return tmp_path


@pytest.fixture
def mutual_tls_url(key_directory):
    context = ssl.create_default_context(
        ssl.Purpose.CLIENT_AUTH, cafile=key_directory / "certificate.pem"
    )
    context.load_cert_chain(key_directory / "certificate.pem", key_directory / "key.pem")
    context.verify_mode = ssl.CERT_REQUIRED
    with HTTPServer(("127.0.0.1", 0), AccountsHandler) as server:
        server.socket = context.wrap_socket(server.socket, server_side=True)
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield f"https://127.0.0.1:{server.server_port}"
        server.shutdown()


def configure_provider(settings, key_directory, api_url=BANK.api_url, **overrides):
    config = {
        "signing_key_id": "key-1",
        "signing_key_path": "key.pem",
        "transport_certificate_path": "certificate.pem",
        "transport_key_path": "key.pem",
        "ca_bundle_path": "certificate.pem",
        "banks": [BANK.model_dump() | {"api_url": api_url}],
    }
    path = key_directory / "open-banking.json"
    path.write_text(json.dumps(config | overrides))
    return create_bank_provider(settings.model_copy(update={"open_banking_config_path": path}))


def test_provider_is_absent_without_configuration(settings):
    assert create_bank_provider(settings) is None


def test_provider_presents_its_client_certificate(settings, key_directory, mutual_tls_url):
    provider = configure_provider(settings, key_directory, mutual_tls_url)

    assert [account.id for account in provider.list_accounts(ACCESS)] == ["1"]


def test_provider_refuses_untrusted_server_certificate(settings, key_directory, mutual_tls_url):
    provider = configure_provider(settings, key_directory, mutual_tls_url, ca_bundle_path=None)

    with pytest.raises(BankError, match="ConnectError"):
        provider.list_accounts(ACCESS)


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"api_url": "http://api.bank.example"}, "must use https"),
        ({"signing_key_path": "missing.pem"}, "missing.pem"),
        ({"banks": [BANK.model_dump()] * 2}, "different id"),
    ],
)
def test_invalid_configuration_exits_with_its_cause(
    settings, key_directory, overrides, expected_message
):
    with pytest.raises(SystemExit, match=expected_message):
        configure_provider(settings, key_directory, **overrides)
