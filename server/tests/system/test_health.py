from fastapi.testclient import TestClient

from tests.support.ports import find_free_port
from tuppence.app import create_app


def get_readiness(settings, adapters, **overrides):
    app = create_app(settings.model_copy(update=overrides), adapters)
    return TestClient(app).get("/health/ready")


def test_readiness_is_ok_with_both_services(anonymous_client):
    assert anonymous_client.get("/health/ready").json() == {"status": "ok"}


def test_readiness_is_degraded_without_redis(settings, adapters):
    response = get_readiness(settings, adapters, redis_url=f"redis://127.0.0.1:{find_free_port()}")

    assert response.json() == {"status": "degraded"}


def test_readiness_returns_503_without_the_database(settings, adapters):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/tuppence"

    assert get_readiness(settings, adapters, database_url=database_url).status_code == 503
