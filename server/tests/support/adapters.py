from dataclasses import replace

from dev.fake_sms import FakeSmsSender
from tests.support.banking import FakeBankProvider
from tests.support.fees import FakeFeePayer
from tests.support.http import create_fake_http_client
from tests.support.mail import FakeRetailerContact
from tuppence.adapters import Adapters
from tuppence.assistant.catalog_engine import CatalogAssistantEngine


class FakeJobQueue:
    def __init__(self):
        self.sent_job_ids = []

    def send_jobs(self, job_ids):
        self.sent_job_ids.extend(job_ids)


class FakeMailer:
    def __init__(self):
        self.messages = []
        self.error = None

    def send_message(self, message):
        if self.error is not None:
            raise self.error
        self.messages.append(message)


def create_test_adapters():
    mailer = FakeMailer()
    return Adapters(
        job_queue=FakeJobQueue(),
        mailer=mailer,
        http_client=create_fake_http_client({}),
        assistant_engine=CatalogAssistantEngine(),
        retailer_contact=FakeRetailerContact(),
        sms_sender=FakeSmsSender(mailer),
        fee_payer=FakeFeePayer(),
        bank_provider=FakeBankProvider(),
    )


def replace_adapters(runtime, **adapters):
    runtime.adapters = replace(runtime.adapters, **adapters)
