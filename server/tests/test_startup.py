import secrets

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from cubemark.main import load_settings
from cubemark.models.base import Base


@pytest.fixture
def environment(monkeypatch):
    """The required variables other than SECRET_KEY."""
    monkeypatch.setenv("DATABASE_URL", "mysql+pymysql://cubemark@127.0.0.1/cubemark")
    monkeypatch.setenv("PANEL_URL", "https://cubemark.example.com/admin/")
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("MAIL_FROM", "cubemark@example.com")
    return monkeypatch


@pytest.mark.parametrize("secret_key", ["", "4f9c2a7b", "0" * 64, "please-change-this-before-going-to-production"])
def test_production_refuses_a_missing_or_placeholder_secret(environment, capsys, secret_key):
    environment.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit):
        load_settings()

    assert capsys.readouterr().err.startswith("SECRET_KEY: ")


def test_production_defaults_are_safe(environment):
    environment.setenv("SECRET_KEY", secrets.token_hex(32))

    settings = load_settings()

    assert (settings.smtp_security, settings.cors_origins, settings.bcrypt_rounds) == ("starttls", [], 12)


def test_migrations_match_the_models(context):
    with context.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []
