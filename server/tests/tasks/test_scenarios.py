from dev.scenarios.tasks import SCENARIOS
from dev.seed import seed_once
from tests.support.jobs import run_due_jobs
from tuppence.tasks.enums import DecisionKind, TaskStatus


def test_scenarios_cover_every_status_and_decision_without_sending_mail(
    client, runtime, session, user, sent_messages
):
    seed_once(runtime)
    for seed_scenario in SCENARIOS.values():
        seed_scenario(session, user)
    session.commit()

    run_due_jobs(runtime)

    tasks = client.get("/tasks", params={"limit": 100}).json()["items"]
    assert {task["status"] for task in tasks} == set(TaskStatus)
    assert {task["decision"]["kind"] for task in tasks if task["decision"]} == set(DecisionKind)
    assert sent_messages == []
