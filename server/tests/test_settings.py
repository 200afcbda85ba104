import pytest

from tuppence.settings import load_settings


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "SMTP_URL", "MAIL_FROM"])
def test_load_settings_names_a_missing_variable(monkeypatch, name):
    monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings()
