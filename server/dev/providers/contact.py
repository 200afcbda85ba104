from dev.settings import DevelopmentSettings
from tuppence.mail.contact import RetailerContact, create_retailer_contact


def create_demo_contact(settings: DevelopmentSettings) -> RetailerContact:
    return create_retailer_contact(settings)
