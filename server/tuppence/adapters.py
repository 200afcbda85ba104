"""The interfaces to outside services, and their production implementations."""

from dataclasses import dataclass

from tuppence.assistant.catalog_engine import CatalogAssistantEngine
from tuppence.assistant.engine import AssistantEngine
from tuppence.auth.sms import SmsSender, create_sms_sender
from tuppence.banking.configuration import create_bank_provider
from tuppence.banking.provider import BankProvider
from tuppence.core.http_client import PublicHttpClient
from tuppence.core.job_queue import CeleryJobQueue, JobQueue
from tuppence.core.mailer import Mailer, SmtpMailer
from tuppence.fees.payer import FeePayer, create_fee_payer
from tuppence.mail.contact import RetailerContact, create_retailer_contact
from tuppence.settings import Settings


@dataclass(frozen=True)
class Adapters:
    """An adapter is None where its service is not configured."""

    job_queue: JobQueue
    mailer: Mailer
    http_client: PublicHttpClient
    assistant_engine: AssistantEngine
    retailer_contact: RetailerContact
    sms_sender: SmsSender | None
    fee_payer: FeePayer | None
    bank_provider: BankProvider | None


def create_adapters(settings: Settings) -> Adapters:
    return Adapters(
        job_queue=CeleryJobQueue(settings.redis_url, settings.redis_namespace),
        mailer=SmtpMailer(settings.smtp_url),
        http_client=PublicHttpClient(),
        assistant_engine=CatalogAssistantEngine(),
        retailer_contact=create_retailer_contact(settings),
        sms_sender=create_sms_sender(settings),
        fee_payer=create_fee_payer(settings),
        bank_provider=create_bank_provider(settings),
    )
