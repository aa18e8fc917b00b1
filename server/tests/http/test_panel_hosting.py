import pytest
from fastapi.testclient import TestClient

from tests.support.apps import create_app_variant

INDEX_HTML = "<!doctype html><title>Panel</title>"


@pytest.fixture(scope="module")
def browser(settings, tmp_path_factory):
    build_directory = tmp_path_factory.mktemp("build")
    (build_directory / "private.txt").write_text("Not part of the panel")
    panel_directory = build_directory / "dist"
    (panel_directory / "assets").mkdir(parents=True)
    (panel_directory / "index.html").write_text(INDEX_HTML)
    (panel_directory / "assets" / "index-1a2b.js").write_text("export {};\n" * 500)
    return TestClient(create_app_variant(settings, panel_directory=panel_directory), base_url="https://testserver")


@pytest.mark.parametrize("path", ["/admin", "/admin/", "/admin/workspaces/1/measurements?search=a.b", "/admin/magic"])
def test_page_gets_the_index_and_is_revalidated(browser, path):
    response = browser.get(path, headers={"Accept": "text/html"})

    assert (response.text, response.headers["Cache-Control"]) == (INDEX_HTML, "no-cache")


def test_page_has_security_headers(browser):
    headers = browser.get("/admin/").headers

    assert headers["Content-Security-Policy"].startswith("default-src 'self';")
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]
    assert (headers["X-Content-Type-Options"], headers["Strict-Transport-Security"]) == ("nosniff", "max-age=31536000")


def test_asset_is_compressed_and_cached(browser):
    headers = browser.get("/admin/assets/index-1a2b.js").headers

    assert (headers["Content-Encoding"], headers["Cache-Control"]) == ("gzip", "public, max-age=31536000, immutable")


def test_missing_asset_is_an_uncached_404(browser):
    response = browser.get("/admin/assets/index-0000.js")

    assert (response.status_code, response.headers["Cache-Control"]) == (404, "no-cache")


def test_file_outside_the_panel_directory_is_not_served(browser):
    assert browser.get("/admin/%2e%2e/private.txt").status_code == 404
