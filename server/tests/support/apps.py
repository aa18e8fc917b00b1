from itertools import count

from fastapi.testclient import TestClient

from cubemark.app import create_app
from cubemark.media.storage import DirectoryMediaStorage
from tests.support.mailbox import RecordingMailer

address_counter = count(1)


def create_app_variant(settings, media_storage=None, **setting_changes):
    """Return another application on the same database, as a second API process would be."""
    media_storage = media_storage or DirectoryMediaStorage(settings.media_directory)
    return create_app(settings.model_copy(update=setting_changes), RecordingMailer(), media_storage)


def generate_ip_address():
    return f"2001:db8::{next(address_counter):x}"


def create_client(app, ip_address=None):
    """Return an in-process client that the application sees as coming from `ip_address`, or from a new address."""
    return TestClient(app, client=(ip_address or generate_ip_address(), 50000))
