"""Delivery through a real SMTP connection."""

from dataclasses import replace
from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete, select, update

from cubemark.app import create_app
from cubemark.clock import get_utc_now
from cubemark.mail.mailer import SmtpMailer
from cubemark.mail.outbox import deliver_due_mail
from cubemark.models.mail import OutboxEntry
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_invite, create_team, generate_email, post_sign_up
from tests.support.mailbox import ReceivedMail
from tests.support.smtp_server import run_smtp_server

DELIVERY_TIMEOUT_SECONDS = 30


@pytest.fixture(autouse=True)
def empty_outbox(session):
    session.execute(delete(OutboxEntry))


@pytest.fixture
def smtp_server(tmp_path):
    with run_smtp_server(tmp_path / "certificate.pem") as server:
        yield server


@pytest.fixture
def smtp_settings(settings, smtp_server):
    changes = {"smtp_port": smtp_server.server_address[1], "smtp_ca_file": smtp_server.certificate_path}
    return settings.model_copy(update=changes)


@pytest.fixture
def deliver_mail(context, smtp_settings):
    def deliver(**setting_changes):
        deliver_due_mail(replace(context, mailer=SmtpMailer(smtp_settings.model_copy(update=setting_changes))))

    return deliver


@pytest.fixture
def invite(team):
    return create_invite(team.owner, team.workspace_id)


def is_queued(session, invite):
    return session.scalar(select(OutboxEntry.id).where(OutboxEntry.target_id == UUID(invite["id"]))) is not None


@pytest.mark.usefixtures("invite")
@pytest.mark.parametrize("security", ["starttls", "tls", "none"])
def test_mail_arrives_with_each_security_setting(smtp_server, deliver_mail, security):
    smtp_server.security = security

    deliver_mail(smtp_security=security)

    assert [message["Subject"] for message in smtp_server.messages] == ["Join Test Freight on Cubemark"]


@pytest.mark.usefixtures("invite")
def test_both_parts_carry_the_link_and_the_code(smtp_server, deliver_mail):
    deliver_mail()

    mail = ReceivedMail(smtp_server.messages[0])
    assert f'href="https://cubemark.example.com/admin/invite#token={mail.token}"' in mail.html
    assert f">{mail.code}<" in mail.html


@pytest.mark.usefixtures("invite")
def test_configured_login_is_sent(smtp_server, deliver_mail):
    deliver_mail(smtp_username="mailer")

    assert smtp_server.logins == [["mailer", ""]]


def test_untrusted_certificate_is_refused(session, smtp_server, deliver_mail, invite):
    deliver_mail(smtp_ca_file=None)

    assert (smtp_server.messages, is_queued(session, invite)) == ([], True)


def test_server_without_starttls_is_refused_by_default(session, smtp_server, deliver_mail, invite):
    smtp_server.security = "none"

    deliver_mail()

    assert (smtp_server.messages, is_queued(session, invite)) == ([], True)


def test_invite_survives_an_outage(client, session, smtp_server, deliver_mail, invite):
    smtp_server.greeting = "421 Service not available"
    deliver_mail()
    smtp_server.greeting = "220 localhost"
    session.execute(update(OutboxEntry).values(next_attempt_at=get_utc_now()))

    deliver_mail()

    (message,) = smtp_server.messages
    assert post_sign_up(client, email=invite["email"], inviteToken=ReceivedMail(message).token).status_code == 201


@pytest.mark.parametrize(
    ("recipient_reply", "is_retried"),
    [("550 5.1.1 No such mailbox", False), ("451 4.7.1 Greylisted", True), ("554 5.7.1 Relay denied", True)],
)
def test_only_an_unknown_mailbox_ends_the_retries(
    session, smtp_server, deliver_mail, invite, recipient_reply, is_retried
):
    smtp_server.recipient_reply = recipient_reply

    deliver_mail()

    assert is_queued(session, invite) is is_retried


def test_refused_recipient_does_not_delay_later_mail(session, smtp_server, deliver_mail, team):
    smtp_server.recipient_reply = "452 4.2.2 Mailbox full"
    for _ in range(3):
        create_invite(team.owner, team.workspace_id)

    deliver_mail()

    assert min(session.scalars(select(OutboxEntry.attempt_count))) >= 1


def test_international_domain_needs_no_smtputf8(smtp_server, deliver_mail, team):
    create_invite(team.owner, team.workspace_id, email="lager@müller.example.com")

    deliver_mail()

    assert [message["To"] for message in smtp_server.messages] == ["lager@xn--mller-kva.example.com"]


def test_four_processes_send_each_mail_once(smtp_server, deliver_mail, team):
    recipients = [create_invite(team.owner, team.workspace_id)["email"] for _ in range(6)]

    run_concurrently(*[deliver_mail] * 4)

    assert sorted(message["To"] for message in smtp_server.messages) == sorted(recipients)


def test_running_server_delivers_in_the_background(context, smtp_server, smtp_settings):
    email = generate_email()

    with TestClient(create_app(smtp_settings, SmtpMailer(smtp_settings), context.media_storage)) as client:
        client.post("/auth/magic", json={"email": email})

        assert smtp_server.message_received.acquire(timeout=DELIVERY_TIMEOUT_SECONDS)
    assert [message["To"] for message in smtp_server.messages] == [email]


def test_workspace_name_stays_text_in_the_html(client, smtp_server, deliver_mail):
    team = create_team(client, name="<img src=x onerror=alert(1)> 東京")
    create_invite(team.owner, team.workspace_id)

    deliver_mail()

    html = ReceivedMail(smtp_server.messages[0]).html
    assert "&lt;img src=x onerror=alert(1)&gt; 東京" in html
    assert "<img" not in html


@pytest.mark.parametrize("name", ["A\r\nX-Injected: 1", "=?utf-8?q?A=0D=0AX-Injected:_1?="])
def test_workspace_name_cannot_add_a_header(client, smtp_server, deliver_mail, name):
    team = create_team(client, name=name)
    create_invite(team.owner, team.workspace_id)

    deliver_mail()

    assert "X-Injected" not in smtp_server.messages[0]
