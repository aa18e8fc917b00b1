import secrets

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from cubemark.main import load_settings, open_media_storage
from cubemark.models.base import Base


@pytest.fixture
def environment(monkeypatch):
    """Valid values for the required variables."""
    monkeypatch.setenv("SECRET_KEY", secrets.token_hex(32))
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


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://cubemark@127.0.0.1/cubemark"),
        ("DATABASE_URL", "mysql+pymysql://cubemark@127.0.0.1"),
        ("DATABASE_URL", "mysql+pymysql://cubemark@127.0.0.1:port/cubemark"),
        ("DATABASE_URL", "127.0.0.1"),
        ("SMTP_CA_FILE", "missing.pem"),
        ("CORS_ORIGINS", "example.com"),
    ],
)
def test_invalid_setting_is_named(environment, capsys, name, value):
    environment.setenv(name, value)

    with pytest.raises(SystemExit):
        load_settings()

    assert capsys.readouterr().err.startswith(f"{name}: ")


def test_unusable_media_directory_is_named(tmp_path, capsys):
    (tmp_path / "file").touch()

    with pytest.raises(SystemExit):
        open_media_storage(tmp_path / "file" / "media")

    assert capsys.readouterr().err.startswith("MEDIA_DIRECTORY: ")


def test_cors_origins_are_separated_by_commas(environment):
    environment.setenv("CORS_ORIGINS", "https://a.example.com, https://b.example.com:8443")

    assert load_settings().cors_origins == ["https://a.example.com", "https://b.example.com:8443"]


@pytest.mark.usefixtures("environment")
def test_production_defaults_are_safe():
    settings = load_settings()

    assert (settings.smtp_security, settings.cors_origins, settings.bcrypt_rounds) == ("starttls", [], 12)


def test_migrations_match_the_models(context):
    with context.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []
