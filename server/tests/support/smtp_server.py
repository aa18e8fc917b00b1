"""A loopback SMTP server with STARTTLS and implicit TLS. The standard library no longer has one."""

import email
import email.policy
import socketserver
import ssl
import threading
from base64 import b64decode
from contextlib import contextmanager, suppress
from datetime import timedelta
from ipaddress import ip_address

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from cubemark.clock import get_utc_now

HOST = "127.0.0.1"


def write_self_signed_certificate(path):
    """Write a certificate for HOST, followed by its private key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test SMTP")
    day = timedelta(days=1)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, get_utc_now() - day, get_utc_now() + day)
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), critical=False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_bytes = key.private_bytes(pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
    path.write_bytes(certificate.public_bytes(pem) + key_bytes)


class SmtpHandler(socketserver.BaseRequestHandler):
    def handle(self):
        with suppress(OSError):  # A client that distrusts the certificate aborts the handshake.
            self.reader = self.request.makefile("rb")
            if self.server.security == "tls":
                self.start_tls()
            self.reply(self.server.greeting)
            while line := self.reader.readline():
                self.handle_command(*line.decode().strip().partition(" ")[::2])

    def handle_command(self, verb, argument):
        match verb.upper():
            case "EHLO":
                self.reply(
                    "250-localhost\r\n" + "250-STARTTLS\r\n" * (self.server.security == "starttls") + "250 AUTH PLAIN"
                )
            case "STARTTLS":
                self.reply("220 Ready")
                self.start_tls()
            case "AUTH":
                self.server.logins.append(b64decode(argument.split()[1]).decode().split("\0")[1:])
                self.reply("235 Accepted")
            case "RCPT":
                self.reply(self.server.recipient_reply)
            case "DATA":
                self.reply("354 Continue")
                self.receive_message()
                self.reply("250 Queued")
            case "QUIT":
                self.reply("221 Closing")
            case _:
                self.reply("250 OK")

    def receive_message(self):
        lines = [line.removeprefix(b".") for line in iter(self.reader.readline, b".\r\n")]
        self.server.messages.append(email.message_from_bytes(b"".join(lines), policy=email.policy.default))
        self.server.message_received.release()

    def start_tls(self):
        tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        tls_context.load_cert_chain(self.server.certificate_path)
        self.request = tls_context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")

    def reply(self, text):
        self.request.sendall(f"{text}\r\n".encode())


class SmtpServer(socketserver.ThreadingTCPServer):
    allow_reuse_address = True
    daemon_threads = True

    def __init__(self, certificate_path, port):
        super().__init__((HOST, port), SmtpHandler)
        self.certificate_path = certificate_path
        self.security = "starttls"
        self.greeting = "220 localhost"
        self.recipient_reply = "250 OK"
        self.messages = []
        self.logins = []
        self.message_received = threading.Semaphore(0)


@contextmanager
def run_smtp_server(certificate_path, port=0):
    write_self_signed_certificate(certificate_path)
    with SmtpServer(certificate_path, port) as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        yield server
        server.shutdown()
