import re
from zipfile import ZipFile

import httpx2

from tests.support.polling import wait_until
from tests.support.uploads import build_image
from tests.support.users import create_user
from tuppence.users.sessions import create_session_token


def test_wheel_installs_only_the_tuppence_package(bin_directory):
    [wheel_path] = bin_directory.parent.glob("*.whl")

    paths = [path for path in ZipFile(wheel_path).namelist() if ".dist-info/" not in path]

    assert {path.partition("/")[0] for path in paths} == {"tuppence"}


def test_user_signs_in_and_finds_a_provider_on_the_installed_wheel(deployment, mail_server):
    deployment.start_worker()
    deployment.start_beat()
    api_url = deployment.start_api()
    client = httpx2.Client(base_url=api_url, trust_env=False)

    client.post("/auth/email", json={"email": "sam@example.com"}).raise_for_status()
    wait_until(lambda: mail_server.messages)
    text = mail_server.messages[0].get_body(["plain"]).get_content()
    token = re.search(r"token=(\S+)", text)[1]
    link_page = client.get("/app/sign-in", params={"token": token})
    session_token = client.post("/auth/verify", json={"token": token}).json()["sessionToken"]
    client.headers["Authorization"] = f"Bearer {session_token}"

    assert "Tuppence" in link_page.text
    assert "Virgin Media" in client.get("/providers", params={"search": "virgin"}).text
    wait_until(lambda: "poll_replies raised an exception" in deployment.read_log())
    assert not re.search(f"{token}|{session_token}|sam@example.com", deployment.read_log())


def test_installed_wheel_decodes_an_upload(deployment, session):
    headers = {"Authorization": f"Bearer {create_session_token(session, create_user(session))}"}
    session.commit()
    client = httpx2.Client(base_url=deployment.start_api(), headers=headers, trust_env=False)

    response = client.post("/uploads", files={"file": ("photo.jpg", build_image())}, timeout=60)

    assert response.status_code == 201
