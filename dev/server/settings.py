"""Development defaults. The environment variable of the same name overrides each one."""

import os
import tempfile
from pathlib import Path
from typing import Any

from sqlalchemy import URL

from cubemark.settings import Settings


def create_development_settings(database_url: URL) -> Settings:
    defaults: dict[str, Any] = {
        # Fixed, so that sessions survive a restart.
        "secret_key": "development-only-7c1f04be92d35a68",
        "bcrypt_rounds": 4,
        # End-to-end flows sign up hundreds of accounts from one address.
        "ip_rate_limit": 1_000_000,
        "cors_origins": ["*"],
        "panel_url": "http://localhost:5173/admin",
        "media_directory": Path(tempfile.gettempdir()) / "cubemark-media",
        "smtp_host": "127.0.0.1",
        "smtp_port": 1025,
        "smtp_security": "none",
        "mail_from": "Cubemark <cubemark@example.com>",
    }
    values = {name: value for name, value in defaults.items() if not os.environ.get(name.upper())}
    return Settings(database_url=database_url.render_as_string(hide_password=False), **values)
