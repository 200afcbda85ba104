"""The invented banks, and the payments of their one customer. Money out is positive."""

from dataclasses import dataclass


@dataclass(frozen=True)
class MonthlyPayment:
    description: str
    amount_pence: int
    # The latest payment's age on the reference date.
    age_days: int
    # The price until `change_age_months` before that payment.
    earlier_pence: int | None = None
    change_age_months: int = 0
    is_canceled: bool = False


@dataclass(frozen=True)
class SinglePayment:
    description: str
    amount_pence: int
    age_days: int


@dataclass(frozen=True)
class CardSpending:
    description: str
    min_pence: int
    max_pence: int
    weekly_count: float


@dataclass(frozen=True)
class DemoAccount:
    nickname: str
    number: str
    scheme_name: str = "UK.OBIE.SortCodeAccountNumber"
    monthly_payments: tuple[MonthlyPayment, ...] = ()
    single_payments: tuple[SinglePayment, ...] = ()
    card_spending: tuple[CardSpending, ...] = ()


@dataclass(frozen=True)
class DemoBank:
    id: str
    name: str
    color: str
    accounts: tuple[DemoAccount, ...]


CURRENT_ACCOUNT = DemoAccount(
    "Current account",
    "99041720484417",
    monthly_payments=(
        MonthlyPayment("BGC AVONSIDE DESIGN LTD SALARY", -268_450, age_days=15),
        MonthlyPayment("STANDING ORDER REDCLIFFE LETTINGS", 97_500, age_days=8),
        MonthlyPayment("DD WESTMERE ENERGY 77102284", 13_400, age_days=19),
        MonthlyPayment("DD BRIGHTLINE 20487731", 4200, age_days=12),
        MonthlyPayment("DD PULSE FITNESS 41920", 3499, age_days=7),
        MonthlyPayment(
            "DD VISTA TV 88104", 1900, age_days=26, earlier_pence=3000, change_age_months=2
        ),
        MonthlyPayment("DD KESTREL MOBILE", 2800, age_days=5, earlier_pence=2400),
        MonthlyPayment("REELHOUSE LONDON GB", 999, age_days=3),
        MonthlyPayment("REELHOUSE LONDON GB", 1200, age_days=145, is_canceled=True),
    ),
    single_payments=(
        SinglePayment("REELHOUSE LONDON GB", 999, age_days=2),
        SinglePayment("SEVERN RAIL TICKETS", 6840, age_days=23),
        SinglePayment("REFUND WESTMERE ENERGY", -11_240, age_days=35),
        SinglePayment("CLIFTON DENTAL CARE", 7530, age_days=71),
        SinglePayment("REFUND ASHTON CYCLES", -2499, age_days=118),
        SinglePayment("ASHTON CYCLES", 11_498, age_days=124),
        SinglePayment("PENWITH COTTAGES", 41_200, age_days=167),
        SinglePayment("CLIFTON DENTAL CARE", 2740, age_days=254),
        SinglePayment("OLD MARKET THEATRE", 5600, age_days=311),
    ),
    card_spending=(
        CardSpending("GREENACRE STORES 2214 BRISTOL GB", 850, 5200, weekly_count=2.5),
        CardSpending("SQ *CRUMB COFFEE BRISTOL GB", 310, 940, weekly_count=2.5),
        CardSpending("AVON BUSES CONTACTLESS", 200, 680, weekly_count=2),
        CardSpending("SUMUP *WHARF KITCHEN", 720, 2400, weekly_count=1.5),
    ),
)
SAVINGS_ACCOUNT = DemoAccount(
    "Rainy day saver",
    "99041720489052",
    monthly_payments=(MonthlyPayment("INTEREST", -612, age_days=9),),
)
CREDIT_CARD = DemoAccount(
    "Credit card",
    "************3306",
    scheme_name="UK.OBIE.PAN",
    monthly_payments=(
        MonthlyPayment("CLOUDSHED STORAGE LONDON GB", 249, age_days=25),
        MonthlyPayment("PAYPAL *WAVELENGTH MUSIC", 1299, age_days=10, earlier_pence=1099),
    ),
    card_spending=(CardSpending("CORNER PANTRY BRISTOL GB", 420, 2600, weekly_count=2),),
)
CASH_ISA = DemoAccount(
    "Cash ISA",
    "99552031167781",
    monthly_payments=(MonthlyPayment("INTEREST", -1874, age_days=14),),
)

MAIN_BANK = DemoBank("thornbury", "Thornbury Bank", "#1F3A6E", (CURRENT_ACCOUNT, SAVINGS_ACCOUNT))
BANKS_BY_ID = {
    bank.id: bank
    for bank in (
        MAIN_BANK,
        DemoBank("verrow", "Verrow Card", "#5B2A86", (CREDIT_CARD,)),
        DemoBank("wendlebury", "Wendlebury Building Society", "#8A2D3B", (CASH_ISA,)),
    )
}
